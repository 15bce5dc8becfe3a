import type { Write } from '../database/transaction';
import { signedOut } from '../refusal';

/**
 * Makes this transaction the only writer of a user's data: their lookbook and, for a client,
 * their services and threads. Returns the change counter, or nothing if the user is gone.
 * Whoever locks both a stylist and a client locks the stylist first.
 */
export async function lockUser(write: Write, userId: string): Promise<number | undefined> {
  const lookbook = await write.db
    .updateTable('lookbooks')
    .set(({ ref }) => ({ position: ref('position') }))
    .where('ownerId', '=', userId)
    .returning('position')
    .executeTakeFirst();
  return lookbook?.position;
}

/** The caller's account may have been deleted since the call began. */
export async function lockCaller(write: Write, userId: string): Promise<void> {
  if ((await lockUser(write, userId)) === undefined) throw signedOut();
}
