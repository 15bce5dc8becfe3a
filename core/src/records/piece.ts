import * as z from 'zod';
import { currencyField, idField, priceCentsField } from '../api/fields';
import { imageKeyField } from '../api/images';
import { PIECE_CATEGORIES } from '../garments/categories';
import { foldName } from '../text';
import { recordType } from './record-type';

const OUTSIDE = 'A crop is a part of the photo, in fractions from 0 to 1.';
const start = z.number(OUTSIDE).min(0, OUTSIDE).max(1, OUTSIDE);
const length = start.min(0.01, 'That crop is too small.');
const ROUNDING = 0.001;

export const cropField = z
  .object({ x: start, y: start, width: length, height: length })
  .refine(({ x, y, width, height }) => Math.max(x + width, y + height) <= 1 + ROUNDING, OUTSIDE);

const CATEGORIES = [...PIECE_CATEGORIES, 'none'] as const;

export const pictureSchema = z.object({
  photoId: idField.optional().describe("The Look's photo that its picture is a part of."),
  imageKey: imageKeyField.optional().describe('A photo of its own.'),
  crop: cropField.optional().describe('The part of that photo; all of it by default.'),
});

/** A piece lives in the Looks that name it. This record adds what its owner has said about it. */
export const pieceSchema = z.object({
  name: z.string(),
  priceCents: priceCentsField.nullable(),
  currency: currencyField.nullable(),
  category: z
    .enum(CATEGORIES, { error: `The categories are ${CATEGORIES.join(', ')}.` })
    .optional()
    .describe('Only if it was chosen. Otherwise it is guessed from the name.'),
  ...pictureSchema.shape,
  standalone: z.literal(true).optional().describe('It exists even while no Look names it.'),
  renamedTo: z
    .string()
    .optional()
    .describe('The name that took its place; its own, once it is in use again.'),
});

export type Piece = z.infer<typeof pieceSchema>;
export type ChosenPicture = z.infer<typeof pictureSchema>;

export const PIECE = recordType({
  name: 'pieces',
  version: 2,
  schema: pieceSchema,
  keyOf: piece => foldName(piece.name),
});
