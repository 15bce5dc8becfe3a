import { addDays } from '@lookbook/core/dates';
import { useTranslation } from 'react-i18next';
import type { OverlayControl } from '#/components/design-system/useOverlay';
import { DateSheet } from '#/components/looks/DateSheet';
import { planLook } from '#/state/days/plan-actions';
import { restLook } from '#/state/lookbook/look-actions';
import { type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';

interface Props {
  look: LookView;
  overlay: OverlayControl;
}

/** Asks for which day to plan a Look. */
export function PlanSheet({ look, overlay: { props, closeThen } }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { plans } = useLookbook();
  const marked = plans.map(plan => plan.date);
  return (
    <DateSheet
      {...props}
      testID="plan-day"
      title={t('days.plan.title')}
      earliest={today}
      marked={{ days: marked, name: date => t('days.plan.dayTaken', { date }) }}
      shortcuts={[{ id: 'tomorrow', label: t('when.tomorrow'), date: addDays(today, 1) }]}
      onPick={day => closeThen(() => void planLook(look.id, day))}
    />
  );
}

/** Asks until when to rest a Look. */
export function RestSheet({ look, overlay: { props, closeThen } }: Props) {
  const { t } = useTranslation();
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
