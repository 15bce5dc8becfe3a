import pLimit from 'p-limit';
import type { BlobStore } from '../media/blob-store';
import { blobName } from './store';

const LOOKUPS_AT_ONCE = 16;

/** Those of the images that have no full-size file in the store. */
export async function absentImages(blobs: BlobStore, keys: Iterable<string>): Promise<string[]> {
  const all = [...keys];
  const inTurn = pLimit(LOOKUPS_AT_ONCE);
  const stored = await Promise.all(all.map(key => inTurn(() => blobs.has(blobName(key, 'full')))));
  return all.filter((_key, index) => !stored[index]);
}
