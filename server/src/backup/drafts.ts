// A backup is written as a draft beside its file. A killed process leaves that behind, photos and
// all, so the draft's name tells whose it is, and a note in the data folder tells the jobs where.
import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';

const DRAFT = /\.lookbook-(\d+)-[\da-f-]{36}\.part$/;
/** What follows the backup's name in a draft of version 0.1. */
const EARLIER_DRAFT = /^\.[\da-f-]{36}\.part$/;
const NOTE_SUFFIX = '.draft-note';
/** The number of a process that is gone can be given to another. */
const SILENT_FOR_MS = 3_600_000;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Resolves with whether the draft is gone. File times follow the real clock. */
async function removeIfAbandoned(draft: string): Promise<boolean> {
  const pid = DRAFT.exec(draft)?.[1];
  const file = await stat(draft).catch(() => null);
  const silent = file !== null && Date.now() - file.mtimeMs > SILENT_FOR_MS;
  if (!silent && pid && isRunning(Number(pid))) return false;
  await rm(draft, { recursive: true, force: true });
  return true;
}

export async function sweepDraftsBeside(path: string): Promise<void> {
  const own = basename(path);
  for (const name of await readdir(dirname(path))) {
    const isEarlier = name.startsWith(own) && EARLIER_DRAFT.test(name.slice(own.length));
    // In a shared folder a draft may be another user's.
    if (isEarlier || DRAFT.test(name))
      await removeIfAbandoned(join(dirname(path), name)).catch(() => {});
  }
}

export async function sweepNotedDrafts({ dataDir }: { dataDir: string }): Promise<void> {
  for (const name of (await readdir(dataDir)).filter(each => each.endsWith(NOTE_SUFFIX))) {
    const note = join(dataDir, name);
    const draft = await readFile(note, 'utf8').catch(() => '');
    if (!DRAFT.test(draft) || (await removeIfAbandoned(draft))) await rm(note, { force: true });
  }
}

/** Lends a free name beside `path`, and removes whatever is still there afterwards. */
export async function withDraft<Result>(
  dataDir: string,
  path: string,
  work: (draft: string) => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  const draft = resolve(`${path}.lookbook-${process.pid}-${id}.part`);
  const note = join(dataDir, id + NOTE_SUFFIX);
  // A data folder that cannot be written is the best of reasons for a backup.
  await writeFile(note, draft, { mode: 0o600 }).catch(() => {});
  try {
    return await work(draft);
  } finally {
    await rm(draft, { recursive: true, force: true });
    await rm(note, { force: true }).catch(() => {});
  }
}
