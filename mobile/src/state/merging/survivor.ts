import { photoNamed } from '@lookbook/core/records/photo';
import { useState } from 'react';
import type { LookbookView, LookView } from '#/sync/lookbook-view';

export const hasPhoto = (look: LookView, photoId: string | undefined): boolean =>
  photoNamed(look.photos, photoId) !== undefined;

/**
 * That Look, or the one that it was merged into, which is known by holding one of its photos.
 * A Look's first photo has the Look's id, so that serves where no other is known.
 */
export const survivorOf = (
  { lookById, looks }: LookbookView,
  lookId: string,
  photoId = lookId,
): LookView | undefined => lookById.get(lookId) ?? looks.find(look => hasPhoto(look, photoId));

/** A screen's Look, which after a merge is the survivor, and after Undo is itself again. */
export function useFollowedLook(lookbook: LookbookView, lookId = ''): LookView | undefined {
  const [seen, setSeen] = useState<{ lookId: string; coverId: string }>();
  const coverId = lookbook.lookById.get(lookId)?.photos[0]?.id;
  if (coverId && (seen?.lookId !== lookId || seen.coverId !== coverId)) {
    setSeen({ lookId, coverId });
  }
  if (!lookId) return undefined;
  return survivorOf(lookbook, lookId, seen?.lookId === lookId ? seen.coverId : undefined);
}
