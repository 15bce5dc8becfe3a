import { cutAround } from '@lookbook/core/boards/pieces';
import { WHOLE_PHOTO } from '@lookbook/core/crop';
import { currentName } from '@lookbook/core/looks/renames';
import { partFor } from '@lookbook/core/pieces/picture';
import { type PieceRecords, wardrobePiece } from '@lookbook/core/pieces/wardrobe';
import { remembered } from '@lookbook/core/remembered';
import { foldName } from '@lookbook/core/text';
import { useMemo } from 'react';
import { type LookbookView, useLookbook } from '#/state/lookbook/lookbook';
import { type PieceView, usePictured } from '#/state/pieces/pieces';
import type { BoardItem, Cut } from './board-draft';
import { useRememberedCuts } from './remembered-cuts';

/** An item of a board, with the part of a photo that shows it today. */
export interface Garment extends Cut {
  item: BoardItem;
  piece?: PieceView;
  keepBackground: boolean;
  /** Its picture is a whole outfit, in which nobody has said where it is. */
  needsCrop: boolean;
}

/** Undefined while its photo has not reached the server, which draws the board. */
function cutOf({ picture, category }: PieceView): Cut | undefined {
  if (!picture || !('imageKey' in picture.photo)) return undefined;
  const { crop = WHOLE_PHOTO, source } = picture;
  const { imageKey } = picture.photo;
  return { imageKey, category, crop: source === 'body' ? cutAround(crop, category) : crop };
}

const hasImage = ({ looks, pieces }: Pick<LookbookView, 'looks' | 'pieces'>, imageKey: string) =>
  [...pieces.values()].some(piece => piece.imageKey === imageKey) ||
  looks.some(look =>
    look.photos.some(({ photo }) => 'imageKey' in photo && photo.imageKey === imageKey),
  );

const keyOf = ({ piece }: BoardItem, records: PieceRecords) =>
  piece && foldName(currentName(piece, each => records.get(each)));

/** Those of a board's items whose piece or photo still exists. */
export function useGarments(ownerId: string, items: readonly BoardItem[]) {
  const { looks, pieces: records } = useLookbook(ownerId);
  const named = useMemo(
    () => items.flatMap(item => wardrobePiece(looks, records, keyOf(item, records) ?? '') ?? []),
    [items, looks, records],
  );
  const pieces = usePictured(named, ownerId);
  const earlierCuts = useRememberedCuts(ownerId);
  const exists = useMemo(
    () => remembered(imageKey => hasImage({ looks, pieces: records }, imageKey)),
    [looks, records],
  );
  return useMemo(
    () =>
      items.flatMap((item): Garment | [] => {
        const key = keyOf(item, records);
        const piece = pieces.find(each => each.key === key);
        const earlier =
          piece && piece.picture?.source !== 'chosen' ? earlierCuts?.[piece.key] : undefined;
        const marked = [item.cut, earlier].find(one => one && exists(one.imageKey));
        const cut = marked ?? (piece && cutOf(piece));
        if (!cut) return [];
        // The body's outline seldom follows a bag, and would cut through it.
        const isCarried = !!cut.category && !partFor(cut.category);
        const { keepBackground = isCarried } = item;
        const needsCrop = !marked && piece?.picture?.source === 'look';
        return { ...cut, item, piece, keepBackground, needsCrop };
      }),
    [items, pieces, records, earlierCuts, exists],
  );
}
