import * as z from 'zod';
import { dateField, idField, timeField } from '../api/fields';
import { OF_A_LOOK } from './look';
import { recordType } from './record-type';

/** A Look meant for a day. It counts as no wear: logging that day is what confirms it. */
export const planSchema = z.object({
  id: idField,
  lookId: idField,
  date: dateField,
  createdAt: timeField,
});

export type Plan = z.infer<typeof planSchema>;

export const PLAN = recordType<Plan, 'plans'>({
  name: 'plans',
  kind: 'plan',
  version: 1,
  schema: planSchema,
  keyOf: plan => plan.id,
  parent: OF_A_LOOK,
});
