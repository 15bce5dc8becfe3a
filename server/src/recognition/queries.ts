import { setImmediate as letOthersIn } from 'node:timers/promises';
import { LIMITS } from '@lookbook/core/limits';
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import { paged } from '../cursor';
import type { Db, Tables } from '../database/tables';
import { selectImages } from '../images/holders';
import type { ComparedPhoto } from './matching/ranking';
import type { Signature } from './matching/signature';
import { enqueue, PRIORITY } from './queue';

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

/** Each with its reading, if it has one. A photo that is moved meanwhile comes a second time. */
const photosIn = (db: Db, ownerId: string) =>
  paged<ReadingRow & { lookId: string; position: number }>(async last => {
    // SQLite answers without ever letting go of the thread.
    await letOthersIn();
    return db
      .selectFrom('photos')
      .leftJoin('readings', 'readings.imageKey', 'photos.imageKey')
      .select(['photos.imageKey as key', 'lookId', 'position', 'state', 'priority', 'signature'])
      .where('ownerId', '=', ownerId)
      .where('position', '>', last?.position ?? 0)
      .orderBy('position')
      .limit(LIMITS.page)
      .execute();
  });

async function stylistLookIds(db: Db, clientId: string): Promise<Set<string>> {
  const services = db.selectFrom('services').select('id').where('clientId', '=', clientId);
  const looks = db.selectFrom('looks').select('id').where('serviceId', 'in', services);
  return new Set((await looks.execute()).map(look => look.id));
}

/** Every photo of a lookbook that has been read, and how many wait. Those are moved forward. */
export async function readLookbook(context: Context, ownerId: string) {
  const photos = new Map<string, ComparedPhoto>();
  const unread = new Map<string, ReadingRow>();
  const byStylists = await stylistLookIds(context.db, ownerId);
  for await (const row of photosIn(context.db, ownerId)) {
    const { key, lookId } = row;
    const signature = signatureOf(row);
    if (signature) photos.set(key, { key, lookId, byStylist: byStylists.has(lookId), signature });
    else unread.set(key, row);
  }
  return { photos: [...photos.values()], waiting: await hurry(context, [...unread.values()]) };
}

/** Those of the photos that are in the lookbook, or are the caller's uploads and not yet attached. */
export async function findPhotos(db: Db, callerId: string, ownerId: string, keys: string[]) {
  const images = await selectImages(db, keys)
    .leftJoin('readings', 'readings.imageKey', 'images.key')
    .select(['readings.state', 'priority', 'signature', 'regions'])
    .execute();
  return images.filter(image =>
    image.heldAs === 'uploaded' ? image.uploaderId === callerId : image.lookOwnerId === ownerId,
  );
}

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
