import type { CalendarDate } from '@lookbook/core/dates';
import { isOpen } from '@lookbook/core/plans/planned';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { PlanSheet, RestSheet } from '#/components/days/LookDaySheets';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useWearNote } from '#/components/looks/wears/WearNoteSheet';
import { formatDay } from '#/format/dates';
import { wearNoteLine } from '#/format/looks';
import { removePlan } from '#/state/days/plan-actions';
import { type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { t } from '#/translations';

/** The owner's plans for a Look, the way to rest it, and what today's wear was for. */
export function LookDays({ look, today }: { look: LookView; today: CalendarDate }) {
  const [planning, resting, note] = [useOverlay(), useOverlay(), useWearNote()];
  const plans = useLookbook().plans.filter(
    plan => plan.lookId === look.id && plan.date >= today && isOpen({ plan, look }),
  );
  const wear = look.wears.find(({ wornOn }) => wornOn === today);
  return (
    <ChipGroup>
      {wear && (
        <Chip
          testID="look-wear-note"
          label={wearNoteLine(wear) || t('days.note.title')}
          icon={Pencil}
          onPress={() => note.edit(wear)}
        />
      )}
      <Chip
        testID="look-plan"
        label={t('days.plan.action')}
        icon={CalendarPlus}
        quiet
        onPress={planning.open}
      />
      {(!look.archived || look.restsUntil) && (
        <Chip
          testID="look-rest"
          label={t(look.restsUntil ? 'days.rest.change' : 'days.rest.action')}
          icon={Moon}
          quiet
          onPress={resting.open}
        />
      )}
      {plans.map(plan => (
        <Chip
          key={plan.date}
          testID={`look-planned-${plan.date}`}
          label={t('days.plan.planned', { date: formatDay(plan.date, today) })}
          name={t('days.plan.remove', { date: formatDay(plan.date, today) })}
          trailingIcon={X}
          onPress={() => void removePlan(plan)}
        />
      ))}
      <PlanSheet look={look} overlay={planning} />
      <RestSheet look={look} overlay={resting} />
      {note.sheet}
    </ChipGroup>
  );
}
