import { randomUUID } from 'node:crypto';
import type { ImageSize } from '@lookbook/core/api/images';
import { maySeeImage } from '../access';
import { lockCaller } from '../accounts/lock';
import type { Account } from '../accounts/sessions';
import { isBackupRunning } from '../backup/running';
import { type Context, reading } from '../context';
import { transact } from '../database/transaction';
import { inBatches } from '../lists';
import { notFound } from '../refusal';
import { requireRoomFor } from './quota';

export const IMAGE_FORMATS = {
  full: { suffix: '.jpg', type: 'image/jpeg' },
  thumb: { suffix: '.thumb.webp', type: 'image/webp' },
} as const;
export const IMAGE_SIZES = ['full', 'thumb'] as const;

export type ImageStorage = Pick<Context, 'db' | 'blobs' | 'now'>;

const ERASED_AT_ONCE = 50;

export const blobName = (key: string, size: ImageSize): string => key + IMAGE_FORMATS[size].suffix;

/** The row goes first, so that a crash never leaves a file which no job knows of. */
export async function storeImage(
  context: Context,
  uploaderId: string,
  photo: Record<ImageSize, Buffer>,
): Promise<string> {
  const key = randomUUID();
  await transact(context, async write => {
    await lockCaller(write, uploaderId);
    const bytes = photo.full.length + photo.thumb.length;
    await requireRoomFor(context, write.db, uploaderId, bytes);
    const createdAt = write.now.toISOString();
    await write.db
      .insertInto('images')
      .values({ key, uploaderId, state: 'uploaded', holderId: null, createdAt, bytes })
      .execute();
  });
  await Promise.all(IMAGE_SIZES.map(size => context.blobs.put(blobName(key, size), photo[size])));
  return key;
}

export async function readImage(context: Context, account: Account, key: string, size: ImageSize) {
  const image = await context.db
    .selectFrom('images')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
  const visible = image && (await maySeeImage(reading(context), account, image));
  const bytes = visible && (await context.blobs.get(blobName(key, size)));
  if (!bytes) throw notFound('photo');
  return bytes;
}

/** The rows go last, so that a job finishes what a crash interrupts or a backup holds up. */
export async function eraseImages(context: ImageStorage, keys: readonly string[]): Promise<void> {
  const { db, blobs } = context;
  for (const some of inBatches(keys, ERASED_AT_ONCE)) {
    if (await isBackupRunning(context)) return;
    const names = some.flatMap(key => IMAGE_SIZES.map(size => blobName(key, size)));
    await Promise.all(names.map(name => blobs.remove(name)));
    await db.deleteFrom('images').where('key', 'in', some).execute();
  }
}
