import { setTimeout as sleep } from 'node:timers/promises';
import { daysAfter } from '@lookbook/core/dates';
import { sql } from 'kysely';
import type { Context } from '../context';
import { type Db, TABLE_NAMES } from '../database/tables';
import { transact, type Write } from '../database/transaction';
import { discardImagesOf } from '../images/attachments';
import { renameAuthor } from '../looks/authors';
import { releaseGrantOf, revokeLooseGrants } from '../platform-sign-in/apple-grants';
import { hashSecret } from '../secrets';
import { announceService, endService, servicesOf } from '../styling/queries';
import { lockWithClients } from './changes';
import { type Account, endSessions, IDLE_DAYS } from './sessions';

type Person = Pick<Account, 'id' | 'role'>;

const ROWS_A_TURN = 400;
/** Long enough for a whole call, or for another process, to get at the database. */
const BETWEEN_TURNS_MS = 5;

/** Only hashes are kept: enough for a restore, and to tell the account's other devices. */
async function recordDeletion({ db, now }: Write, userId: string): Promise<void> {
  await db
    .insertInto('deletedAccounts')
    .values({ idHash: hashSecret(userId), deletedAt: now.toISOString() })
    .onConflict(clash => clash.doNothing())
    .execute();
  const sessions = db.selectFrom('sessions').select('tokenHash').where('userId', '=', userId);
  for (const { tokenHash } of await sessions.execute()) {
    await db
      .insertInto('deletedSignIns')
      .values({ tokenHash, expiresAt: daysAfter(now, IDLE_DAYS) })
      .onConflict(clash => clash.doNothing())
      .execute();
  }
}

export const wasDeleted = async (db: Db, token: string): Promise<boolean> =>
  (await db
    .selectFrom('deletedSignIns')
    .select('tokenHash')
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirst()) !== undefined;

async function removeRows(write: Write, userId: string): Promise<void> {
  await discardImagesOf(write, userId);
  await write.db.deleteFrom('users').where('id', '=', userId).execute();
}

/**
 * From here on nobody can sign in to the account, see it or write to it. A stylist goes whole. A
 * client's records may be many, and stay for `eraseRecords`, which knows them by the lost lookbook.
 */
async function closeAccount(write: Write, person: Person): Promise<void> {
  const { db } = write;
  const { id } = person;
  await lockWithClients(write, person);
  await recordDeletion(write, id);
  await endSessions(write, id);
  await releaseGrantOf(write, id);
  for (const service of await servicesOf(write, person)) {
    await endService(write, service);
    announceService(write, service);
  }
  if (person.role === 'stylist') {
    await renameAuthor(write, id, null);
    return removeRows(write, id);
  }
  const nobody = { displayName: '', email: null, passwordHash: null };
  await db.updateTable('users').set(nobody).where('id', '=', id).execute();
  await db.deleteFrom('platformIdentities').where('userId', '=', id).execute();
  await db.deleteFrom('services').where('clientId', '=', id).execute();
  await db.deleteFrom('lookbooks').where('ownerId', '=', id).execute();
}

/** Every table with an `ownerId`, children first, so that no cascade has much left to do. */
async function ownedTables(db: Db): Promise<string[]> {
  const owned = (await db.introspection.getTables())
    .filter(table => table.columns.some(column => column.name === 'ownerId'))
    .map(table => table.name);
  return TABLE_NAMES.filter(name => owned.includes(name)).reverse();
}

/** In short turns, so that nobody else waits. Whatever they miss goes by cascade at the end. */
async function eraseRecords(context: Context, id: string): Promise<void> {
  const { db } = context;
  const row = sql.raw(context.database.rowId);

  async function inTurns(change: string, table: string, column: string) {
    const some = sql`
      select ${row} from ${sql.table(table)} where ${sql.ref(column)} = ${id} limit ${sql.lit(ROWS_A_TURN)}`;
    const turn = sql`${sql.raw(change)} where ${row} in (${some})`;
    while ((await turn.execute(db)).numAffectedRows) await sleep(BETWEEN_TURNS_MS);
  }

  const discard = `update images set state = 'discarded', "holderId" = null, "uploaderId" = null`;
  await inTurns(discard, 'images', 'uploaderId');
  // Those that a stylist uploaded.
  await transact(context, write => discardImagesOf(write, id));
  for (const table of await ownedTables(db))
    await inTurns(`delete from "${table}"`, table, 'ownerId');
  await db.deleteFrom('users').where('id', '=', id).execute();
}

/** Resolves once the rows are erased. The image files go with the next job. */
export async function deleteAccount(context: Context, person: Person): Promise<void> {
  await transact(context, write => closeAccount(write, person));
  // The account is gone either way, and the jobs make up for a failure.
  const work = [eraseRecords(context, person.id), revokeLooseGrants(context)];
  for (const result of await Promise.allSettled(work)) {
    if (result.status === 'rejected') context.log.error(result.reason);
  }
}

/** In one step, for a restore, during which nobody else uses the data. */
export async function deleteAccountAtOnce(write: Write, person: Person): Promise<void> {
  await closeAccount(write, person);
  await removeRows(write, person.id);
}

/** For accounts that a crash left closed and not yet erased. */
export async function finishDeletions(context: Context): Promise<void> {
  const closed = await context.db
    .selectFrom('users')
    .leftJoin('lookbooks', 'lookbooks.ownerId', 'users.id')
    .select('users.id')
    .where('lookbooks.ownerId', 'is', null)
    .execute();
  for (const { id } of closed) await eraseRecords(context, id);
}
