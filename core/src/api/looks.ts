import * as z from 'zod';
import { LIMITS } from '../limits';
import { BUILT_IN_TAGS, type BuiltInCategory, LOOK_KINDS, tagsFromNames } from '../looks/tags';
import { distinctNames } from '../text';
import { dateField, idField, nameField, pageQuery, textField, timeField } from './fields';
import { imageKeyField } from './images';

const builtInTagField = <Category extends BuiltInCategory>(category: Category) =>
  z.enum(BUILT_IN_TAGS[category], {
    error: `The ${category} tags are ${BUILT_IN_TAGS[category].join(', ')}.`,
  });

const customTagField = nameField('A tag', LIMITS.customTagLength);
export const pieceNameField = nameField("A piece's name", LIMITS.pieceNameLength);
export const notesField = textField('Notes', LIMITS.notes);

/** What a person can edit. */
export const lookContentSchema = z.object({
  kind: z.enum(LOOK_KINDS, { error: 'A Look is a selfie or a flatlay.' }),
  occasionTags: z.array(builtInTagField('occasion')),
  weatherTags: z.array(builtInTagField('weather')),
  moodTags: z.array(builtInTagField('mood')),
  customTags: z
    .array(customTagField)
    .refine(
      names => tagsFromNames(names).customTags.length <= LIMITS.customTagsPerLook,
      `A Look can have at most ${LIMITS.customTagsPerLook} custom tags.`,
    ),
  pieces: z
    .array(pieceNameField)
    .refine(
      names => distinctNames(names).length <= LIMITS.piecesPerLook,
      `A Look can have at most ${LIMITS.piecesPerLook} pieces.`,
    ),
  notes: notesField,
  favourite: z.boolean(),
  archived: z.boolean(),
});

export const lookSchema = z.object({
  id: idField,
  ownerId: idField,
  authorId: idField,
  authorName: z.string().nullable().describe("The stylist's name; null for the owner's own Look."),
  serviceId: idField.nullable(),
  imageKey: imageKeyField,
  ...lookContentSchema.shape,
  createdAt: timeField,
  updatedAt: timeField,
  lastWornAt: dateField.nullable(),
  wearCount: z.int(),
});

export const newLookSchema = lookContentSchema.partial().required({ kind: true }).extend({
  id: idField,
  imageKey: imageKeyField,
  createdAt: timeField.nullish(),
  ownerId: idField.nullish(),
});

export const editIdField = idField
  .optional()
  .describe('Names this edit, so that a retry which arrives late or twice changes nothing.');

export const lookChangesSchema = lookContentSchema.partial().extend({
  imageKey: imageKeyField.optional(),
  baseNotes: notesField.nullish().describe('The notes that this edit started from.'),
  editId: editIdField,
});

const repeatable = <Field extends z.ZodType>(field: Field) =>
  z.preprocess(value => [value].flat(), z.array(field)).default([]);

export const looksQuery = pageQuery.extend({
  occasion: repeatable(builtInTagField('occasion')),
  weather: repeatable(builtInTagField('weather')),
  mood: repeatable(builtInTagField('mood')),
  custom: repeatable(customTagField),
});

export const looksPageSchema = z.object({
  looks: z.array(lookSchema),
  nextCursor: z.string().nullable(),
});

export type LookContent = z.infer<typeof lookContentSchema>;
export type Look = z.infer<typeof lookSchema>;
export type NewLook = z.infer<typeof newLookSchema>;
export type LookChanges = z.infer<typeof lookChangesSchema>;
export type LooksPage = z.infer<typeof looksPageSchema>;
