import { finishDeletions } from './accounts/deletion';
import { forgetIdleSessions } from './accounts/sessions';
import { sweepNotedDrafts } from './backup/drafts';
import { forgetReplacedData } from './backup/replaced-data';
import type { Context } from './context';
import { forgetPastForecasts } from './forecast/prune';
import { measureImages } from './images/measure';
import { sweepImages, sweepIncoming } from './images/sweep';
import { revokeLooseGrants } from './platform-sign-in/apple-grants';
import { scheduleReading } from './recognition/job';
import { recordDeadlines } from './styling/deadlines';
import { forgetOldWrites } from './sync/lookbook-write';

const INTERVAL_MS = 2 * 60_000;
const EXPIRING = [
  'invites',
  'resetCodes',
  'runningBackups',
  'deletedSignIns',
  'looseGrants',
] as const;

async function forgetExpired({ db, now }: Context): Promise<void> {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expiresAt', '<=', now().toISOString()).execute();
  }
}

/** Each may run twice, or on two instances at once, with the same result. */
const JOBS = [
  recordDeadlines,
  finishDeletions,
  sweepImages,
  sweepIncoming,
  forgetOldWrites,
  forgetExpired,
  forgetIdleSessions,
  revokeLooseGrants,
  measureImages,
  forgetPastForecasts,
  sweepNotedDrafts,
  forgetReplacedData,
  ({ database }: Context) => database.scrub(),
];

export async function runJobs(context: Context): Promise<void> {
  const failures: unknown[] = [];
  for (const job of JOBS) await job(context).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'A periodic job failed');
}

/** Runs the jobs now and then periodically, and reads photos as they come. Returns how to stop. */
export function scheduleJobs(context: Context): () => Promise<void> {
  let running = Promise.resolve();
  const run = () => {
    running = running
      .then(() => runJobs(context))
      .catch((error: unknown) => context.log.error(error));
  };
  run();
  const timer = setInterval(run, INTERVAL_MS).unref();
  const stopReading = scheduleReading(context);
  return async () => {
    clearInterval(timer);
    await Promise.all([running, stopReading()]);
  };
}
