import type { ForecastSource } from '../server/src/forecast/sources';

/** The same made-up weather everywhere. The app labels it as a sample. */
export const sampleForecast: ForecastSource = async ({ date }) => ({
  date,
  tempMax: 9,
  tempMin: 3,
  conditions: 'Cloudy',
  sample: true,
});
