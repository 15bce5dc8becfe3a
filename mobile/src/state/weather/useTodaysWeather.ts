import type { Forecast } from '@lookbook/core/api/forecast';
import { useEffect, useState } from 'react';
import { isNotFound } from '#/api/errors';
import { fetchForecast } from '#/api/forecast';
import { useIsOffline } from '#/state/lookbook/sync-status';
import { useToday } from '#/state/session/today';
import type { LocationState } from './location';
import { useLocationWatch } from './useLocationWatch';

type Answer = { status: 'ready'; forecast: Forecast } | { status: 'noForecast' | 'offline' };

export type TodaysWeather = Answer | { status: Exclude<LocationState['status'], 'found'> };

/** Asks again with each new fix of the position, at midnight, and when the server is back. */
export function useTodaysWeather(): TodaysWeather {
  const location = useLocationWatch();
  const date = useToday();
  const offline = useIsOffline();
  const [answer, setAnswer] = useState<Answer & { date: string }>();

  useEffect(() => {
    if (location.status !== 'found' || offline) return;
    let wanted = true;
    void fetchForecast({ ...location.position, date })
      .then(
        (forecast): Answer => ({ status: 'ready', forecast }),
        (error: unknown): Answer => ({ status: isNotFound(error) ? 'noForecast' : 'offline' }),
      )
      .then(arrived => wanted && setAnswer({ ...arrived, date }));
    return () => {
      wanted = false;
    };
  }, [location, date, offline]);

  if (offline) return { status: 'offline' };
  if (location.status !== 'found') return location;
  return answer?.date === date ? answer : { status: 'checking' };
}
