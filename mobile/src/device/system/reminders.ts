import type { CalendarDate } from '@lookbook/core/dates';
import notifications, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { t } from '#/translations';

export interface Reminder {
  day: CalendarDate;
  /** By the phone's clock. */
  hour: number;
  title: string;
  body: string;
}

export const canRemind: boolean = true;

// A tap only opens the app, but the library warns unless something listens.
notifications.onBackgroundEvent(async () => {});

export async function askToRemind(): Promise<void> {
  await notifications.requestPermission({ alert: true, sound: true, badge: false });
}

export async function mayRemind(): Promise<boolean> {
  const { authorizationStatus } = await notifications.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Replaces all that are waiting or on show. One whose time has passed is left out. */
export async function setReminders(reminders: readonly Reminder[]): Promise<void> {
  await notifications.cancelAllNotifications();
  if (reminders.length === 0) return;
  const channelId = 'daily-reminder';
  await notifications.createChannel({ id: channelId, name: t('days.reminder.title') });
  for (const { day, hour, ...words } of reminders) {
    const timestamp = new Date(`${day}T${String(hour).padStart(2, '0')}:00:00`).getTime();
    if (timestamp <= Date.now()) continue;
    await notifications.createTriggerNotification(
      { id: `reminder-${day}`, ...words, android: { channelId, smallIcon: 'hanger' } },
      // An inexact alarm may come a little late, and needs no permission of its own.
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}
