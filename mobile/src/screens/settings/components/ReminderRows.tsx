import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { ListRow } from '#/components/design-system/ListRow';
import { Sheet } from '#/components/design-system/Sheet';
import { SwitchRow } from '#/components/design-system/SwitchRow';
import { useOverlay } from '#/components/design-system/useOverlay';
import { canRemind } from '#/device/system/reminders';
import { openSystemSettings } from '#/device/system/system-settings';
import { formatHour } from '#/format/dates';
import { changeReminder, turnReminderOn, useMayRemind, useReminder } from '#/state/days/reminder';
import { attempt } from '#/state/session/toasts';
import { t } from '#/translations';

const HOURS = Array.from({ length: 18 }, (_, index) => 6 + index);

export function ReminderRows() {
  const { isOn = false, hour = 0 } = useReminder() ?? {};
  const isAllowed = useMayRemind(isOn);
  const choosing = useOverlay();
  const row = { testID: 'settings-reminder', title: t('days.reminder.title') };
  if (!canRemind) return <ListRow {...row} value={t('days.reminder.phoneOnly')} />;

  return (
    <>
      <SwitchRow
        {...row}
        subtitle={t('days.reminder.about')}
        value={isOn}
        onChange={on => void attempt(on ? turnReminderOn() : changeReminder({ isOn: false }))}
      />
      {isOn && !isAllowed && (
        <ListRow
          testID="settings-reminder-allow"
          title={t('days.reminder.allow')}
          subtitle={t('days.reminder.blocked')}
          onPress={() => void attempt(openSystemSettings())}
        />
      )}
      {isOn && isAllowed && (
        <ListRow
          testID="settings-reminder-time"
          title={t('days.reminder.time')}
          value={formatHour(hour)}
          onPress={choosing.open}
        />
      )}
      <Sheet {...choosing.props} testID="reminder-time" title={t('days.reminder.time')}>
        <ChipGroup>
          {HOURS.map(each => (
            <Chip
              key={each}
              testID={`reminder-hour-${each}`}
              label={formatHour(each)}
              role="radio"
              selected={each === hour}
              onPress={() => choosing.closeThen(() => void attempt(changeReminder({ hour: each })))}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
