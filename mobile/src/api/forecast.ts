import type { Forecast, ForecastAvailability, ForecastQuery } from '@lookbook/core/api/forecast';
import type { CalendarDate } from '@lookbook/core/dates';
import { isNotFound } from './errors';
import { api, dataOf } from './http';

export const fetchForecast = (params: ForecastQuery) =>
  api().get<Forecast>('/forecast', { params }).then(dataOf);

export const hasForecasts = (date: CalendarDate): Promise<boolean> =>
  api()
    .get<ForecastAvailability>('/forecast/availability', { params: { date } })
    .then(
      ({ data }) => data.available,
      // An older server cannot say, and may have some.
      (error: unknown) => isNotFound(error) || Promise.reject(error),
    );
