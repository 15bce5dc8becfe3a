import type { CalendarDate } from '@lookbook/core/dates';
import type { Planned } from '@lookbook/core/plans/planned';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Sheet } from '#/components/design-system/Sheet';
import type { OverlayControl } from '#/components/design-system/useOverlay';
import type { Scope } from '#/components/insights/scope';
import { type Entry, keyOfEntry, WearRow } from '#/components/looks/wears/WearRow';
import { formatFullDate } from '#/format/dates';
import { removePlan } from '#/state/days/plan-actions';
import { removeWear } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { t } from '#/translations';
import { PlanRow } from './PlanRow';

interface Props {
  scope: Scope;
  day: CalendarDate;
  overlay: OverlayControl;
  entries: readonly Entry[];
  planned: readonly Planned<LookView>[];
  onAdd: () => void;
  onNote: (wear: Entry['wear']) => void;
}

/** Everything worn on one day, or planned for it. */
export function DaySheet({ scope, day, entries, planned, overlay, onAdd, onNote }: Props) {
  const { props, closeThen } = overlay;
  const past = entries.length > 0 ? 'history.calendar.addAnother' : 'days.plan.log';
  const remove = ({ look }: Entry) => closeThen(() => void removeWear(look.id, day));
  return (
    <Sheet
      {...props}
      testID="day-sheet"
      title={formatFullDate(day)}
      footer={
        scope.isOwn && (
          <Button
            testID="day-add"
            label={t(day > scope.today ? 'days.plan.another' : past)}
            variant="outline"
            icon={Plus}
            onPress={onAdd}
          />
        )
      }
    >
      <View>
        {entries.map(entry => (
          <WearRow
            key={keyOfEntry(entry)}
            {...entry}
            today={scope.today}
            onOpen={look => closeThen(() => scope.openWear(look, day))}
            onNote={scope.isOwn ? wear => closeThen(() => onNote(wear)) : undefined}
            onRemove={scope.isOwn ? remove : undefined}
          />
        ))}
        {planned.map(({ plan, look }) => (
          <PlanRow
            key={plan.id}
            {...{ plan, look }}
            onOpen={() => closeThen(() => scope.openLook(look))}
            onRemove={() => closeThen(() => void removePlan(plan))}
          />
        ))}
      </View>
    </Sheet>
  );
}
