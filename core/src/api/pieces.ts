import * as z from 'zod';
import { pieceNameField } from '../records/look';
import { pieceSchema } from '../records/piece';
import { editIdField, newPiecesField } from './looks';

const namedPieceField = pieceNameField.min(1, 'A piece needs a name.');

export const pieceParams = z.object({ name: namedPieceField });

export const pieceChangesSchema = pieceSchema
  .omit({ renamedTo: true })
  .extend({ name: namedPieceField, newPieces: newPiecesField, editId: editIdField })
  .partial();

export type PieceChanges = z.infer<typeof pieceChangesSchema>;
