import { forecastQuery, forecastSchema } from '@lookbook/core/api/forecast';
import type { Context } from '../context';
import type { Api } from '../http/routes';
import { notFound } from '../refusal';
import { importedForecasts, type ForecastSource } from './sources';

export interface ForecastOptions {
  /** Takes the place of the imported forecasts. */
  forecasts?: ForecastSource;
}

export function forecastRoutes(api: Api, context: Context, options: ForecastOptions = {}): void {
  const findForecast = options.forecasts ?? importedForecasts(context.db);
  api.get(
    '/forecast',
    {
      schema: {
        summary: 'The forecast for a date and place, in °C',
        querystring: forecastQuery,
        response: { 200: forecastSchema },
      },
    },
    async ({ query }) => (await findForecast(query)) ?? Promise.reject(notFound('forecast')),
  );
}
