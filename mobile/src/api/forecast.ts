import type { Forecast, ForecastQuery } from '@lookbook/core/api/forecast';
import { api, dataOf } from './http';

export const fetchForecast = (params: ForecastQuery) =>
  api().get<Forecast>('/forecast', { params }).then(dataOf);
