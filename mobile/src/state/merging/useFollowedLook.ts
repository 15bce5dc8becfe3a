import { useState } from 'react';
import type { LookbookView, LookView } from '#/state/lookbook/lookbook';
import { survivorOf } from './survivor';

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
