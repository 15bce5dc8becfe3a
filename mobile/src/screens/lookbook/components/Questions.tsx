import { addDays, type CalendarDate } from '@lookbook/core/dates';
import { wornSince } from '@lookbook/core/insights/period';
import { type Planned, unconfirmedPlan } from '@lookbook/core/plans/planned';
import { isLogged } from '@lookbook/core/wears/missed-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Icon } from '#/components/design-system/Icon';
import { Thumbnail } from '#/components/looks/Photo';
import { dateOf, formatDay } from '#/format/dates';
import { useAppNavigation } from '#/navigation/types';
import { leaveBlank, useBlankDays } from '#/state/days/blank-days';
import { removePlan } from '#/state/days/plan-actions';
import { isOffered } from '#/state/drafts/look-draft';
import { useDrafts } from '#/state/drafts/useDrafts';
import { logWear } from '#/state/lookbook/look-actions';
import type { LookbookView, LookView } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { sizes } from '#/theme';
import { t } from '#/translations';
import { Prompt } from './Prompt';
import { RepeatsLine } from './RepeatsLine';

const LATELY_DAYS = 14;

/** Someone whose lookbook began today has missed nothing, unless they brought recent days along. */
function missedYesterday(looks: readonly LookView[], today: CalendarDate): boolean {
  if (isLogged(looks, addDays(today, -1)) || looks.every(look => look.archived)) return false;
  const lately = addDays(today, -LATELY_DAYS);
  const oldest = looks.reduce((a, b) => (b.createdAt < a.createdAt ? b : a));
  const wasWornBefore = (look: LookView) =>
    wornSince(look, lately) && look.wears.some(({ wornOn }) => wornOn < today);
  return dateOf(oldest.createdAt) < today || looks.some(wasWornBefore);
}

interface Props {
  lookbook: LookbookView;
  hidden: boolean;
  style: StyleProp<ViewStyle>;
}

/** At most one question at a time, and none while a draft is on offer. */
export function Questions({ lookbook, hidden, style }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const { looks, status } = lookbook;
  const blankDays = useBlankDays();
  const offersDraft = useDrafts().drafts.some(isOffered);
  const isMissed = useMemo(() => missedYesterday(looks, today), [looks, today]);

  const isQuiet = hidden || offersDraft || status !== 'ready' || !blankDays;
  const planned = isQuiet ? undefined : unconfirmedPlan(lookbook, today);
  const asksYesterday = !isQuiet && !planned && isMissed && !blankDays.includes(yesterday);
  return (
    <>
      {planned && <PlanQuestion key={planned.plan.id} {...planned} {...{ today, style }} />}
      {asksYesterday && (
        <Prompt
          testID="yesterday-fill"
          title={t('days.yesterday')}
          leading={<Icon glyph={CalendarPlus} small />}
          onPress={() => navigation.navigate('DayPicker', { date: yesterday })}
          style={style}
        >
          <Button
            testID="yesterday-nothing"
            label={t('days.nothingToLog')}
            variant="text"
            compact
            onPress={() => void leaveBlank(yesterday)}
          />
        </Prompt>
      )}
      <RepeatsLine {...{ lookbook, style }} hidden={isQuiet || !!planned || asksYesterday} />
    </>
  );
}

/** Either answer settles it on every device: one logs the day, the other removes the plan. */
function PlanQuestion(props: Planned<LookView> & Pick<Props, 'style'> & { today: CalendarDate }) {
  const navigation = useAppNavigation();
  const { plan, look, today, style } = props;
  const open = (focus?: 'notes') => navigation.navigate('LookDetail', { lookId: look.id, focus });
  const answer = { variant: 'text', compact: true } as const;
  return (
    <Prompt
      testID="plan-question"
      title={t('days.plan.question')}
      detail={t('days.plan.planned', { date: formatDay(plan.date, today) })}
      leading={<Thumbnail photo={look.photo} width={sizes.tileButton} />}
      onPress={() => open()}
      style={style}
    >
      <Button
        {...answer}
        testID="plan-question-no"
        label={t('days.plan.no')}
        onPress={() => void removePlan(plan)}
      />
      <Button
        {...answer}
        testID="plan-question-yes"
        label={t('days.plan.yes')}
        onPress={() => void logWear(look, plan.date, () => open('notes'))}
      />
    </Prompt>
  );
}
