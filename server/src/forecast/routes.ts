import {
  availabilityQuery,
  availabilitySchema,
  forecastQuery,
  forecastSchema,
} from '@lookbook/core/api/forecast';
import type { Routes } from '../http/routes';
import { notFound } from '../refusal';
import { hasImported, importedForecasts } from './sources';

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
  api.get(
    '/forecast/availability',
    {
      schema: {
        summary: 'Whether there is a forecast for any place on a date',
        querystring: availabilityQuery,
        response: { 200: availabilitySchema },
      },
    },
    async ({ query }) => ({
      available: !!options.forecasts || (await hasImported(context.db, query.date)),
    }),
  );
};
