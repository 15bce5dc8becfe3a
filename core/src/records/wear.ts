import * as z from 'zod';
import { dateField, idField, timeField } from '../api/fields';
import { OF_A_LOOK } from './look';
import { recordType } from './record-type';

export const wearSchema = z.object({
  id: idField,
  lookId: idField,
  wornOn: dateField,
  ownerId: idField,
  createdAt: timeField,
});

export type WearEntry = z.infer<typeof wearSchema>;

export const WEAR = recordType<WearEntry, 'wears'>({
  name: 'wears',
  kind: 'wear',
  version: 1,
  schema: wearSchema,
  keyOf: wear => wear.id,
  parent: OF_A_LOOK,
});
