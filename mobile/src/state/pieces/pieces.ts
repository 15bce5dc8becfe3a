import type { Crop } from '@lookbook/core/crop';
import type { PieceCategory } from '@lookbook/core/garments/categories';
import { type OwnedPiece, withWears, type WornPiece } from '@lookbook/core/insights/pieces';
import { looksShowing, partFor, regionFor } from '@lookbook/core/pieces/picture';
import { categoryOf, wardrobeOf } from '@lookbook/core/pieces/wardrobe';
import { useMemo } from 'react';
import {
  type LookbookView,
  type LookView,
  type PhotoRef,
  useLookbook,
} from '#/state/lookbook/lookbook';
import { imageKeysOf } from '#/state/lookbook/photos';
import { photoAt } from '#/sync/records/look';
import { type KnownRegions, useRegions } from './regions';

export interface Picture {
  photo: PhotoRef;
  /** Without one it is the whole photo. */
  crop?: Crop;
  /** Absent for a photo of its own. */
  photoId?: string;
  /** Chosen by its owner, found on the body in a photo, or neither. */
  source: 'chosen' | 'body' | 'look';
}

/** Its wears are of all time. */
export interface PieceView extends WornPiece<LookView> {
  category: PieceCategory | null;
  /** Absent for a piece that is in no Look and was never photographed. */
  picture?: Picture;
}

type Source = Pick<LookbookView, 'ownerId' | 'looks' | 'pieces'>;
type Owned = OwnedPiece<LookView>;

/** A photo may have no feet in it, so a few are tried. */
const PHOTOS_TRIED = 3;

function chosenPicture({ ownerId, looks, pieces }: Source, piece: Owned): Picture | undefined {
  const { imageKey, photoId, crop } = pieces.get(piece.key) ?? {};
  if (imageKey) return { photo: photoAt(ownerId, imageKey), crop, source: 'chosen' };
  if (!photoId) return undefined;
  for (const among of [piece.looks, looks]) {
    for (const look of among) {
      const found = look.photos.find(({ id }) => id === photoId);
      if (found) return { photo: found.photo, photoId, crop, source: 'chosen' };
    }
  }
  return undefined;
}

/** All that can be worked out before the body's place in the photos is known. */
function planPicture(source: Source, piece: Owned) {
  const category = categoryOf(piece.name, source.pieces);
  const chosen = chosenPicture(source, piece);
  const looks = chosen ? [] : looksShowing(piece, source.pieces, PHOTOS_TRIED);
  const covers = looks.map(({ photo, photos }) => ({ photo, photoId: photos[0]?.id }));
  const imageKeys = partFor(category) ? imageKeysOf(covers) : [];
  return { category, chosen, covers, imageKeys };
}

function pictureBy(plan: ReturnType<typeof planPicture>, known: KnownRegions): Picture | undefined {
  for (const cover of plan.covers) {
    const regions = 'imageKey' in cover.photo && known[cover.photo.imageKey];
    const crop = regions && regionFor(plan.category, regions);
    if (crop) return { ...cover, crop, source: 'body' };
  }
  return plan.chosen ?? (plan.covers[0] && { ...plan.covers[0], source: 'look' });
}

/** The chosen picture, or else the part of a worn photo where it sits, or else that whole photo. */
export function usePiecePicture(piece: Owned, givenOwnerId?: string): Picture | undefined {
  const lookbook = useLookbook(givenOwnerId);
  const plan = useMemo(() => planPicture(lookbook, piece), [lookbook, piece]);
  return pictureBy(plan, useRegions(lookbook.ownerId, plan.imageKeys));
}

/** Every piece of a lookbook with its picture. A list of `PiecePicture`s needs only `wardrobeOf`. */
export function usePieces(givenOwnerId?: string): readonly PieceView[] {
  const { ownerId, looks, pieces } = useLookbook(givenOwnerId);
  const planned = useMemo(
    () =>
      wardrobeOf(looks, pieces).map(piece => ({
        piece: withWears(piece),
        plan: planPicture({ ownerId, looks, pieces }, piece),
      })),
    [ownerId, looks, pieces],
  );
  const imageKeys = useMemo(() => planned.flatMap(({ plan }) => plan.imageKeys), [planned]);
  const known = useRegions(ownerId, imageKeys);
  return useMemo(
    () =>
      planned.map(({ piece, plan }) => ({
        ...piece,
        category: plan.category,
        picture: pictureBy(plan, known),
      })),
    [planned, known],
  );
}
