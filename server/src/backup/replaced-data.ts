// What a restore replaces is first saved as a backup, which undoes the restore.
import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@lookbook/core/dates';
import type { Context } from '../context';
import { renameDurably } from '../durable-file';
import type { Storage } from '../storage';
import { timeInFileName } from './back-up';
import { sweepDraftsBeside, withDraft } from './drafts';
import { writeBackup } from './write';

/** A deleted account is promised gone within 30 days. */
export const DAYS_REPLACED_DATA_KEPT = 29;
const SAVED_NAME = /^before-restore-\d+T\d+Z\.backup$/;

export async function saveReplacedData(storage: Storage, saveTo?: string, signal?: AbortSignal) {
  const now = new Date();
  const name = `before-restore-${timeInFileName(now.toISOString())}.backup`;
  const path = saveTo ?? join(storage.dataDir, name);
  if (existsSync(path)) throw new Error(`${path} exists already. Give --save-to a new name.`);
  await sweepDraftsBeside(path);
  return withDraft(storage.dataDir, path, async draft => {
    const contents = await writeBackup(storage, draft, now, signal);
    await renameDurably(draft, path);
    return { path, contents };
  });
}

export async function forgetReplacedData({ dataDir, now }: Context): Promise<void> {
  for (const name of (await readdir(dataDir)).filter(each => SAVED_NAME.test(each))) {
    const path = join(dataDir, name);
    const file = await stat(path).catch(() => null);
    if (file && now().getTime() - file.mtimeMs > DAYS_REPLACED_DATA_KEPT * DAY_MS) {
      await rm(path, { force: true });
    }
  }
}
