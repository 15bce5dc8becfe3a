import type { Kysely } from 'kysely';
import { required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('forecasts')
    .addColumn('date', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('tempMax', 'double precision', required)
    .addColumn('tempMin', 'double precision', required)
    .addColumn('conditions', 'text', required)
    .addColumn('fetchedAt', 'text', required)
    .addPrimaryKeyConstraint('forecasts_one_a_day_and_place', ['date', 'lat', 'lon'])
    .execute();
}
