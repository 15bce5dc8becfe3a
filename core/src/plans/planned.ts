import { addDays, type CalendarDate } from '../dates';
import type { Plan } from '../records/plan';
import { foldName } from '../text';
import { isWornOn, type WornLook } from '../wears/worn-look';

/** After this long nobody remembers, so a plan is no longer asked about. */
const DAYS_ASKED_ABOUT = 7;

export interface Planned<L> {
  plan: Plan;
  look: L;
}

export interface Planner<L> {
  /** Earliest day first. */
  plans: readonly Plan[];
  lookById: ReadonlyMap<string, L>;
}

/** The plans from one day to another, both included. */
export const plannedBetween = <L>(
  { plans, lookById }: Planner<L>,
  from: CalendarDate,
  to: CalendarDate,
): Planned<L>[] =>
  plans.flatMap(plan => {
    const look = plan.date >= from && plan.date <= to && lookById.get(plan.lookId);
    return look ? [{ plan, look }] : [];
  });

/** Logging the Look for its day is what confirms a plan. */
export const isOpen = ({ plan, look }: Planned<WornLook>): boolean => !isWornOn(look, plan.date);

export const openOn = <L extends WornLook>(planner: Planner<L>, day: CalendarDate) =>
  plannedBetween(planner, day, day).filter(isOpen);

/** The latest plan whose day went by without a word on it. */
export const unconfirmedPlan = <L extends WornLook>(planner: Planner<L>, today: CalendarDate) =>
  plannedBetween(planner, addDays(today, -DAYS_ASKED_ABOUT), addDays(today, -1))
    .filter(isOpen)
    .pop();

export interface PackingItem<L> {
  key: string;
  /** Absent where the Look names no pieces, and is packed whole. */
  piece?: string;
  /** The first Look that needs it. */
  look: L;
  days: CalendarDate[];
}

/** Each piece once, in the order in which it is needed. */
export function packingList<L extends WornLook>(planned: readonly Planned<L>[]): PackingItem<L>[] {
  const items = new Map<string, PackingItem<L>>();
  for (const { plan, look } of planned) {
    for (const piece of look.pieces.length > 0 ? look.pieces : [undefined]) {
      const key = piece === undefined ? `look-${look.id}` : `piece-${foldName(piece)}`;
      const item = items.get(key) ?? { key, piece, look, days: [] };
      if (!item.days.includes(plan.date)) item.days.push(plan.date);
      items.set(key, item);
    }
  }
  return [...items.values()];
}
