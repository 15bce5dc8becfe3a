import * as z from 'zod';
import { BOARD } from '../boards/board';
import { cropField } from '../records/piece';
import { idField } from './fields';
import { imageKeyField } from './images';

const OFF_BOARD = 'A place is on the board, in fractions from 0 to 1.';
const fraction = z.number(OFF_BOARD).min(0, OFF_BOARD).max(1, OFF_BOARD);
const widthField = fraction.min(BOARD.narrowest, 'That item is too narrow to see.');

const placeField = z
  .object({ x: fraction, y: fraction.lt(1, OFF_BOARD), width: widthField })
  .refine(({ x, width }) => x + width <= 1.001, OFF_BOARD)
  .describe("The top left corner and the width. The height follows from the crop's shape.");

const ownerField = idField.nullish().describe("Whose photos they are; the caller's by default.");
const garmentSchema = z.object({
  imageKey: imageKeyField.describe('A photo of one of the Looks or pieces of that lookbook.'),
  crop: cropField,
  keepBackground: z.boolean().optional().describe('Draws a card even where there is a person.'),
});

export const boardSchema = z.object({
  ownerId: ownerField,
  items: z
    .array(garmentSchema.extend({ place: placeField }))
    .min(1, 'A board needs an item.')
    .max(BOARD.items, `A board can have at most ${BOARD.items} items.`),
});

export const previewQuerySchema = garmentSchema.extend({ ownerId: ownerField, width: widthField });

export const previewSchema = z.object({
  uri: z.string().describe(`A WebP data URI, with ${BOARD.halo} of the board's width all around.`),
  isCutOut: z.boolean(),
});

export type Board = z.infer<typeof boardSchema>;
export type PreviewQuery = z.infer<typeof previewQuerySchema>;
export type Preview = z.infer<typeof previewSchema>;
