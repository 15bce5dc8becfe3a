import type { PlaceForecast } from '@lookbook/core/api/forecast';

export interface ForecastTables {
  forecasts: PlaceForecast & { fetchedAt: string };
}
