import * as z from 'zod';
import { wearSchema } from '../records/wear';

/** The codes that the app acts on. Any other refusal is shown by its message. */
export type HandledErrorCode =
  | 'already_logged'
  | 'confirmation_needed'
  | 'notes_changed'
  | 'image_missing'
  | 'look_deleted'
  | 'wear_deleted'
  | 'photo_deleted'
  | 'plan_deleted'
  | 'new_photos'
  | 'terms_changed'
  | 'role_needed';

export const errorAnswerSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional().describe('The input that the message is about.'),
  }),
  wear: wearSchema.optional().describe('With `already_logged`: the entry that stands.'),
  notes: z.string().optional().describe('With `notes_changed`: the current text.'),
  accountDeleted: z
    .boolean()
    .optional()
    .describe("With `signed_out`: the token's account is gone."),
  epoch: z.string().optional().describe("With a 401: the server's data epoch, as in `/sync`."),
});

export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
