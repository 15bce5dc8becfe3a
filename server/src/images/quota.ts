import type { Expression } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { conflict, Refusal } from '../refusal';

export const MEGABYTE = 1_000_000;
const DEFAULT_STORAGE_MB = 10_000;
const UNATTACHED_UPLOADS = 200;

/** A photo counts against whoever uploaded it. PostgreSQL gives a sum as text. */
export const storedBytes = (db: Db, uploaderId: string | Expression<string>) =>
  db
    .selectFrom('images')
    .select(({ fn }) => fn.sum<number | string | null>('bytes').as('bytes'))
    .where('uploaderId', '=', uploaderId)
    .where('state', '!=', 'discarded');

/** Call it under the uploader's lock, or uploads that arrive together could pass a limit. */
export async function requireRoomFor(context: Context, db: Db, uploaderId: string, bytes: number) {
  const { unattached } = await db
    .selectFrom('images')
    .select(({ fn }) => fn.countAll().as('unattached'))
    .where('uploaderId', '=', uploaderId)
    .where('state', '=', 'uploaded')
    .executeTakeFirstOrThrow();
  if (Number(unattached) >= UNATTACHED_UPLOADS) {
    const limit = `At most ${UNATTACHED_UPLOADS} uploaded photos can wait to be used.`;
    throw conflict('too_many_uploads', `${limit} Unused ones are cleared within a day.`);
  }
  const { storagePerAccountMb = DEFAULT_STORAGE_MB } = context.policy;
  const stored = await storedBytes(db, uploaderId).executeTakeFirstOrThrow();
  if (Number(stored.bytes) + bytes > storagePerAccountMb * MEGABYTE) {
    const limit = `Your ${storagePerAccountMb} MB of photo storage is full.`;
    throw new Refusal(413, 'storage_full', `${limit} Delete some Looks, or ask for more.`);
  }
}
