import { arrange } from '@lookbook/core/boards/arrange';
import { BOARD, onBoard, type Place } from '@lookbook/core/boards/board';
import type { OwnedPiece } from '@lookbook/core/insights/pieces';
import { useCallback, useMemo, useState } from 'react';
import { useDraftId } from '#/components/capture/useDraftScreen';
import { newId } from '#/device/system/ids';
import { type AppParams, useAppNavigation } from '#/navigation/types';
import type { BoardItem } from '#/state/boards/board-draft';
import type { LaidGarment } from '#/state/boards/finish';
import { useFirstBoard } from '#/state/boards/first-board';
import { type Garment, useGarments } from '#/state/boards/garments';
import { useDraft } from '#/state/drafts/useDrafts';
import { showToast } from '#/state/session/toasts';
import { t } from '#/translations';

export type Board = ReturnType<typeof useBoard>;

/** Each photo's width over its height, by image key. */
type Shapes = Readonly<Record<string, number | undefined>>;

const layerOf = ({ item }: Garment) => item.moved?.layer ?? 0;

/** The lowest first. A garment joins once the shape of its photo is known. */
function layOut(garments: readonly Garment[], shapes: Shapes): LaidGarment[] {
  const shaped = garments.flatMap(garment => {
    const shape = shapes[garment.imageKey];
    return shape ? { ...garment, ratio: (shape * garment.crop.width) / garment.crop.height } : [];
  });
  const places = arrange(shaped);
  return shaped
    .map((one, at) => ({ ...one, place: onBoard(one.item.moved ?? places[at]!, one.ratio) }))
    .sort((a, b) => layerOf(a) - layerOf(b));
}

/** The board on the screen, and every way to change it. Each change is kept as a draft. */
export function useBoard(ownerId: string, params: AppParams['Board'] = {}) {
  const navigation = useAppNavigation();
  const id = useDraftId(params.draftId);
  const draft = useDraft('board', { id, ownerId });
  const first = useFirstBoard(ownerId, params);
  // A board that has been finished or discarded stays on the screen while that slides away.
  const [last, setLast] = useState(draft.value);
  if (draft.value && draft.value !== last) setLast(draft.value);
  const value = draft.value ?? last ?? first;

  const garments = useGarments(ownerId, value.items);
  const [shapes, setShapes] = useState<Shapes>({});
  const laid = useMemo(() => layOut(garments, shapes), [garments, shapes]);
  const learnShape = useCallback(
    (imageKey: string, shape: number) =>
      setShapes(known => (known[imageKey] === shape ? known : { ...known, [imageKey]: shape })),
    [],
  );

  const items = garments.map(garment => garment.item);
  const keep = (kept = items) => draft.keep({ ...value, items: kept });
  const change = (itemId: string, changes: Partial<BoardItem>) =>
    keep(items.map(item => (item.id === itemId ? { ...item, ...changes } : item)));
  const remove = (itemId: string) => keep(items.filter(item => item.id !== itemId));
  const holding = (piece: OwnedPiece<unknown>) =>
    garments.find(each => each.piece?.key === piece.key);

  function hasRoom(): boolean {
    if (items.length >= BOARD.items) showToast(t('board.full', { most: BOARD.items }));
    return items.length < BOARD.items;
  }

  return {
    ...{ id, ownerId, tags: value.tags, loaded: draft.loaded },
    ...{ garments, laid, learnShape },
    ...{ keep, change, remove, holding },
    toggle(piece: OwnedPiece<unknown>) {
      const held = holding(piece);
      if (held) remove(held.item.id);
      else if (hasRoom()) keep([...items, { id: newId(), piece: piece.name }]);
    },
    /** What was moved last lies on top. */
    move: (itemId: string, place: Place) =>
      change(itemId, { moved: { ...place, layer: Math.max(...garments.map(layerOf)) + 1 } }),
    tidy: () => keep(items.map(item => ({ ...item, moved: undefined }))),
    /** Opens a garment's crop, or without one the photos on which to mark another. */
    mark(itemId?: string) {
      if (!itemId && !hasRoom()) return;
      keep();
      navigation.navigate('MarkGarment', { ownerId: params.ownerId, draftId: id, itemId });
    },
  };
}
