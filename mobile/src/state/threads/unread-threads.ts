import { create } from 'zustand';
import { fetchThreads } from '#/api/threads';
import { useAccount } from '#/state/session/account';
import { onServerEvent } from '#/state/session/server-events';

/** For a mark on the way to Threads. It needs none of the code that loads with that screen. */
export const useHasUnreadThreads = create(() => false);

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
  if (now.status !== 'signedIn') useHasUnreadThreads.setState(false);
  else if (
    now.user?.linkedStylistId !== before.user?.linkedStylistId &&
    before.status === 'signedIn'
  )
    refresh();
});
