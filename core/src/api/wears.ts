import * as z from 'zod';
import { dateField, idField, timeField } from './fields';
import { lookSchema } from './looks';

export const newWearSchema = z.object({ id: idField, lookId: idField, wornOn: dateField });
export const wearSchema = newWearSchema.extend({ ownerId: idField, createdAt: timeField });
export const loggedWearSchema = z.object({ wear: wearSchema, look: lookSchema });

export const wearsPageSchema = z.object({
  wears: z.array(wearSchema),
  nextCursor: z.string().nullable(),
});

export type NewWear = z.infer<typeof newWearSchema>;
export type WearEntry = z.infer<typeof wearSchema>;
export type LoggedWear = z.infer<typeof loggedWearSchema>;
export type WearsPage = z.infer<typeof wearsPageSchema>;
