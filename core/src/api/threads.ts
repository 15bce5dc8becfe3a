import * as z from 'zod';
import { LIMITS } from '../limits';
import { idField, textField, timeField } from './fields';
import { imageKeyField } from './images';

export const newMessageSchema = z
  .object({
    id: idField,
    text: textField('A message', LIMITS.messageText).default(''),
    imageKey: imageKeyField.nullish(),
  })
  .refine(message => message.text.trim() || message.imageKey, 'A message needs text or a photo.');

export const messageSchema = z.object({
  id: idField,
  threadId: idField,
  senderId: idField,
  text: z.string(),
  imageKey: imageKeyField.nullable(),
  sentAt: timeField,
});

export const threadSchema = z.object({
  id: idField,
  lookId: idField,
  clientId: idField,
  stylistId: idField,
  lastMessageAt: timeField,
  lookImageKey: imageKeyField.nullable().describe('Null once the Look is removed.'),
  partnerName: z.string().nullable().describe('Null once that account is deleted.'),
  lastMessage: messageSchema.nullable(),
  unread: z.boolean(),
  readOnly: z.boolean(),
});

export const threadsQuery = z.object({ lookId: idField.optional() });
export const threadsSchema = z.object({ threads: z.array(threadSchema) });
export const messagesQuery = z.object({ since: timeField.optional() });
export const messagesSchema = z.object({ messages: z.array(messageSchema) });
export const readMarkSchema = z.object({ upTo: timeField });

export type NewMessage = z.infer<typeof newMessageSchema>;
export type Message = z.infer<typeof messageSchema>;
export type Thread = z.infer<typeof threadSchema>;
