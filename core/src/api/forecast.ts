import * as z from 'zod';
import { dateField, nameField } from './fields';

const CONDITIONS_LENGTH = 200;

const between = (name: string, lowest: number, highest: number) => {
  const error = `${name} must be a number from ${lowest} to ${highest}.`;
  return z.number({ error }).min(lowest, error).max(highest, error);
};

const latField = between('A latitude', -90, 90);
const lonField = between('A longitude', -180, 180);
// Wider than any day on record, and narrow enough to catch most files in °F or kelvin.
const celsiusField = between('A temperature in °C', -95, 60);

const WINTRY = /\b(snow|sleet|blizzard|flurr|freezing|frost|ice\b|icy\b)/i;

/** A cold day in °F is within the range above, but no such night or snowfall is on record in °C. */
const isPlainlyFahrenheit = ({ tempMax, tempMin, conditions }: Omit<Forecast, 'date'>) =>
  tempMin > 45 || (WINTRY.test(conditions) && (tempMin > 12 || tempMax > 30));

const fromText = (field: z.ZodNumber) =>
  z.preprocess(text => (typeof text === 'string' && text.trim() ? Number(text) : text), field);

const weatherSchema = z.object({
  date: dateField,
  tempMax: celsiusField,
  tempMin: celsiusField,
  conditions: nameField('The conditions', CONDITIONS_LENGTH),
});

export const forecastQuery = z.object({
  lat: fromText(latField),
  lon: fromText(lonField),
  date: dateField,
});

export const forecastSchema = weatherSchema.extend({
  sample: z.literal(true).optional().describe('Set when the values are made up, as in the demo.'),
});

export const availabilityQuery = forecastQuery.pick({ date: true });

export const availabilitySchema = z.object({ available: z.boolean() });

/** One row of the file that the operator imports. */
export const placeForecastSchema = weatherSchema
  .extend({ lat: latField, lon: lonField })
  .refine(({ tempMin, tempMax }) => tempMin <= tempMax, {
    path: ['tempMin'],
    error: 'The minimum cannot be above the maximum.',
  })
  .refine(weather => !isPlainlyFahrenheit(weather), {
    path: ['tempMax'],
    error: 'For such weather this looks like Fahrenheit. Temperatures must be in °C.',
  });

export type ForecastQuery = z.infer<typeof forecastQuery>;
export type ForecastAvailability = z.infer<typeof availabilitySchema>;
export type Forecast = z.infer<typeof forecastSchema>;
export type PlaceForecast = z.infer<typeof placeForecastSchema>;
