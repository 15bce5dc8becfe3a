import { randomUUID } from 'node:crypto';
import { daysAfter } from '@lookbook/core/dates';
import type { Context } from '../context';

/** After this a backup counts as killed, so that deleted photos are still erased within a day. */
const LONGEST_BACKUP_DAYS = 0.75;

/** Keeps the files of deleted images in place meanwhile: a snapshot may still refer to them. */
export async function asRunningBackup<Result>({ db, now }: Context, work: () => Promise<Result>) {
  const id = randomUUID();
  const expiresAt = daysAfter(now(), LONGEST_BACKUP_DAYS);
  await db.insertInto('runningBackups').values({ id, expiresAt }).execute();
  try {
    return await work();
  } finally {
    await db.deleteFrom('runningBackups').where('id', '=', id).execute();
  }
}

export async function isBackupRunning({ db, now }: Context): Promise<boolean> {
  const running = db.selectFrom('runningBackups').where('expiresAt', '>', now().toISOString());
  return (await running.select('id').executeTakeFirst()) !== undefined;
}
