import { PIECE_CATEGORIES } from '@lookbook/core/garments/categories';
import { cropField } from '@lookbook/core/records/piece';
import * as z from 'zod';

/** A piece by its name, a garment that was marked on a photo, or a piece that was cropped anew. */
const itemSchema = z.object({
  id: z.string(),
  piece: z.string().optional(),
  cut: z
    .object({
      imageKey: z.string(),
      crop: cropField,
      category: z.enum(PIECE_CATEGORIES).nullable(),
    })
    .optional(),
  keepBackground: z.boolean().optional(),
  /** Where the user put it, and how high it lies. Without this the board arranges it. */
  moved: z.object({ x: z.number(), y: z.number(), width: z.number(), layer: z.int() }).optional(),
});

export const boardDraftSchema = z.object({ items: z.array(itemSchema), tags: z.array(z.string()) });

export type BoardDraft = z.infer<typeof boardDraftSchema>;
export type BoardItem = z.infer<typeof itemSchema>;
export type Cut = NonNullable<BoardItem['cut']>;
