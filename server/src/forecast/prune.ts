import { setImmediate as letOthersIn } from 'node:timers/promises';
import { daysAfter } from '@lookbook/core/dates';
import { sql } from 'kysely';
import type { Context } from '../context';

/** By then the day is over in every time zone. */
const DAYS_KEPT = 2;
const ROWS_AT_A_TIME = 2000;

export async function forgetPastForecasts({ db, now }: Context): Promise<void> {
  const oldestKept = daysAfter(now(), -DAYS_KEPT).slice(0, 10);
  const deletion = sql`
    delete from forecasts where ("date", lat, lon) in (
      select "date", lat, lon from forecasts where "date" < ${oldestKept} limit ${ROWS_AT_A_TIME})`;
  while ((await deletion.execute(db)).numAffectedRows) await letOthersIn();
}
