import type { CalendarDate } from '@lookbook/core/dates';
import * as z from 'zod';
import { deviceChoice } from '#/state/session/device-choice';
import { attempt } from '#/state/session/toasts';

const MOST_KEPT = 100;

const blankDays = deviceChoice('blankDays', z.array(z.string()), []);

/** The days of which the user has said that there is nothing to log. */
export const useBlankDays = blankDays.useValue;

export const leaveBlank = (day: CalendarDate) =>
  attempt(blankDays.change(days => [day, ...days].slice(0, MOST_KEPT)));
