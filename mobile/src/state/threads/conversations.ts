import type { User } from '@lookbook/core/api/accounts';
import type { Thread } from '@lookbook/core/records/thread';
import { compareText } from '@lookbook/core/text';
import { type Draft, holdsWork } from '#/state/drafts/draft';
import type { QueuedWrite } from '#/sync/records';
import { type ChatView, subjectOfThread } from '#/sync/records/thread';

export type UnsentMessage = QueuedWrite<'sendMessage'>;

/** Names a thread, also before it exists: a Look or a service, and the two who talk about it. */
export interface Topic {
  clientId: string;
  /** Missing only from what a client wrote with version 0.1. */
  stylistId?: string;
  lookId?: string;
  serviceId?: string;
}

/** A thread with what the user has written for it, or that alone where the server has none. */
export interface Conversation extends Topic {
  key: string;
  thread?: Thread;
  /** Oldest first. */
  unsent: UnsentMessage[];
  draft?: Draft<'message'>;
  /** When it was last written in. */
  latestAt: string;
}

/** Also the id of its draft. Version 0.1 named a draft by its Look alone. */
export const topicKey = ({ lookId, serviceId, stylistId }: Omit<Topic, 'clientId'>): string =>
  [lookId ?? serviceId, stylistId].filter(Boolean).join('_');

function topicOfDraft({ id, ownerId: clientId, lookId }: Draft, user: User): Topic {
  const [subjectId, stylistId = user.role === 'stylist' ? user.id : undefined] = id.split('_');
  return { clientId, stylistId, ...(lookId ? { lookId } : { serviceId: subjectId }) };
}

interface Sources {
  user: User;
  chats: Readonly<Record<string, ChatView>>;
  writes: readonly QueuedWrite[];
  drafts: readonly Draft[];
}

/** The most recently written in first. */
export function conversationsIn({ user, chats, writes, drafts }: Sources): Conversation[] {
  const found = new Map<string, Conversation>();
  function about(topic: Topic, at: string): Conversation {
    const key = topicKey(topic);
    const conversation = found.get(key) ?? { ...topic, key, unsent: [], latestAt: at };
    if (at > conversation.latestAt) conversation.latestAt = at;
    found.set(key, conversation);
    return conversation;
  }

  for (const thread of Object.values(chats).flatMap(chat => chat.threads)) {
    const { clientId, stylistId, lastMessageAt } = thread;
    about({ clientId, stylistId, ...subjectOfThread(thread) }, lastMessageAt).thread = thread;
  }
  for (const write of writes) {
    if (write.type !== 'sendMessage') continue;
    const { ownerId: clientId, stylistId, lookId, serviceId } = write;
    const { thread, unsent } = about({ clientId, stylistId, lookId, serviceId }, write.writtenAt);
    const sent = thread && chats[thread.clientId]?.messages.get(thread.id);
    // A message can arrive although its answer does not.
    if (!sent?.some(({ id }) => id === write.messageId)) unsent.push(write);
  }
  for (const draft of drafts) {
    if (draft.kind !== 'message' || !holdsWork(draft)) continue;
    const startedAt = new Date(draft.startedAt).toISOString();
    about(topicOfDraft(draft, user), startedAt).draft ??= draft as Draft<'message'>;
  }
  return [...found.values()].sort((a, b) => compareText(b.latestAt, a.latestAt));
}
