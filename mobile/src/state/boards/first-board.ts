import { BOARD } from '@lookbook/core/boards/board';
import { cutAround } from '@lookbook/core/boards/pieces';
import { WHOLE_PHOTO } from '@lookbook/core/crop';
import { splitNames } from '@lookbook/core/looks/names';
import { allTags } from '@lookbook/core/looks/tags';
import { regionFor } from '@lookbook/core/pieces/picture';
import { distinctNames } from '@lookbook/core/text';
import { useMemo } from 'react';
import { useLookbook } from '#/state/lookbook/lookbook';
import { type KnownRegions, useRegions } from '#/state/pieces/regions';
import type { BoardDraft, BoardItem } from './board-draft';

interface BoardStart {
  /** The Look to restyle. */
  lookId?: string;
  piece?: string;
  /** Separated by commas. */
  tags?: string;
}

/** A Look that names no pieces is taken apart along the body, so that any part can be swapped. */
function partsOf(imageKey: string, { [imageKey]: regions }: KnownRegions): BoardItem[] {
  const parts = (['top', 'bottom', 'shoes'] as const).flatMap(category => {
    const region = regions && regionFor(category, regions);
    return region
      ? { id: category, cut: { imageKey, category, crop: cutAround(region, category) } }
      : [];
  });
  return parts.length > 0
    ? parts
    : [{ id: 'whole', cut: { imageKey, category: null, crop: WHOLE_PHOTO } }];
}

/** The board until the user changes it, which is when it becomes a draft. */
export function useFirstBoard(ownerId: string, { lookId = '', piece, tags }: BoardStart) {
  const look = useLookbook(ownerId).lookById.get(lookId);
  const unnamed = look?.pieces.length === 0 && 'imageKey' in look.photo && look.photo.imageKey;
  const regions = useRegions(ownerId, unnamed ? [unnamed] : []);
  return useMemo((): BoardDraft => {
    const names = (look?.pieces ?? (piece ? [piece] : [])).slice(0, BOARD.items);
    return {
      items: unnamed
        ? partsOf(unnamed, regions)
        : names.map((name, at) => ({ id: `first-${at}`, piece: name })),
      tags: look ? allTags(look) : distinctNames(splitNames(tags ?? '')),
    };
  }, [look, piece, tags, unnamed, regions]);
}
