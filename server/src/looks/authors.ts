import type { Write } from '../database/transaction';
import { findServices } from '../styling/queries';
import { withLookbook } from '../sync/lookbook-write';
import { saveLook, selectLooks, toLook } from './queries';

/** A stylist's Looks carry their name to clients' devices. Null takes it off them. */
export async function renameAuthor(write: Write, stylistId: string, authorName: string | null) {
  for (const service of await findServices(write, { stylistId })) {
    await withLookbook(write, service.clientId, async lookbook => {
      const rows = await selectLooks(write.db, service.clientId)
        .where('serviceId', '=', service.id)
        .execute();
      for (const row of rows) await saveLook(lookbook, { ...toLook(row), authorName });
    });
  }
}
