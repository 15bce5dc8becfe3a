import * as z from 'zod';
import type { Message } from '../records/thread';
import type { ErrorAnswer } from './errors';
import { idField } from './fields';
import { newMessageSchema } from './threads';

/** What a device sends on `/api/v1/socket`. The first event must be `authenticate`. */
export const deviceEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('join_thread'), threadId: idField }),
  z.object({ type: z.literal('send_message'), lookId: idField, message: newMessageSchema }),
]);

export type DeviceEvent = z.infer<typeof deviceEventSchema>;

/** A nudge carries no data: the device fetches what changed over HTTP, where access is checked. */
export type Nudge =
  | { type: 'lookbook_changed'; ownerId: string }
  | { type: 'services_changed' }
  | { type: 'threads_changed' }
  | { type: 'account_changed' };

export type ServerEvent =
  | { type: 'ready' }
  | { type: 'pong' }
  /** Sent before the server closes a socket whose sign-in is invalid or has ended. */
  | { type: 'signed_out' }
  | Nudge
  | { type: 'thread_joined'; threadId: string }
  | { type: 'message_received'; message: Message }
  | { type: 'message_acknowledged'; message: Message }
  /** `about` is the id of the thread or message that was refused. */
  | { type: 'refused'; about: string | null; error: ErrorAnswer['error'] };
