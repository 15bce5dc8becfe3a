import { announceThreads } from '../chat/announce';
import { eraseMessagesFrom } from '../chat/records';
import type { Write } from '../database/transaction';
import { findServices } from '../styling/queries';
import { withLookbook } from '../sync/lookbook-write';
import { saveLook, toLook } from './queries';

/**
 * Looks and threads carry a person's name to the other side's devices. Null is for a stylist who
 * is leaving: it takes their name and their messages off those devices.
 */
export async function renameAuthor(write: Write, userId: string, authorName: string | null) {
  if (authorName !== null) await announceThreads(write, userId, {});
  for (const service of await findServices(write, { stylistId: userId })) {
    await withLookbook(write, service.clientId, async lookbook => {
      const looks = write.db.selectFrom('looks').where('serviceId', '=', service.id);
      for (const row of await looks.select('record').execute())
        await saveLook(lookbook, { ...toLook(row), authorName });
      if (authorName === null) await eraseMessagesFrom(lookbook, userId);
      await announceThreads(lookbook, service.clientId, { stylistId: userId });
    });
  }
}
