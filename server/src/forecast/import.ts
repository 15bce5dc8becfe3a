import { setTimeout as sleep } from 'node:timers/promises';
import { type PlaceForecast, placeForecastSchema } from '@lookbook/core/api/forecast';
import type { Context } from '../context';
import { inBatches } from '../lists';
import { invalid } from '../refusal';

const MOST_ROWS = 200_000;
// SQLite has one writer at a time, and a server that waits for its turn answers nobody.
const ROWS_AT_A_TIME = 1000;
const PAUSE_MS = 25;
const ROW_SHAPE = '{date, lat, lon, tempMax, tempMin, conditions}';

function parseRows(fileText: string): unknown[] {
  let rows: unknown;
  try {
    rows = JSON.parse(fileText.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw invalid(`The file is not valid JSON: ${(error as SyntaxError).message}`);
  }
  if (!Array.isArray(rows)) throw invalid(`The file must hold a JSON array of ${ROW_SHAPE}.`);
  if (rows.length > MOST_ROWS) {
    throw invalid(`A file can hold at most ${MOST_ROWS.toLocaleString('en')} rows. Split it.`);
  }
  return rows;
}

function checkRow(row: unknown, index: number): PlaceForecast {
  const { data, error } = placeForecastSchema.safeParse(row);
  if (data) return data;
  const { path: [field] = [], message } = error.issues[0] ?? {};
  throw invalid(
    field
      ? `Row ${index + 1}, ${String(field)}: ${message}`
      : `Row ${index + 1} must be an object of ${ROW_SHAPE}.`,
  );
}

/**
 * Stores a file's forecasts or, if one row is wrong, none. A forecast replaces any earlier one for
 * its date and place. Resolves with the number stored.
 */
export async function importForecasts({ db, now }: Context, fileText: string): Promise<number> {
  const rows = parseRows(fileText).map(checkRow);
  const forecasts = [
    ...new Map(rows.map(row => [`${row.date} ${row.lat} ${row.lon}`, row])).values(),
  ];
  const fetchedAt = now().toISOString();
  for (const batch of inBatches(forecasts, ROWS_AT_A_TIME)) {
    await db
      .insertInto('forecasts')
      .values(batch.map(forecast => ({ ...forecast, fetchedAt })))
      .onConflict(clash =>
        clash.columns(['date', 'lat', 'lon']).doUpdateSet(({ ref }) => ({
          tempMax: ref('excluded.tempMax'),
          tempMin: ref('excluded.tempMin'),
          conditions: ref('excluded.conditions'),
          fetchedAt,
        })),
      )
      .execute();
    await sleep(PAUSE_MS);
  }
  return forecasts.length;
}
