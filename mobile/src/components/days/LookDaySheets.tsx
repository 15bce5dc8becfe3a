import { addDays } from '@lookbook/core/dates';
import type { Plan } from '@lookbook/core/records/plan';
import type { OverlayControl } from '#/components/design-system/useOverlay';
import { DateSheet } from '#/components/looks/DateSheet';
import { planLook } from '#/state/days/plan-actions';
import { restLook } from '#/state/lookbook/look-actions';
import { type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { t } from '#/translations';

interface Props {
  look: LookView;
  overlay: OverlayControl;
}

/** For a `DateSheet` to mark. */
export const plannedDays = (plans: readonly Plan[]) => ({
  days: plans.map(plan => plan.date),
  name: (date: string) => t('days.plan.dayTaken', { date }),
});

/** Asks for which day to plan a Look. */
export function PlanSheet({ look, overlay: { props, closeThen } }: Props) {
  const today = useToday();
  const { plans } = useLookbook();

  return (
    <DateSheet
      {...props}
      testID="plan-day"
      title={t('days.plan.title')}
      earliest={today}
      marked={plannedDays(plans)}
      shortcuts={[{ id: 'tomorrow', label: t('when.tomorrow'), date: addDays(today, 1) }]}
      onPick={day => closeThen(() => void planLook(look.id, day))}
    />
  );
}

/** Asks until when to rest a Look. */
export function RestSheet({ look, overlay: { props, closeThen } }: Props) {
  const today = useToday();
  return (
    <DateSheet
      {...props}
      testID="rest-day"
      title={t('days.rest.title')}
      subtitle={t('days.rest.about')}
      earliest={addDays(today, 1)}
      value={look.restsUntil ?? undefined}
      shortcuts={[
        { id: 'week', label: t('days.rest.week'), date: addDays(today, 7) },
        { id: 'month', label: t('days.rest.month'), date: addDays(today, 30) },
      ]}
      onPick={day => closeThen(() => void restLook(look, day))}
    />
  );
}
