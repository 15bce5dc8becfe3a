import type { CalendarDate } from '../dates';
import type { LookContent } from '../records/look';
import { compareText } from '../text';

/** Resting is archiving with a day on which the Look comes back. The two always change together. */
export type Shelving = Pick<LookContent, 'archived' | 'restsUntil'>;

export const IN_USE: Shelving = { archived: false, restsUntil: null };

/** The Look as it stands on that day. Nothing is written when a rest ends, so read through this. */
export const asOn = <L extends Shelving>(look: L, day: CalendarDate): L =>
  look.restsUntil && look.restsUntil <= day ? { ...look, ...IN_USE } : look;

/** A day archives the Look. Archiving or restoring without a day clears the one that it had. */
export function shelvingAfter(look: Shelving, edit: Partial<Shelving>): Shelving {
  if (edit.archived === false) return IN_USE;
  if (edit.archived || edit.restsUntil) {
    return { archived: true, restsUntil: edit.restsUntil ?? null };
  }
  return { archived: look.archived, restsUntil: edit.restsUntil === null ? null : look.restsUntil };
}

/** Merged Looks are in use as soon as any of them would have been. */
export function sharedShelving(looks: readonly Shelving[]): Shelving {
  if (!looks.every(look => look.archived)) return IN_USE;
  const [first = null] = looks.flatMap(look => look.restsUntil ?? []).sort(compareText);
  return { archived: true, restsUntil: first };
}
