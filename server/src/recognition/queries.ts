import { setImmediate as otherCalls } from 'node:timers/promises';
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../database/tables';
import type { LookPhoto } from './matching/ranking';
import type { Signature } from './matching/signature';
import { enqueue, KEYS_A_STATEMENT, PRIORITY } from './queue';

type ReadingRow = { key: string } & {
  [Column in 'state' | 'priority' | 'signature']: Selectable<Tables['readings']>[Column] | null;
};

const waits = ({ state }: ReadingRow) => state === null || state === 'waiting';

export const signatureOf = ({ state, signature }: ReadingRow): Signature | undefined =>
  signature
    ? { hasPerson: state === 'person', cells: Buffer.from(signature, 'base64') }
    : undefined;

/** Sees to it that those which wait get read, and counts them. Asking again writes nothing. */
export async function hurry(context: Context, rows: ReadingRow[], priority?: number) {
  const waiting = rows.filter(waits);
  const isBehind = (row: ReadingRow) =>
    row.priority === null || row.priority > (priority ?? PRIORITY.background - 1);
  const keys = waiting.filter(isBehind).map(row => row.key);
  if (keys.length > 0) await enqueue(context, keys, priority ?? waiting.length);
  return waiting.length;
}

/** Every photo of a lookbook that has been read, and how many wait. Those are moved forward. */
export async function readLookbook(context: Context, ownerId: string) {
  const { db } = context;
  const held = await db
    .selectFrom('looks')
    .innerJoin('images', 'images.holderId', 'looks.id')
    .select(['images.key', 'looks.id as lookId', 'looks.serviceId'])
    .where('looks.ownerId', '=', ownerId)
    .where('images.state', '=', 'look')
    .execute();
  const photos: LookPhoto[] = [];
  const unread: ReadingRow[] = [];
  for (let start = 0; start < held.length; start += KEYS_A_STATEMENT) {
    // SQLite answers without ever letting go of the thread.
    await otherCalls();
    const some = held.slice(start, start + KEYS_A_STATEMENT);
    const rows = await db
      .selectFrom('readings')
      .select(['imageKey as key', 'state', 'priority', 'signature'])
      .where(
        'imageKey',
        'in',
        some.map(photo => photo.key),
      )
      .execute();
    const rowOf = new Map<string, ReadingRow>(rows.map(row => [row.key, row]));
    for (const { key, lookId, serviceId } of some) {
      const row = rowOf.get(key) ?? { key, state: null, priority: null, signature: null };
      const signature = signatureOf(row);
      if (signature) photos.push({ key, lookId, byStylist: serviceId !== null, signature });
      else unread.push(row);
    }
  }
  return { photos, waiting: await hurry(context, unread) };
}

/** Those of the photos that are in the lookbook, or are the caller's uploads and not yet attached. */
export const findPhotos = (db: Db, callerId: string, ownerId: string, keys: string[]) =>
  db
    .selectFrom('images')
    .leftJoin('looks', 'looks.id', 'images.holderId')
    .leftJoin('readings', 'readings.imageKey', 'images.key')
    .select([
      'images.key',
      'readings.state',
      'priority',
      'signature',
      'regions',
      'looks.id as lookId',
    ])
    .where('images.key', 'in', keys)
    .where(({ and, or }) =>
      or([
        and({ 'images.state': 'look', 'looks.ownerId': ownerId }),
        and({ 'images.state': 'uploaded', 'images.uploaderId': callerId }),
      ]),
    )
    .execute();

/**
 * A small grey WebP in the photo's proportions, white on the person, to be stretched over it. Null
 * if the photo has no person or has not been read. The caller checks access.
 */
export async function personMask(db: Db, imageKey: string): Promise<Buffer | null> {
  const row = await db
    .selectFrom('readings')
    .select('mask')
    .where('imageKey', '=', imageKey)
    .executeTakeFirst();
  return row?.mask ? Buffer.from(row.mask, 'base64') : null;
}

export const notTheSamePairs = (db: Db, ownerId: string) =>
  db
    .selectFrom('differentOutfits')
    .select(['imageKey', 'otherKey'])
    .where('ownerId', '=', ownerId)
    .execute();
