import type { Forecast, ForecastQuery } from '@lookbook/core/api/forecast';
import { distanceKm, KM_PER_DEGREE_OF_LATITUDE } from '@lookbook/core/weather/position';
import type { Db } from '../database/tables';

const REACH_KM = 50;
const REACH_IN_LATITUDE = REACH_KM / KM_PER_DEGREE_OF_LATITUDE;

/** Resolves with nothing when there is no forecast for that place and date. */
export type ForecastSource = (query: ForecastQuery) => Promise<Forecast | undefined>;

/** The nearest of the forecasts that the operator has imported. */
export const importedForecasts =
  (db: Db): ForecastSource =>
  async ({ date, ...position }) => {
    // Longitude is left to `distanceKm`, since a range of it breaks at the date line and the poles.
    const candidates = await db
      .selectFrom('forecasts')
      .select(['lat', 'lon', 'tempMax', 'tempMin', 'conditions'])
      .where('date', '=', date)
      .where('lat', '>=', position.lat - REACH_IN_LATITUDE)
      .where('lat', '<=', position.lat + REACH_IN_LATITUDE)
      .orderBy('lat')
      .orderBy('lon')
      .execute();
    const [nearest] = candidates
      .map(({ lat, lon, ...weather }) => ({ weather, km: distanceKm(position, { lat, lon }) }))
      .filter(({ km }) => km <= REACH_KM)
      .sort((a, b) => a.km - b.km);
    return nearest && { date, ...nearest.weather };
  };

export const hasImported = async (db: Db, date: string): Promise<boolean> =>
  !!(await db
    .selectFrom('forecasts')
    .select('date')
    .where('date', '=', date)
    .limit(1)
    .executeTakeFirst());
