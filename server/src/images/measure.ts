import type { Context } from '../context';
import { blobName, IMAGE_SIZES } from './store';

const IMAGES_A_RUN = 2000;

/** Version 0.1 did not record an image's size, which the storage limit needs. */
export async function measureImages({ db, blobs }: Context): Promise<void> {
  const unmeasured = await db
    .selectFrom('images')
    .select('key')
    .where('bytes', 'is', null)
    .where('uploaderId', 'is not', null)
    .limit(IMAGES_A_RUN)
    .execute();
  for (const { key } of unmeasured) {
    const files = await Promise.all(IMAGE_SIZES.map(size => blobs.get(blobName(key, size))));
    const bytes = files.reduce((sum, file) => sum + (file?.length ?? 0), 0);
    await db.updateTable('images').set({ bytes }).where('key', '=', key).execute();
  }
}
