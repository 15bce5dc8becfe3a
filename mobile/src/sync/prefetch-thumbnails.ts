import type { PhotoStore } from './engine/photo-store';
import type { SavedCopy } from './engine/saved-copy';
import { type LookView, storedPhotosOf } from './lookbook-view';
import { PHOTOS } from './records/photo';
import { PIECES } from './records/piece';

/** Each copy's `imagesGained` when its last prefetch began, unless that one fell short. */
const fetchedAt = new WeakMap<SavedCopy, number>();

/** Brings every thumbnail to the device, the grid's first. A pull with no new image costs nothing. */
export async function prefetchThumbnails(
  photos: PhotoStore,
  saved: SavedCopy,
  looks: readonly LookView[],
): Promise<void> {
  const { ownerId, imagesGained } = saved;
  if (fetchedAt.get(saved) === imagesGained) return;
  fetchedAt.set(saved, imagesGained);
  const others = [...saved.all(PIECES), ...saved.all(PHOTOS)].flatMap(({ imageKey }) =>
    imageKey ? { ownerId, imageKey } : [],
  );
  let isWhole = false;
  try {
    isWhole = await photos.prefetch(ownerId, [...storedPhotosOf(looks), ...others]);
  } finally {
    if (!isWhole) fetchedAt.delete(saved);
  }
}
