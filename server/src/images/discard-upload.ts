import type { Context } from '../context';
import { notFound } from '../refusal';
import { DISCARDED } from './attachments';
import { eraseImages } from './store';

/** One statement decides, so a photo that a Look takes at this very moment is safe. */
export async function discardUpload(context: Context, uploaderId: string, key: string) {
  const { numUpdatedRows } = await context.db
    .updateTable('images')
    .set(DISCARDED)
    .where('key', '=', key)
    .where('uploaderId', '=', uploaderId)
    .where('state', '=', 'uploaded')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw notFound('upload');
  await eraseImages(context, [key]);
}
