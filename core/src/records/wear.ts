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
  note: z.string().describe("The owner's alone: a stylist always gets it empty."),
});

export type WearEntry = z.infer<typeof wearSchema>;

export const WEAR = recordType<WearEntry, 'wears'>({
  name: 'wears',
  kind: 'wear',
  version: 2,
  schema: wearSchema,
  keyOf: wear => wear.id,
  parent: OF_A_LOOK,
});
