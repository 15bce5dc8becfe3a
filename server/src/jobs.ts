import { sweepNotedDrafts } from './backup/drafts';
import { forgetReplacedData } from './backup/replaced-data';
import type { Context } from './context';
import { forgetPastForecasts } from './forecast/prune';
import { sweepImages, sweepIncoming } from './images/sweep';
import { recordDeadlines } from './styling/deadlines';
import { forgetOldWrites } from './sync/lookbook-write';

const INTERVAL_MS = 2 * 60_000;

async function forgetExpired({ db, now }: Context): Promise<void> {
  for (const table of ['invites', 'resetCodes', 'runningBackups'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now().toISOString()).execute();
  }
}

/** Each may run twice, or on two instances at once, with the same result. */
const JOBS = [
  recordDeadlines,
  sweepImages,
  sweepIncoming,
  forgetOldWrites,
  forgetExpired,
  forgetPastForecasts,
  sweepNotedDrafts,
  forgetReplacedData,
];

export async function runJobs(context: Context): Promise<void> {
  const failures: unknown[] = [];
  for (const job of JOBS) await job(context).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'A periodic job failed');
}

/** Runs the jobs now and then periodically. Returns how to stop them. */
export function scheduleJobs(context: Context): () => Promise<void> {
  let running = Promise.resolve();
  const run = () => {
    running = running
      .then(() => runJobs(context))
      .catch((error: unknown) => context.log.error(error));
  };
  run();
  const timer = setInterval(run, INTERVAL_MS).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}
