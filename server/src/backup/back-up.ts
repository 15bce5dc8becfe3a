// Which file a backup may take. It never replaces a better one.
import { access, constants, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { renameDurably } from '../durable-file';
import type { Storage } from '../storage';
import { type Contents, inspectBackup } from './contents';
import { sweepDraftsBeside, withDraft } from './drafts';
import { originOf, readHeader } from './format';
import { asRunningBackup } from './running';
import { writeBackup } from './write';

export interface BackupOptions {
  now?: () => Date;
  signal?: AbortSignal;
}

export interface BackupReport {
  /** Not the one that was asked for, if images are missing. */
  path: string;
  contents: Contents;
  /** Where the previous file went, if it holds changes that a restore has since undone. */
  setAside?: string;
}

export const timeInFileName = (time: string): string => time.replace(/[-:.]/g, '');

/** The backup of this installation that is at `path`, if any. Anything else there is refused. */
async function ownBackupAt({ database }: Storage, path: string) {
  const file = await stat(path).catch(() => null);
  if (!file || (file.isFile() && file.size === 0)) return null;
  const header = file.isFile() && (await readHeader(path));
  if (!header) throw new Error(`${path} exists and is not a Lookbook backup. Name another file.`);

  const origin = header.origin ?? originOf((await inspectBackup(path)).contents.installation);
  const here = await database.db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (origin.installation !== originOf(here).installation) {
    throw new Error(
      `${path} is the backup of another installation. Check --data, or name another file.`,
    );
  }
  const undone = origin.epoch !== here.epoch && header.createdAt > (here.restoredFrom ?? '');
  return { createdAt: header.createdAt, undone };
}

/** The first name that is free, or whose backup holds none of the images that this one lacks. */
async function nameForPartial(storage: Storage, path: string, { missingKeys }: Contents) {
  async function isReplaceable(name: string) {
    const previous = await ownBackupAt(storage, name);
    if (!previous) return true;
    const { contents } = await inspectBackup(name);
    return !previous.undone && !missingKeys.some(key => contents.holdsImage(key));
  }
  for (let count = 1; ; count += 1) {
    const name = count === 1 ? `${path}.partial` : `${path}.partial-${count}`;
    if (await isReplaceable(name).catch(() => false)) return name;
  }
}

/** Servers carry on meanwhile, and the data itself need not be writable. */
export async function backUp(
  storage: Storage,
  path: string,
  { now = () => new Date(), signal }: BackupOptions = {},
): Promise<BackupReport> {
  await access(dirname(path), constants.W_OK);
  await sweepDraftsBeside(path);
  const previous = await ownBackupAt(storage, path);

  return withDraft(storage.dataDir, path, async draft => {
    const contents = await asRunningBackup({ db: storage.database.db, now }, () =>
      writeBackup(storage, draft, now(), signal),
    );
    const report: BackupReport = { path, contents };
    if (contents.missingKeys.length > 0) {
      report.path = await nameForPartial(storage, path, contents);
    } else if (previous?.undone) {
      report.setAside = `${path}.${timeInFileName(previous.createdAt)}`;
      await renameDurably(path, report.setAside);
    }
    await renameDurably(draft, report.path);
    return report;
  });
}
