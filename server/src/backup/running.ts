import { randomUUID } from 'node:crypto';
import { msAfter } from '@lookbook/core/dates';
import type { Context } from '../context';

/** A backup that has not renewed its claim for this long counts as killed. */
const CLAIM_MS = 2 * 60_000;
const RENEW_EVERY_MS = 20_000;

type Records = Pick<Context, 'db' | 'now'>;

/** Keeps the files of deleted images in place meanwhile: a snapshot may still refer to them. */
export async function asRunningBackup<Result>({ db, now }: Records, work: () => Promise<Result>) {
  const id = randomUUID();
  // Where nothing can be written, nothing is being deleted either, and the backup must go on.
  const attempt = (query: { execute(): Promise<unknown> }) => query.execute().catch(() => {});
  function claim() {
    const expiresAt = msAfter(now(), CLAIM_MS);
    const insert = db.insertInto('runningBackups').values({ id, expiresAt });
    return attempt(insert.onConflict(clash => clash.column('id').doUpdateSet({ expiresAt })));
  }

  await claim();
  const renewal = setInterval(claim, RENEW_EVERY_MS).unref();
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await attempt(db.deleteFrom('runningBackups').where('id', '=', id));
  }
}

export async function isBackupRunning({ db, now }: Records): Promise<boolean> {
  const running = db.selectFrom('runningBackups').where('expiresAt', '>', now().toISOString());
  return (await running.select('id').executeTakeFirst()) !== undefined;
}
