import { fetchThreads } from '#/api/threads';
import { useAccount } from '#/state/session/account';
import { createForSignIn } from '#/state/session/lifetime';
import { onServerEvent } from '#/state/session/server-events';

/** For a mark on the way to Threads. It needs none of the code that loads with that screen. */
export const useHasUnreadThreads = createForSignIn(() => false);

let latest: Promise<unknown> | undefined;

function refresh(): void {
  const asked = fetchThreads();
  latest = asked;
  asked.then(
    threads => latest === asked && useHasUnreadThreads.setState(threads.some(each => each.unread)),
    // The mark stays as it is until the socket is back.
    () => undefined,
  );
}

const mayBeWrittenTo = ({ user } = useAccount.getState()) =>
  user?.role === 'stylist' || !!user?.linkedStylistId;

onServerEvent(({ type }) => {
  if (type === 'threads_changed' || (type === 'ready' && mayBeWrittenTo())) refresh();
});

useAccount.subscribe((now, before) => {
  const staysSignedIn = now.status === 'signedIn' && before.status === 'signedIn';
  if (staysSignedIn && now.user?.linkedStylistId !== before.user?.linkedStylistId) refresh();
});
