import * as z from 'zod';
import { idField, timeField } from '../api/fields';
import { imageKeyField } from '../api/images';
import { recordType } from './record-type';

export const messageSchema = z.object({
  id: idField,
  threadId: idField,
  senderId: idField,
  text: z.string(),
  imageKey: imageKeyField.nullable(),
  sentAt: timeField,
});

/** A thread as one of its two sides sees it. It outlives its Look. */
export const threadSchema = z.object({
  id: idField,
  lookId: idField.nullable().describe("Null for a service's own thread."),
  serviceId: idField.nullable().describe("Null for a Look's thread."),
  clientId: idField,
  stylistId: idField,
  lastMessageAt: timeField,
  lookImageKey: imageKeyField.nullable().describe('Null without a Look, or once it is removed.'),
  partnerName: z.string().nullable().describe('Null once that account is deleted.'),
  lastMessage: messageSchema.nullable(),
  readUpTo: timeField.nullable().describe('The `sentAt` up to which the caller has read.'),
  unread: z.boolean(),
  readOnly: z.boolean(),
});

export type Message = z.infer<typeof messageSchema>;
export type Thread = z.infer<typeof threadSchema>;

export const THREAD = recordType({
  name: 'threads',
  kind: 'thread',
  version: 1,
  schema: threadSchema,
  keyOf: thread => thread.id,
});

export const MESSAGE = recordType({
  name: 'messages',
  kind: 'message',
  version: 1,
  schema: messageSchema,
  keyOf: message => message.id,
  parent: { type: THREAD, keyOf: message => message.threadId },
});
