import type { Message, Thread } from '@lookbook/core/records/thread';
import { mergeMessages } from '@lookbook/core/threads/merge-messages';
import { useEffect } from 'react';
import { fetchMessages, fetchThreads } from '#/api/threads';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { queryClient, useOnlineData } from '#/state/session/queries';
import { onServerEvent } from '#/state/session/server-events';
import { session } from '#/state/session/session';

interface Conversation {
  messages: Message[];
  /**
   * Nothing is missing up to this `sentAt`. Only a fetch moves it, since a message that comes over
   * the socket can lie beyond a gap.
   */
  wholeUpTo?: string;
}

const conversationKey = (threadId: string) => ['threads', 'messages', threadId] as const;
const conversationOf = (threadId: string) =>
  queryClient.getQueryData<Conversation>(conversationKey(threadId));

const THREADS = ['threads', 'list'] as const;

async function fetchAndTrackThreads(): Promise<Thread[]> {
  const threads = await fetchThreads();
  await session().replica.clients.track(threads.map(thread => thread.clientId));
  return threads;
}

export const useThreads = () => useOnlineData(THREADS, fetchAndTrackThreads);

/** Offline, no answer from the server would push a former client's threads out of memory. */
function forgetThreadsWith(clientId: string): void {
  const threads = queryClient.getQueryData<Thread[]>(THREADS);
  const gone = threads?.filter(thread => thread.clientId === clientId) ?? [];
  if (gone.length === 0) return;
  queryClient.setQueryData(
    THREADS,
    threads?.filter(thread => thread.clientId !== clientId),
  );
  for (const { id } of gone) queryClient.removeQueries({ queryKey: conversationKey(id) });
}

useReplicaState.subscribe(({ lookbooks }, before) => {
  for (const [ownerId, lookbook] of Object.entries(lookbooks)) {
    const hasJustEnded = lookbook.status === 'ended' && lookbook !== before.lookbooks[ownerId];
    if (hasJustEnded) forgetThreadsWith(ownerId);
  }
});

async function catchUp(threadId: string): Promise<Conversation> {
  const since = conversationOf(threadId)?.wholeUpTo;
  const missed = await fetchMessages(threadId, since);
  return {
    messages: mergeMessages(conversationOf(threadId)?.messages ?? [], missed),
    wholeUpTo: missed.at(-1)?.sentAt ?? since,
  };
}

export function showMessage(message: Message): void {
  queryClient.setQueryData<Conversation>(conversationKey(message.threadId), known => ({
    ...known,
    messages: mergeMessages(known?.messages ?? [], [message]),
  }));
}

/** A fetch under way may have been answered before the join, so one for newer messages follows it. */
async function catchUpAfterJoin(threadId: string): Promise<void> {
  const queryKey = conversationKey(threadId);
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey });
}

/** Joins the thread on every connection, then fetches whatever was sent before the join held. */
function follow(threadId: string): () => void {
  const join = () => session().socket.send({ type: 'join_thread', threadId });
  join();
  return onServerEvent(event => {
    if (event.type === 'ready') join();
    if (event.type === 'thread_joined' && event.threadId === threadId) {
      void catchUpAfterJoin(threadId);
    }
    if (event.type === 'message_received' && event.message.threadId === threadId) {
      showMessage(event.message);
    }
  });
}

/** A thread's messages, kept up to date. Without a thread it asks nobody. */
export function useConversation(threadId = '') {
  useEffect(() => (threadId ? follow(threadId) : undefined), [threadId]);
  return useOnlineData(conversationKey(threadId), () => catchUp(threadId), !!threadId);
}
