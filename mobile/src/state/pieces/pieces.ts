import type { Crop } from '@lookbook/core/crop';
import type { PieceCategory } from '@lookbook/core/garments/categories';
import type { OwnedPiece } from '@lookbook/core/insights/pieces';
import { looksShowing, partFor, regionFor } from '@lookbook/core/pieces/picture';
import { categoryOf } from '@lookbook/core/pieces/wardrobe';
import { photoNamed } from '@lookbook/core/records/photo';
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

export interface PieceView extends OwnedPiece<LookView> {
  category: PieceCategory | null;
  /** Absent for a piece that is in no Look and was never photographed. */
  picture?: Picture;
}

export type PieceSource = Pick<LookbookView, 'ownerId' | 'looks' | 'pieces'>;
type Owned = OwnedPiece<LookView>;

/** A photo may have no feet in it, so a few are tried. */
const PHOTOS_TRIED = 3;

function chosenPicture({ ownerId, looks, pieces }: PieceSource, piece: Owned): Picture | undefined {
  const { imageKey, photoId, crop } = pieces.get(piece.key) ?? {};
  if (imageKey) return { photo: photoAt(ownerId, imageKey), crop, source: 'chosen' };
  if (!photoId) return undefined;
  for (const among of [piece.looks, looks]) {
    for (const look of among) {
      const found = photoNamed(look.photos, photoId);
      if (found) return { photo: found.photo, photoId: found.id, crop, source: 'chosen' };
    }
  }
  return undefined;
}

const isStored = (photo: PhotoRef) => 'imageKey' in photo;

/** Whether the server has a photo that shows it. */
export function hasStoredPicture(source: PieceSource, piece: Owned): boolean {
  const chosen = chosenPicture(source, piece);
  return chosen ? isStored(chosen.photo) : piece.looks.some(look => isStored(look.photo));
}

/** All that can be worked out before the body's place in the photos is known. */
function planPicture(source: PieceSource, piece: Owned) {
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
  const cover = plan.covers.find(({ photo }) => isStored(photo)) ?? plan.covers[0];
  return plan.chosen ?? (cover && { ...cover, source: 'look' });
}

/** The photo that shows it, unless another turns out to have the part of the body that this lacks. */
export const likeliestPicture = (source: PieceSource, piece: Owned): Picture | undefined =>
  pictureBy(planPicture(source, piece), {});

/** Each with its chosen picture, or else the part of a worn photo where it sits, or else that photo. */
export function usePictured(owned: readonly Owned[], givenOwnerId?: string): PieceView[] {
  const lookbook = useLookbook(givenOwnerId);
  const planned = useMemo(
    () => owned.map(piece => ({ piece, plan: planPicture(lookbook, piece) })),
    [lookbook, owned],
  );
  const known = useRegions(
    lookbook.ownerId,
    planned.flatMap(({ plan }) => plan.imageKeys),
  );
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

export const usePiecePicture = (piece: Owned, givenOwnerId?: string): Picture | undefined =>
  usePictured(
    useMemo(() => [piece], [piece]),
    givenOwnerId,
  )[0]?.picture;
