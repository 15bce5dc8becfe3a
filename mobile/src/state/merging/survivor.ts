import type { LookbookView, LookView } from '#/sync/lookbook-view';

export const hasPhoto = (look: LookView, photoId: string | undefined): boolean =>
  look.photos.some(photo => photo.id === photoId);

/**
 * That Look, or the one that it was merged into, which is known by holding one of its photos.
 * A Look's first photo has the Look's id, so that serves where no other is known.
 */
export const survivorOf = (
  { lookById, looks }: LookbookView,
  lookId: string,
  photoId = lookId,
): LookView | undefined => lookById.get(lookId) ?? looks.find(look => hasPhoto(look, photoId));
