import { addDays } from '@lookbook/core/dates';
import { isLogged } from '@lookbook/core/wears/missed-days';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { watchForeground } from '#/device/system/connectivity';
import { logAs } from '#/device/system/log';
import { askToRemind, mayRemind, type Reminder, setReminders } from '#/device/system/reminders';
import type { LookView } from '#/state/lookbook/lookbook';
import { deviceChoice } from '#/state/session/device-choice';
import { onSignInEnd, signInSignal } from '#/state/session/lifetime';
import { useToday } from '#/state/session/today';
import { t } from '#/translations';

/** A repeating reminder could not skip a day. Someone who stays away this long is left in peace. */
const DAYS_AHEAD = 14;

const setting = deviceChoice('reminder', z.object({ isOn: z.boolean(), hour: z.int() }), {
  isOn: false,
  hour: 20,
});

export const useReminder = setting.useValue;

export const changeReminder = (change: { isOn?: boolean; hour?: number }) =>
  setting.change(now => ({ ...now, ...change }));

/** May show the system's prompt, so call it from a tap. */
export async function turnReminderOn(): Promise<void> {
  const signIn = signInSignal();
  await askToRemind();
  // Even if refused: it then starts by itself once notifications are allowed in the settings.
  if (!signIn.aborted) await changeReminder({ isOn: true });
}

/** Whether the system lets the app notify. It can change whenever the app is away. */
export function useMayRemind(isOn: boolean): boolean {
  const [isAllowed, setAllowed] = useState(true);
  useEffect(() => {
    if (!isOn) return;
    const check = () => void mayRemind().then(setAllowed, logAs('reminder.check'));
    check();
    return watchForeground(check);
  }, [isOn]);
  return isAllowed;
}

const inTurn = pLimit(1);
const schedule = (reminders: Reminder[]) =>
  void inTurn(() => setReminders(reminders)).catch(logAs('reminder.schedule'));

onSignInEnd(() => schedule([]));

/** Keeps the phone's reminders in step with the setting and with whether today is logged. */
export function useScheduledReminders(looks: readonly LookView[]): void {
  const today = useToday();
  const { isOn, hour } = useReminder() ?? {};
  const isAllowed = useMayRemind(!!isOn);
  const isDone = !!isOn && isLogged(looks, today);
  const [signIn] = useState(signInSignal);

  useEffect(() => {
    if (hour === undefined || signIn.aborted) return;
    const days = Array.from({ length: isOn && isAllowed ? DAYS_AHEAD : 0 }, (_, ahead) =>
      addDays(today, ahead),
    );
    const words = { title: t('days.reminder.question'), body: t('days.reminder.body') };
    schedule(days.slice(isDone ? 1 : 0).map(day => ({ day, hour, ...words })));
  }, [isOn, isAllowed, hour, today, isDone, signIn]);
}
