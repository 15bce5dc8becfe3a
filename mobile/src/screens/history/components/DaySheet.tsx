import type { CalendarDate } from '@lookbook/core/dates';
import { diaryOf } from '@lookbook/core/insights/diary';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Sheet } from '#/components/design-system/Sheet';
import type { useOverlay } from '#/components/design-system/useOverlay';
import type { Scope } from '#/components/insights/scope';
import { type Entry, keyOfEntry, WearRow } from '#/components/looks/wears/WearRow';
import { formatFullDate } from '#/format/dates';
import { removeWear } from '#/state/lookbook/look-actions';

interface Props {
  scope: Scope;
  day: CalendarDate;
  overlay: ReturnType<typeof useOverlay>;
  onAdd: () => void;
}

/** Everything worn on one day. */
export function DaySheet({ scope, day, overlay: { props, closeThen }, onAdd }: Props) {
  const { t } = useTranslation();
  const remove = ({ look }: Entry) => closeThen(() => void removeWear(look.id, day));
  return (
    <Sheet
      {...props}
      testID="day-sheet"
      title={formatFullDate(day)}
      footer={
        scope.isOwn &&
        day <= scope.today && (
          <Button
            testID="day-add"
            label={t('history.calendar.addAnother')}
            variant="outline"
            icon={Plus}
            onPress={onAdd}
          />
        )
      }
    >
      <View>
        {diaryOf(scope.looks)
          .on(day)
          .map(entry => (
            <WearRow
              key={keyOfEntry(entry)}
              {...entry}
              today={scope.today}
              onOpen={look => closeThen(() => scope.openWear(look, day))}
              onRemove={scope.isOwn ? remove : undefined}
            />
          ))}
      </View>
    </Sheet>
  );
}
