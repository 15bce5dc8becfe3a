import type { Forecast } from '@lookbook/core/api/forecast';
import { useEffect } from 'react';
import { isNotFound, UnreachableError } from '#/api/errors';
import { fetchForecast, hasForecasts } from '#/api/forecast';
import { watchForeground } from '#/device/system/connectivity';
import { useIsOffline } from '#/state/lookbook/sync-status';
import { useOnlineData } from '#/state/session/queries';
import { useToday } from '#/state/session/today';
import { type LocationState, useLocationWatch } from './location';

type Lack = 'noForecast' | 'offline' | 'failed';

type TodaysWeather =
  | { status: 'ready'; forecast: Forecast }
  | { status: Lack | Exclude<LocationState['status'], 'found'> };

const causeOf = (error: unknown) =>
  error instanceof UnreachableError && !error.status ? 'offline' : 'failed';

const lackOf = (error: unknown): Lack => (isNotFound(error) ? 'noForecast' : causeOf(error));

/** Asked again when the server is back, and whenever the app returns. */
function useFreshData<Data>(key: unknown[], fetch: () => Promise<Data>, wanted = true) {
  const enabled = !useIsOffline() && wanted;
  const query = useOnlineData(['other', 'forecast', ...key], fetch, enabled);
  const { refetch } = query;
  useEffect(
    () => (enabled ? watchForeground(() => void refetch()) : undefined),
    [enabled, refetch],
  );
  return query;
}

/** Whether the server has a forecast for anywhere today. It needs no position. */
export function useForecastsOnOffer() {
  const date = useToday();
  const offline = useIsOffline();
  const { data, error } = useFreshData([date], () => hasForecasts(date));
  if (data !== undefined) return data ? 'some' : 'none';
  return offline ? 'offline' : error ? causeOf(error) : 'checking';
}

/** `askAgain` resolves with why there is still no forecast, if there is none. */
export function useTodaysWeather() {
  const location = useLocationWatch();
  const date = useToday();
  const offline = useIsOffline();
  const position = location.status === 'found' ? location.position : undefined;
  const { data, error, refetch } = useFreshData(
    [date, position],
    () => fetchForecast({ ...position!, date }),
    !!position,
  );

  function weather(): TodaysWeather {
    if (offline) return { status: 'offline' };
    if (location.status !== 'found') return location;
    if (error) return { status: lackOf(error) };
    return data ? { status: 'ready', forecast: data } : { status: 'checking' };
  }
  const askAgain = () => refetch().then(answer => answer.error && lackOf(answer.error));
  return { weather: weather(), askAgain };
}
