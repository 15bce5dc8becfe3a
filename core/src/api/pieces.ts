import * as z from 'zod';
import { pieceNameField } from '../records/look';
import { pictureSchema, pieceSchema } from '../records/piece';
import { editIdField, newPiecesField } from './looks';

const namedPieceField = pieceNameField.min(1, 'A piece needs a name.');

export const pieceParams = z.object({ name: namedPieceField });

export const pieceDeletionQuery = pieceParams.extend({ editId: editIdField });

export const pieceChangesSchema = pieceSchema
  .pick({ priceCents: true, currency: true })
  .extend({
    name: namedPieceField,
    category: pieceSchema.shape.category.nullable().describe('Null goes back to the guess.'),
    picture: pictureSchema
      .refine(
        ({ photoId, imageKey }) => !photoId || !imageKey,
        "A picture is of a Look's photo or of its own, not of both.",
      )
      .nullable()
      .describe('A crop alone is of the photo that it has. Null lets the app choose.'),
    standalone: z.literal(true).describe('Adds the piece if no Look names it.'),
    merge: z
      .literal(true)
      .describe(
        'The sender has a piece of that `name`, whose details stay even if no Look has it now.',
      ),
    newPieces: newPiecesField,
    editId: editIdField,
  })
  .partial();

export type PieceChanges = z.infer<typeof pieceChangesSchema>;
