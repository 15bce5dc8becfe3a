import * as z from 'zod';
import { LIMITS } from '../limits';
import { messageSchema, threadSchema } from '../records/thread';
import { idField, textField, timeField } from './fields';
import { imageKeyField } from './images';

export const newMessageSchema = z
  .object({
    id: idField,
    text: textField('A message', LIMITS.messageText).default(''),
    imageKey: imageKeyField.nullish(),
    stylistId: idField
      .optional()
      .describe('The stylist whose thread it was written in. It is never given to another.'),
  })
  .refine(message => message.text.trim() || message.imageKey, 'A message needs text or a photo.');

export const threadsQuery = z.object({ lookId: idField.optional() });
export const threadsSchema = z.object({ threads: z.array(threadSchema) });
export const messagesQuery = z.object({ since: timeField.optional() });
export const messagesSchema = z.object({ messages: z.array(messageSchema) });
export const readMarkSchema = z.object({ upTo: timeField });

export type NewMessage = z.infer<typeof newMessageSchema>;
