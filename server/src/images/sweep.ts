import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { daysAfter } from '@lookbook/core/dates';
import type { Context } from '../context';
import { DISCARDED } from './attachments';
import { eraseImages, type ImageStorage } from './store';

const DAYS_TO_ATTACH = 1;
const ABANDONED_AFTER_MS = 3_600_000;

/** Erases uploads that were never attached, and the images of whatever has been deleted. */
export async function sweepImages(context: ImageStorage): Promise<void> {
  await context.db
    .updateTable('images')
    .set(DISCARDED)
    .where('state', '=', 'uploaded')
    .where('createdAt', '<=', daysAfter(context.now(), -DAYS_TO_ATTACH))
    .execute();
  const discarded = await context.db
    .selectFrom('images')
    .select('key')
    .where('state', '=', 'discarded')
    .execute();
  await eraseImages(
    context,
    discarded.map(image => image.key),
  );
}

/** Removes what a crash left half received. File times follow the real clock. */
export async function sweepIncoming({ incomingDir }: Context): Promise<void> {
  for (const name of await readdir(incomingDir)) {
    const path = join(incomingDir, name);
    const file = await stat(path).catch(() => null);
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}
