import { loadPictures } from '#/device/photos/load-pictures';
import type { PhotoStore } from '#/sync/engine/photo-store';
import { type LookView, storedPhotosOf } from '#/sync/lookbook-view';

export const SCREENFUL = 12;

/** Lets these Looks' tiles be drawn once, with their photos. A screenful at a time, to stall nothing. */
export async function readyThumbnails(photos: PhotoStore, looks: readonly LookView[]) {
  for (let at = 0; at < looks.length; at += SCREENFUL) {
    await loadPictures(
      await photos.findThumbnails(storedPhotosOf(looks.slice(at, at + SCREENFUL))),
    );
  }
}
