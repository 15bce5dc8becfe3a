import { loadPictures } from '#/device/photos/load-pictures';
import type { PhotoStore } from '#/sync/engine/photo-store';
import { type PhotoRef, storedPhotosOf } from '#/sync/lookbook-view';
import { SCREENFUL } from '#/sync/prefetch-thumbnails';

/** Lets these tiles be drawn once, with their photos. A screenful at a time, to stall nothing. */
export async function readyThumbnails(photos: PhotoStore, shown: readonly { photo: PhotoRef }[]) {
  for (let at = 0; at < shown.length; at += SCREENFUL) {
    await loadPictures(
      await photos.findThumbnails(storedPhotosOf(shown.slice(at, at + SCREENFUL))),
    );
  }
}
