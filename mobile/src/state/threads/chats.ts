import type { SocketEvent } from '#/api/socket';
import { fetchThreads } from '#/api/styling';
import { afterPaint } from '#/device/system/after-paint';
import { logAs, logUnlessRefused } from '#/device/system/log';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { useAccount } from '#/state/session/account';
import { createForSignIn, perSignIn, signInSignal } from '#/state/session/lifetime';
import { onServerEvent } from '#/state/session/server-events';
import { sessionIfAny } from '#/state/session/session';
import { followThreads } from '#/sync/follow-threads';

/** Whether the device knows whose chats there are, or why it could not find out. */
export const useChatIndex = createForSignIn(() => ({ isKnown: false, failure: null as unknown }));

const opened = perSignIn(async () => {
  const signal = signInSignal();
  await afterPaint();
  if (!signal.aborted) await sessionIfAny()?.replica.openSavedChats().catch(logAs('chats.open'));
});

let refreshes = 0;

/** A client has one chat to pull. A stylist asks once which of their clients' chats have changed. */
export async function refreshChats(): Promise<void> {
  const [turn, signal] = [++refreshes, signInSignal()];
  const isWanted = () => turn === refreshes && !signal.aborted;
  await opened();
  const replica = sessionIfAny()?.replica;
  if (!replica || !isWanted()) return;
  if (useAccount.getState().user?.role === 'client') {
    useChatIndex.setState({ isKnown: true });
    return replica.syncChats();
  }
  try {
    const index = await fetchThreads();
    if (isWanted()) await followThreads(replica, index, isWanted);
    if (isWanted()) useChatIndex.setState({ isKnown: true, failure: null });
  } catch (failure) {
    if (!isWanted()) return;
    logUnlessRefused(failure, 'chats.index');
    useChatIndex.setState({ failure });
    // No answer will say that access has ended, so the deadlines have to.
    await replica.clients.dropExpired().catch(logAs('chats.expire'));
  }
}

/** For a client with whom the stylist has no thread yet. */
export async function openChat(clientId: string): Promise<void> {
  const replica = sessionIfAny()?.replica;
  await replica?.openChats([clientId]);
  await replica?.syncChats([clientId]);
}

export const useHasUnreadThreads = (): boolean =>
  useReplicaState(({ chats }) =>
    Object.values(chats).some(chat => chat.threads.some(thread => thread.unread)),
  );

const REFRESH_ON: SocketEvent['type'][] = ['ready', 'unavailable', 'threads_changed'];

onServerEvent(({ type }) => {
  if (REFRESH_ON.includes(type)) void refreshChats();
});

useAccount.subscribe(({ status }) => {
  if (status === 'signedIn') void opened();
});
