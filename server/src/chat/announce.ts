import type { Look } from '@lookbook/core/records/look';
import { viewerIdsOf } from '../access';
import { nudge, type Write } from '../database/transaction';

/** A thread shows its Look's photo, so it changes when that is replaced or removed. */
export async function announceThreadsAbout(write: Write, look: Look): Promise<void> {
  const threads = await write.db
    .selectFrom('threads')
    .select('stylistId')
    .where('clientId', '=', look.ownerId)
    .where('lookId', '=', look.id)
    .execute();
  if (threads.length === 0) return;
  const parties = [look.ownerId, ...threads.map(thread => thread.stylistId)];
  const viewers = await viewerIdsOf(write, look.ownerId);
  nudge(
    write,
    viewers.filter(id => parties.includes(id)),
    { type: 'threads_changed' },
  );
}
