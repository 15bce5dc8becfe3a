import { type Crop, type Edge, EDGES, trimEdge } from '../crop';
import type { CalendarDate } from '../dates';
import type { PieceCategory } from '../garments/categories';
import { periodStart, RECENT, wornSince } from '../insights/period';
import type { OwnedPiece } from '../insights/pieces';
import { inSeason } from '../insights/season';
import { compareText } from '../text';
import type { WornLook } from '../wears/worn-look';

/** The pieces that suit the weather and have not been worn in 90 days, the longest unworn first. */
export function unwornInSeason<Piece extends OwnedPiece<WornLook>>(
  pieces: readonly Piece[],
  looks: readonly WornLook[],
  today: CalendarDate,
): Piece[] {
  const [start, suitsSeason] = [periodStart(RECENT, today), inSeason(looks, today)];
  const isWearable = (piece: Piece) =>
    piece.looks.length === 0 || piece.looks.some(look => !look.archived && suitsSeason(look));
  return pieces
    .filter(piece => !wornSince(piece, start) && isWearable(piece))
    .sort((a, b) => compareText(a.lastWornAt ?? '', b.lastWornAt ?? ''));
}

type Trims = Partial<Record<Edge, number>>;

/** In shares of the region. Sleeves reach past the torso, and the legs' region reaches the shoes. */
const SLEEVES = { left: -0.07, right: -0.07 };
const TRIMS: Partial<Record<PieceCategory, Trims>> = {
  top: SLEEVES,
  outerwear: { ...SLEEVES, bottom: -0.1 },
  bottom: { bottom: 0.03 },
  dress: { bottom: 0.08 },
};

/** What to cut out for a garment, given the region of the body that it is worn on. */
export const cutAround = (region: Crop, category: PieceCategory | null): Crop =>
  EDGES.reduce((crop, edge) => {
    const share = category && TRIMS[category]?.[edge];
    const side = edge === 'left' || edge === 'right' ? region.width : region.height;
    return share ? trimEdge(crop, edge, share * side) : crop;
  }, region);
