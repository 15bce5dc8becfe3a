import type { CalendarDate } from '@lookbook/core/dates';
import type { Plan } from '@lookbook/core/records/plan';
import { formatDay } from '#/format/dates';
import { edits } from '#/state/lookbook/lookbook-actions';
import { attempt, showErrorToast, showRemoval, showToast, undoWith } from '#/state/session/toasts';
import { today } from '#/state/session/today';
import { t } from '#/translations';

/** With Undo. Resolves with whether the Look is now planned for that day. */
export async function planLook(lookId: string, day: CalendarDate): Promise<boolean> {
  const date = formatDay(day, today());
  try {
    const made = await edits().addPlan(lookId, day);
    if (made) showToast(t('days.plan.planned', { date }), undoWith(made.undo));
    else showToast(t('days.plan.already', { date }));
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

export async function removePlan({ lookId, date, createdAt }: Plan): Promise<void> {
  if (!(await attempt(edits().removePlan(lookId, date)))) return;
  showRemoval(t('days.plan.removed', { date: formatDay(date, today()) }), () =>
    edits().addPlan(lookId, date, createdAt),
  );
}
