import * as z from 'zod';
import { LOOK } from '../records/look';
import { PHOTO } from '../records/photo';
import { PIECE } from '../records/piece';
import { PLAN } from '../records/plan';
import { deletionsField, type RecordType } from '../records/record-type';
import { MESSAGE, THREAD } from '../records/thread';
import { WEAR } from '../records/wear';
import { cursorField, idField, ownerQuery, timeField } from './fields';

const RECORD_TYPES = [LOOK, WEAR, PHOTO, PIECE, PLAN, THREAD, MESSAGE];

export const syncQuery = ownerQuery.extend({
  cursor: cursorField,
  types: z
    .string()
    .max(300)
    .optional()
    .describe('The lists wanted, with commas between; all by default. Keep a cursor for each set.'),
});

const placeSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  reached: z
    .number()
    .describe("Roughly what share of the lookbook's history the cursor covers, up to 1."),
  epoch: z.string().describe("Changes when the server's data goes back to an older copy."),
  reset: z.boolean().describe('The cursor no longer applies: this page starts a full copy.'),
  lostAfter: timeField
    .nullable()
    .describe(
      'With `reset`: what the cursor had seen after this time is gone. Null if nothing is.',
    ),
  accessEndsAt: timeField.nullable().describe("For a stylist: when access ends, if that's known."),
});

const listsOf = ({ name, kind, schema }: RecordType<unknown>): [string, z.ZodType][] => {
  const deleted = z.array(idField).describe('What belongs to a deleted record goes too, unlisted.');
  const records: [string, z.ZodType] = [name, z.array(schema)];
  return kind ? [records, [deletionsField(kind), deleted]] : [records];
};

/** A list and a list of deletions for each type that was asked for. */
export type SyncPage = z.infer<typeof placeSchema> & Record<string, unknown>;

export const syncPageSchema: z.ZodType<SyncPage> = placeSchema.extend(
  Object.fromEntries(RECORD_TYPES.flatMap(listsOf)) as object,
);
