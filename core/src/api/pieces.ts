import * as z from 'zod';
import { currencyField, priceCentsField } from './fields';
import { editIdField, pieceNameField } from './looks';

const namedPieceField = pieceNameField.min(1, 'A piece needs a name.');

/** A piece lives in the Looks that name it. This record only adds its price. */
export const pieceSchema = z.object({
  name: z.string(),
  priceCents: priceCentsField.nullable(),
  currency: currencyField.nullable(),
});

export const pieceParams = z.object({ name: namedPieceField });

export const pieceChangesSchema = pieceSchema
  .extend({ name: namedPieceField, editId: editIdField })
  .partial();

export type Piece = z.infer<typeof pieceSchema>;
export type PieceChanges = z.infer<typeof pieceChangesSchema>;
