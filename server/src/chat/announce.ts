import type { Look } from '@lookbook/core/records/look';
import { viewerIdsOf } from '../access';
import { nudge, type Write } from '../database/transaction';
import { withLookbook } from '../sync/lookbook-write';

/** Sends a client's threads to devices again, after a change to something that they show. */
export async function announceThreads(
  write: Write,
  clientId: string,
  match: { lookId?: string; stylistId?: string },
): Promise<void> {
  const threads = await write.db
    .selectFrom('threads')
    .select(['id', 'stylistId'])
    .where(({ and }) => and({ clientId, ...match }))
    .execute();
  if (threads.length === 0) return;
  await withLookbook(write, clientId, async lookbook => {
    for (const { id } of threads) {
      const position = lookbook.nextThreadPosition();
      await write.db.updateTable('threads').set({ position }).where('id', '=', id).execute();
    }
  });
  const parties = [clientId, ...threads.map(thread => thread.stylistId)];
  const viewers = await viewerIdsOf(write, clientId);
  nudge(
    write,
    viewers.filter(id => parties.includes(id)),
    { type: 'threads_changed' },
  );
}

/** A thread shows its Look's cover. */
export const announceThreadsAbout = (write: Write, look: Look) =>
  announceThreads(write, look.ownerId, { lookId: look.id });
