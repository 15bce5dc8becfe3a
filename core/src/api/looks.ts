import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  builtInTagField,
  customTagField,
  lookContentSchema,
  lookSchema,
  nameListsSchema,
  notesField,
  pieceNameField,
} from '../records/look';
import { photoSchema } from '../records/photo';
import { dateField, idField, pageQuery, timeField } from './fields';
import { imageKeyField } from './images';

export const editIdField = idField
  .optional()
  .describe('Names this edit, so that a retry which arrives late or twice changes nothing.');

export const newPiecesField = z
  .array(pieceNameField)
  .optional()
  .describe(
    'The pieces named here that are new to the sender. The others follow any rename since. ' +
      'Without it, only `add` and `remove` follow renames.',
  );

const photoFacts = photoSchema.pick({ takenOn: true, fingerprint: true }).partial().shape;

export const newLookSchema = lookContentSchema
  .partial()
  .required({ kind: true })
  .extend({
    id: idField,
    imageKey: imageKeyField,
    ...photoFacts,
    createdAt: timeField.nullish(),
    ownerId: idField.nullish(),
    newPieces: newPiecesField,
  });

/** A whole list replaces. `remove` and then `add` change only the names that they hold. */
export const lookEditSchema = lookContentSchema.partial().extend({
  add: nameListsSchema.partial().optional(),
  remove: nameListsSchema.partial().optional(),
  newPieces: newPiecesField,
});

export const lookChangesSchema = lookEditSchema.extend({
  imageKey: imageKeyField.optional().describe("A new upload, which takes the cover's place."),
  coverId: idField.optional().describe('Which of its photos to show as the cover.'),
  baseNotes: notesField.nullish().describe('The notes that this edit started from.'),
  editId: editIdField,
});

export const newPhotoSchema = z.object({
  id: idField,
  imageKey: imageKeyField,
  ...photoFacts,
  cover: z.boolean().optional(),
  replaces: idField
    .optional()
    .describe('A photo to delete, by id or `imageKey`, if the Look has it.'),
});

export const splitSchema = z.object({
  lookId: idField.describe("The new Look's id."),
  wearId: idField.describe("The id for the new Look's wear, if the photo's day has one."),
  createdAt: timeField.optional(),
});

export const mergeSchema = z.object({
  lookIds: z.array(idField).min(1).max(LIMITS.looksMerged),
  remove: nameListsSchema.partial().optional().describe('What to leave out, past a limit.'),
  notes: notesField.optional().describe('The notes to keep, if together they are too long.'),
  baseNotes: z.string().optional().describe('The joined notes that `notes` was cut from.'),
  editId: editIdField,
});

const deletionSchema = z.object({
  id: idField,
  seenPhotoIds: z
    .array(idField)
    .optional()
    .describe('By id or `imageKey`. It is refused if the Look has any other.'),
});

const batchOf = <Item extends z.ZodType>(item: Item) => z.array(item).max(LIMITS.batch).default([]);

export const lookBatchSchema = z.object({
  ownerId: idField.optional(),
  edits: batchOf(lookChangesSchema.extend({ id: idField })),
  merges: batchOf(mergeSchema.extend({ id: idField })),
  deletions: batchOf(deletionSchema),
});

const repeatable = <Field extends z.ZodType>(field: Field) =>
  z.preprocess(value => [value].flat(), z.array(field)).default([]);

export const looksQuery = pageQuery.extend({
  occasion: repeatable(builtInTagField('occasion')),
  weather: repeatable(builtInTagField('weather')),
  mood: repeatable(builtInTagField('mood')),
  custom: repeatable(customTagField),
  archived: z
    .enum(['false', 'true', 'all'])
    .default('false')
    .describe('`true` lists only archived Looks, and `all` lists both.'),
  today: dateField.optional().describe('The day by which a rest is over; by default, in UTC.'),
});

export const looksPageSchema = z.object({
  looks: z.array(lookSchema),
  nextCursor: z.string().nullable(),
});

export type NewLook = z.infer<typeof newLookSchema>;
export type LookEdit = z.infer<typeof lookEditSchema>;
export type LookChanges = z.infer<typeof lookChangesSchema>;
export type NewPhoto = z.infer<typeof newPhotoSchema>;
export type Split = z.infer<typeof splitSchema>;
export type Merge = z.infer<typeof mergeSchema>;
export type LookDeletion = z.infer<typeof deletionSchema>;
export type LooksPage = z.infer<typeof looksPageSchema>;
