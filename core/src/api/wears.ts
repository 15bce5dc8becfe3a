import * as z from 'zod';
import { LIMITS } from '../limits';
import { lookSchema } from '../records/look';
import { wearSchema } from '../records/wear';
import { characterCount } from '../text';
import { dateField, idParams, textField } from './fields';
import { editIdField } from './looks';

/** The limit is a line's, so that notes which were joined can be sent again whole. */
const wearNoteField = textField("A wear's notes", LIMITS.notes).refine(
  note => note.split('\n').every(line => characterCount(line) <= LIMITS.wearNote),
  `A wear's note can have at most ${LIMITS.wearNote} characters.`,
);

export const newWearSchema = wearSchema
  .pick({ id: true, lookId: true, wornOn: true })
  .extend({ note: wearNoteField.nullish() });

export const wornDayParams = idParams.extend({ wornOn: dateField });

export const wearNoteSchema = z.object({
  note: wearNoteField,
  baseNote: z.string().optional().describe('The note that this replaces. What is new there stays.'),
  editId: editIdField,
});

export const loggedWearSchema = z.object({ wear: wearSchema, look: lookSchema });

export const removeWearQuery = z.object({
  undo: z
    .stringbool()
    .default(false)
    .describe('Takes back only this logging: the day stays if it was logged under another id too.'),
});

export const wearsPageSchema = z.object({
  wears: z.array(wearSchema),
  nextCursor: z.string().nullable(),
});

export type NewWear = z.infer<typeof newWearSchema>;
export type WearNote = z.infer<typeof wearNoteSchema>;
export type WearsPage = z.infer<typeof wearsPageSchema>;
