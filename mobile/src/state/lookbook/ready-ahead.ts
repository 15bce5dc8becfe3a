import type { CalendarDate } from '@lookbook/core/dates';
import { daysEverWorn } from '@lookbook/core/insights/pieces';
import { categoryOf, wardrobeOf } from '@lookbook/core/pieces/wardrobe';
import { afterPaint } from '#/device/system/after-paint';
import { byShelf, offeredPieces } from '#/state/boards/tray';
import { historysFirstLooks } from '#/state/insights/figures';
import { likeliestPicture, type PieceSource } from '#/state/pieces/pieces';
import { sessionIfAny } from '#/state/session/session';
import { SCREENFUL } from '#/sync/prefetch-thumbnails';
import type { LookView, PhotoRef } from './lookbook';
import { readyThumbnails } from './ready-thumbnails';

/** Enough for the first screenful under any usual filter, and for the first few flicks. */
const GRID_TILES = 108;
const PIECES_AT_A_TIME = 200;

const counted = new WeakSet<PieceSource['looks']>();

/** Both are remembered, and in one go they would stall a large lookbook's taps. */
async function countAndCategorise({ looks, pieces }: PieceSource, signal: AbortSignal) {
  const wardrobe = wardrobeOf(looks, pieces);
  for (let at = 0; at < wardrobe.length && !signal.aborted; at += PIECES_AT_A_TIME) {
    await afterPaint();
    for (const piece of wardrobe.slice(at, at + PIECES_AT_A_TIME)) {
      daysEverWorn(piece.looks);
      categoryOf(piece.name, pieces);
    }
  }
}

/** Readies what the next tap may uncover: more of the grid, the history, or the pieces. */
export async function readyAhead(
  lookbook: PieceSource,
  grid: readonly LookView[],
  today: CalendarDate,
  signal: AbortSignal,
) {
  const photos = sessionIfAny()?.replica.photos;
  if (!photos || signal.aborted) return;
  const ready = (shown: readonly { photo: PhotoRef }[]) => readyThumbnails(photos, shown);
  await ready([...historysFirstLooks(lookbook.looks, today), ...grid.slice(0, GRID_TILES)]);

  if (signal.aborted || counted.has(lookbook.looks)) return;
  await countAndCategorise(lookbook, signal);
  if (signal.aborted) return;
  counted.add(lookbook.looks);
  const offered = offeredPieces(lookbook, today);
  const first = [offered, byShelf(offered)].flatMap(pieces => pieces.slice(0, SCREENFUL));
  await ready(first.flatMap(piece => likeliestPicture(lookbook, piece) ?? []));
}
