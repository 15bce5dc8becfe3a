import * as z from 'zod';
import { lookSchema } from '../records/look';
import { pieceSchema } from '../records/piece';
import { wearSchema } from '../records/wear';
import { cursorField, idField, ownerQuery, timeField } from './fields';

export const syncQuery = ownerQuery.extend({ cursor: cursorField });

export const syncPageSchema = z.object({
  looks: z.array(lookSchema),
  wears: z.array(wearSchema),
  pieces: z.array(pieceSchema).describe('Prices, for the owner only. A null price was cleared.'),
  deletedLookIds: z.array(idField).describe("A deleted Look's wears go with it, unlisted."),
  deletedWearIds: z.array(idField),
  cursor: z.string(),
  hasMore: z.boolean(),
  epoch: z.string().describe("Changes when the server's data goes back to an older copy."),
  reset: z.boolean().describe('The cursor no longer applies: this page starts a full copy.'),
  accessEndsAt: timeField.nullable().describe("For a stylist: when access ends, if that's known."),
});

export type SyncPage = z.infer<typeof syncPageSchema>;
