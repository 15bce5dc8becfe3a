import type { CalendarDate } from '../dates';
import type { PieceCategory } from '../garments/categories';
import { categoryOf, type PieceRecords } from '../pieces/wardrobe';
import { foldName } from '../text';
import type { WornLook } from '../wears/worn-look';
import { periodStart } from './period';

/** Nobody minds these two days running. */
const NEVER_A_REPEAT: readonly (PieceCategory | null)[] = ['shoes', 'bag', 'accessory'];

/**
 * The garment of this Look that another Look wore last, if that was since this one and in the last
 * 30 days. `looks` come least recently worn first, as a lookbook has them, so only its end is read.
 */
export function wornElsewhere(
  look: WornLook,
  looks: readonly WornLook[],
  records: PieceRecords,
  today: CalendarDate,
): { name: string; wornOn: CalendarDate } | undefined {
  const start = periodStart('30d', today);
  const garments = new Map(
    look.pieces
      .filter(name => !NEVER_A_REPEAT.includes(categoryOf(name, records)))
      .map(name => [foldName(name), name]),
  );
  for (let at = looks.length - 1; at >= 0 && garments.size > 0; at--) {
    const { lastWornAt: wornOn, pieces } = looks[at]!;
    if (!wornOn || wornOn < start || wornOn <= (look.lastWornAt ?? '')) break;
    const name = pieces.map(other => garments.get(foldName(other))).find(Boolean);
    if (name) return { name, wornOn };
  }
  return undefined;
}
