import { forecastQuery, forecastSchema } from '@lookbook/core/api/forecast';
import type { Routes } from '../http/routes';
import { notFound } from '../refusal';
import { importedForecasts } from './sources';

export const forecastRoutes: Routes = (api, context, options) => {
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
};
