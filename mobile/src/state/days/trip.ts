import { addDays, type CalendarDate } from '@lookbook/core/dates';
import type { Plan } from '@lookbook/core/records/plan';
import * as z from 'zod';
import { deviceChoice } from '#/state/session/device-choice';
import { attempt } from '#/state/session/toasts';

const USUAL_DAYS = 7;

const tripSchema = z.object({ from: z.string(), to: z.string(), packed: z.array(z.string()) });

type Trip = z.infer<typeof tripSchema>;

const stored = deviceChoice('trip', tripSchema, { from: '', to: '', packed: [] });

/** The days being packed for, and the ticks. Once they are over, the week from the next plan. */
export function useTrip(plans: readonly Plan[], today: CalendarDate) {
  const from = plans.find(plan => plan.date >= today)?.date ?? today;
  const current = (trip: Trip): Trip =>
    trip.to >= today ? trip : { from, to: addDays(from, USUAL_DAYS - 1), packed: [] };
  const saved = stored.useValue();
  return {
    trip: saved && current(saved),
    change: (next: (trip: Trip) => Partial<Trip>) =>
      void attempt(stored.change(trip => ({ ...current(trip), ...next(current(trip)) }))),
  };
}
