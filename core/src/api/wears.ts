import * as z from 'zod';
import { lookSchema } from '../records/look';
import { wearSchema } from '../records/wear';

export const newWearSchema = wearSchema.pick({ id: true, lookId: true, wornOn: true });
export const loggedWearSchema = z.object({ wear: wearSchema, look: lookSchema });

export const removeWearQuery = z.object({
  undo: z
    .stringbool()
    .default(false)
    .describe('Takes back only this logging: the day stays if it was logged under another id too.'),
});

export const wearsPageSchema = z.object({
  wears: z.array(wearSchema),
  nextCursor: z.string().nullable(),
});

export type NewWear = z.infer<typeof newWearSchema>;
export type WearsPage = z.infer<typeof wearsPageSchema>;
export type LoggedWear = z.infer<typeof loggedWearSchema>;
