import { type CalendarDate, daysBetween } from '../dates';
import { inSeason } from '../insights/season';
import { median } from '../numbers';
import { compareText } from '../text';
import type { WornLook } from '../wears/worn-look';
import { clientHasAdopted } from './access';

/** How long a stylist's Look may wait, neither worn nor loved, before it counts as ignored. */
export const DAYS_UNTIL_IGNORED = 14;

/** With fewer worn Looks there is no "usually" to speak of. */
const WORN_FOR_A_HABIT = 3;

export type Verdict = 'adopted' | 'fresh' | 'outOfSeason' | 'ignored';

export interface LookOutcome<L> {
  look: L;
  verdict: Verdict;
  addedOn: CalendarDate;
  /** From the day it was added; a wear dated before that counts as the same day. */
  daysToFirstWear: number | null;
}

export interface Outcomes<L> {
  /** Newest Look first, as are the three lists below. */
  all: LookOutcome<L>[];
  worn: LookOutcome<L>[];
  loved: LookOutcome<L>[];
  ignored: LookOutcome<L>[];
  /** The median among the Looks that were worn, rounded up. */
  usualDaysToFirstWear: number | null;
}

function outcomeOf<L extends WornLook>(
  look: L,
  addedOn: CalendarDate,
  today: CalendarDate,
  suitsSeason: boolean,
): LookOutcome<L> {
  const firstWear = look.wears[look.wears.length - 1];
  const verdict = (): Verdict => {
    if (clientHasAdopted(look)) return 'adopted';
    if (look.archived && !look.restsUntil) return 'ignored';
    if (daysBetween(addedOn, today) < DAYS_UNTIL_IGNORED) return 'fresh';
    return suitsSeason ? 'ignored' : 'outOfSeason';
  };
  return {
    look,
    addedOn,
    verdict: verdict(),
    daysToFirstWear: firstWear ? Math.max(0, daysBetween(addedOn, firstWear.wornOn)) : null,
  };
}

/** How the Looks that one stylist made for a client have fared, over all their services. */
export function outcomesFor<L extends WornLook>(
  stylistId: string,
  looks: readonly L[],
  today: CalendarDate,
  dateOf: (time: string) => CalendarDate,
  suitsSeason = inSeason(looks, today),
): Outcomes<L> {
  const outcomes = looks
    .filter(look => look.authorId === stylistId)
    .sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id))
    .map(look => outcomeOf(look, dateOf(look.createdAt), today, suitsSeason(look)));
  const waits = outcomes.flatMap(outcome => outcome.daysToFirstWear ?? []);
  return {
    all: outcomes,
    worn: outcomes.filter(({ look }) => look.wearCount > 0),
    loved: outcomes.filter(({ look }) => look.favourite),
    ignored: outcomes.filter(({ verdict }) => verdict === 'ignored'),
    usualDaysToFirstWear: waits.length < WORN_FOR_A_HABIT ? null : median(waits),
  };
}
