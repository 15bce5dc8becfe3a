import { type Visit, visitTo } from '@lookbook/core/stylists/visits';
import { useEffect, useMemo, useState } from 'react';
import { afterPaint } from '#/device/system/after-paint';
import type { LookbookView } from '#/state/lookbook/lookbook';
import { readNote, writeNote } from '#/state/styling/client-notes';

export interface LastVisit {
  seen: Visit;
  /** There was none before, so `seen` is the lookbook as this visit found it. */
  isFirst: boolean;
}

/** The visit before this one, fixed while the workspace is open. This one is recorded as it goes. */
export function useLastVisit({ ownerId, status, looks }: LookbookView): LastVisit | undefined {
  const [stored, setStored] = useState<Visit | null>();
  const [opening, setOpening] = useState<Visit>();

  useEffect(() => {
    void readNote(ownerId, 'visit').then(setStored);
  }, [ownerId]);

  if (stored === null && !opening && status === 'ready') setOpening(visitTo(looks, new Date()));

  useEffect(() => {
    if (stored === undefined) return;
    void afterPaint().then(() => writeNote(ownerId, 'visit', visitTo(looks, new Date())));
  }, [ownerId, stored, looks, status]);

  const seen = stored ?? opening;
  return useMemo(() => seen && { seen, isFirst: !stored }, [seen, stored]);
}
