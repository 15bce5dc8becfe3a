import * as z from 'zod';
import { dateField, idField, nameField, textField, timeField } from '../api/fields';
import { imageKeyField } from '../api/images';
import { LIMITS } from '../limits';
import { BUILT_IN_TAGS, type BuiltInCategory, LOOK_KINDS, tagsFromNames } from '../looks/tags';
import { distinctNames } from '../text';
import { recordType } from './record-type';

export const builtInTagField = <Category extends BuiltInCategory>(category: Category) =>
  z.enum(BUILT_IN_TAGS[category], {
    error: `The ${category} tags are ${BUILT_IN_TAGS[category].join(', ')}.`,
  });

export const customTagField = nameField('A tag', LIMITS.customTagLength);
export const pieceNameField = nameField("A piece's name", LIMITS.pieceNameLength);
export const notesField = textField('Notes', LIMITS.notes);

/** The fields that are edited a name at a time, so that two devices' edits add up. */
export const nameListsSchema = z.object({
  occasionTags: z.array(builtInTagField('occasion')),
  weatherTags: z.array(builtInTagField('weather')),
  moodTags: z.array(builtInTagField('mood')),
  customTags: z.array(customTagField),
  pieces: z.array(pieceNameField),
});

/** What a person can edit. */
export const lookContentSchema = z.object({
  kind: z.enum(LOOK_KINDS, { error: 'A Look is a selfie or a flatlay.' }),
  ...nameListsSchema.shape,
  customTags: nameListsSchema.shape.customTags.refine(
    names => tagsFromNames(names).customTags.length <= LIMITS.customTagsPerLook,
    `A Look can have at most ${LIMITS.customTagsPerLook} custom tags.`,
  ),
  pieces: nameListsSchema.shape.pieces.refine(
    names => distinctNames(names).length <= LIMITS.piecesPerLook,
    `A Look can have at most ${LIMITS.piecesPerLook} pieces.`,
  ),
  notes: notesField,
  favourite: z.boolean(),
  archived: z.boolean(),
  restsUntil: dateField
    .nullable()
    .describe('The day on which an archived Look comes back. From then on it is not archived.'),
});

export const lookSchema = z.object({
  id: idField,
  ownerId: idField,
  authorId: idField,
  authorName: z.string().nullable().describe("The stylist's name; null for the owner's own Look."),
  serviceId: idField.nullable(),
  imageKey: imageKeyField.describe('The cover: the image of one of its photos.'),
  ...lookContentSchema.shape,
  createdAt: timeField,
  updatedAt: timeField,
  lastWornAt: dateField.nullable(),
  wearCount: z.int(),
});

export type NameLists = z.infer<typeof nameListsSchema>;
export type LookContent = z.infer<typeof lookContentSchema>;
export type Look = z.infer<typeof lookSchema>;

export const LOOK = recordType({
  name: 'looks',
  kind: 'look',
  version: 2,
  schema: lookSchema,
  keyOf: look => look.id,
});

/** The `parent` of whatever belongs to a Look. */
export const OF_A_LOOK = { type: LOOK, keyOf: (item: { lookId: string }) => item.lookId };
