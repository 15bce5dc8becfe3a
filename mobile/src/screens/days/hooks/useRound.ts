import type { CalendarDate } from '@lookbook/core/dates';
import { wornSince } from '@lookbook/core/insights/period';
import { daysToFill, isLogged } from '@lookbook/core/wears/missed-days';
import { isWornOn } from '@lookbook/core/wears/worn-look';
import { useState } from 'react';
import { leaveBlank, useBlankDays } from '#/state/days/blank-days';
import type { LookbookView } from '#/state/lookbook/lookbook';

/** The day to ask about. A day is done once it has gained a Look, so Undo brings it back. */
export function useRound({ looks, plans }: LookbookView, first: CalendarDate, today: CalendarDate) {
  const countOnFirst =
    first > today
      ? plans.filter(plan => plan.date === first).length
      : looks.filter(look => wornSince(look, first) && isWornOn(look, first)).length;
  const [start] = useState(() => ({ days: daysToFill(looks, first, today), countOnFirst }));
  const [isFirstSkipped, setFirstSkipped] = useState(false);
  const blankDays = useBlankDays();

  const open = start.days.filter(day =>
    day === first
      ? !isFirstSkipped && countOnFirst <= start.countOnFirst
      : !blankDays?.includes(day) && !isLogged(looks, day),
  );
  // The last day stays on show while the screen leaves.
  const [day, setDay] = useState(first);
  if (open[0] && open[0] !== day) setDay(open[0]);

  const skip = () => {
    if (day === first) setFirstSkipped(true);
    void leaveBlank(day);
  };
  const isEmpty = day < today && (day !== first || start.countOnFirst === 0);
  return { day, left: open.length, skip: isEmpty ? skip : undefined };
}
