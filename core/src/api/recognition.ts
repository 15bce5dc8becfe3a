import * as z from 'zod';
import { RECOGNITION_LIMITS } from '../limits';
import { idField } from './fields';
import { imageKeyField } from './images';

export const BODY_PARTS = ['torso', 'legs', 'feet', 'body'] as const;

const imageKeysField = (max: number) =>
  z.array(imageKeyField).min(1, 'Name a photo.').max(max, `Name at most ${max} photos.`);

const fraction = z.number().min(0).max(1);
const regionSchema = z
  .object({ x: fraction, y: fraction, width: fraction, height: fraction })
  .nullable()
  .describe('In fractions of the photo. Null where the photo does not show that part.');
const regionsSchema = z.record(z.enum(BODY_PARTS), regionSchema);

const waitingField = z.int().describe('How many photos wait to be read. Above 0 with status 202.');
const hasPersonField = z.boolean().nullable().describe('Null unless the photo has been read.');
const rankedLookSchema = z.object({
  lookId: idField,
  imageKey: imageKeyField.describe("The Look's photo that is most alike."),
  score: fraction.describe('1 for the same picture. It orders Looks and is not a probability.'),
});

export const rankedLooksSchema = z.object({
  looks: z.array(rankedLookSchema),
  waiting: waitingField,
});
export const similarLooksSchema = rankedLooksSchema.extend({ hasPerson: hasPersonField });

const stackSchema = z.object({
  lookIds: z.array(idField).describe('The sure ones. A single Look where nothing is sure.'),
  maybeLookIds: z.array(idField).describe('The next likeliest, best first, to show unticked.'),
});

export const duplicatesSchema = z.object({
  groups: z.array(z.object({ lookIds: z.array(idField) })).describe('What the app would tick.'),
  stacks: z.array(stackSchema).describe('The groups, then the doubtful. No Look is in two.'),
  waiting: waitingField,
});

export const notTheSameSchema = z.object({
  pairs: z
    .array(z.array(imageKeyField).length(2, 'A pair is two photos.'))
    .max(RECOGNITION_LIMITS.pairs, `Send at most ${RECOGNITION_LIMITS.pairs} pairs at once.`)
    .describe('A photo of each of two Looks. Photos outlast a merge, which ids of Looks do not.'),
});

export const regionsQuerySchema = z.object({
  ownerId: idField.nullish(),
  imageKeys: imageKeysField(RECOGNITION_LIMITS.photos),
});

export const photoRegionsSchema = z.object({
  photos: z.array(
    z.object({ imageKey: imageKeyField, hasPerson: z.boolean(), regions: regionsSchema }),
  ),
  waiting: waitingField,
});

export const alikeQuerySchema = z.object({
  ownerId: idField.nullish(),
  part: z.enum(BODY_PARTS, { error: `The parts are ${BODY_PARTS.join(', ')}.` }),
  imageKeys: imageKeysField(RECOGNITION_LIMITS.examples),
});

export type BodyPart = (typeof BODY_PARTS)[number];
export type Regions = z.infer<typeof regionsSchema>;
export type RankedLook = z.infer<typeof rankedLookSchema>;
export type RankedLooks = z.infer<typeof rankedLooksSchema>;
export type SimilarLooks = z.infer<typeof similarLooksSchema>;
export type Stack = z.infer<typeof stackSchema>;
export type Duplicates = z.infer<typeof duplicatesSchema>;
export type NotTheSame = z.infer<typeof notTheSameSchema>;
export type RegionsQuery = z.infer<typeof regionsQuerySchema>;
export type PhotoRegions = z.infer<typeof photoRegionsSchema>;
export type AlikeQuery = z.infer<typeof alikeQuerySchema>;
