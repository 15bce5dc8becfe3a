import { MESSAGE, type Message, THREAD, type Thread } from '@lookbook/core/records/thread';
import { compareText } from '@lookbook/core/text';
import { chatKey } from '#/device/storage/account-space';
import type { Feed, Loss, Offer, StoredType } from '#/sync/engine/records';
import type { SendMessage } from './thread-writes';

/** One client's threads: all of them on their own device, and a stylist's own on the stylist's. */
export interface ChatView {
  ownerId: string;
  status: 'loading' | 'ready' | 'ended';
  /** The most recently written to first. */
  threads: readonly Thread[];
  /** By thread, oldest first. What has not been sent is in the queue, as `sendMessage` writes. */
  messages: ReadonlyMap<string, readonly Message[]>;
}

export const subjectOfThread = ({ lookId, serviceId }: Thread) =>
  lookId ? { lookId } : { serviceId: serviceId ?? undefined };

function recover(message: Message, loss: Loss): Offer<SendMessage>[] {
  const { id: messageId, text, imageKey, sentAt: writtenAt } = message;
  const thread = loss.saved.get(THREADS, message.threadId);
  const isWaiting = loss.isWaiting('sendMessage', 'messageId', messageId);
  const isKept = loss.server.get(MESSAGES, messageId) || loss.isDeleted(messageId) || isWaiting;
  if (!thread || isKept || message.senderId !== loss.userId) return [];
  const photo = imageKey ? { file: `${loss.newId()}.jpg` } : undefined;
  const write: SendMessage = {
    type: 'sendMessage',
    messageId,
    ...subjectOfThread(thread),
    stylistId: thread.stylistId,
    text,
    writtenAt,
    photo,
  };
  return [{ write, imageKey: imageKey ?? undefined }];
}

export const THREADS: StoredType<Thread> = {
  record: THREAD,
  table: 'threads',
  recordsPerShard: 18,
};

export const MESSAGES: StoredType<Message> = {
  record: MESSAGE,
  table: 'messages',
  recordsPerShard: 20,
  imageOf: message => message.imageKey,
  recover,
};

export const CHAT: Feed<ChatView> = {
  name: 'chats',
  types: [THREADS, MESSAGES],
  storageKey: chatKey,
  ended: ownerId => ({ ownerId, status: 'ended', threads: [], messages: new Map() }),
  watch(ownerId) {
    let view: ChatView = { ownerId, status: 'loading', threads: [], messages: new Map() };
    return ({ records, touched, isWhole }) => {
      const status = isWhole ? 'ready' : 'loading';
      const changed = touched?.of(THREAD);
      if (changed?.size === 0 && status === view.status) return view;
      const threads = [...records.all(THREADS)].sort(
        (a, b) => compareText(b.lastMessageAt, a.lastMessageAt) || compareText(a.id, b.id),
      );
      const messagesOf = (id: string) =>
        (changed && !changed.has(id) && view.messages.get(id)) ||
        [...records.childrenOf(MESSAGES, id)].sort((a, b) => compareText(a.sentAt, b.sentAt));
      const messages = new Map(threads.map(({ id }) => [id, messagesOf(id)]));
      return (view = { ownerId, status, threads, messages });
    };
  },
};
