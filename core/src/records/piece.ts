import * as z from 'zod';
import { currencyField, priceCentsField } from '../api/fields';
import { foldName } from '../text';
import { recordType } from './record-type';

/** A piece lives in the Looks that name it. This record adds its price, for the owner only. */
export const pieceSchema = z.object({
  name: z.string(),
  priceCents: priceCentsField.nullable(),
  currency: currencyField.nullable(),
  renamedTo: z
    .string()
    .optional()
    .describe('The name that took its place; its own, once it is in use again.'),
});

export type Piece = z.infer<typeof pieceSchema>;

export const PIECE = recordType({
  name: 'pieces',
  version: 1,
  schema: pieceSchema,
  keyOf: piece => foldName(piece.name),
});
