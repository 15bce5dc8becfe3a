import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function syncFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Writes a private file by way of a draft, so that it is there whole or not at all. */
export async function writeDurably(
  path: string,
  draft: string,
  content: Buffer | AsyncIterable<Buffer>,
): Promise<void> {
  try {
    await writeFile(draft, content, { mode: 0o600, flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await syncFolder(dirname(path));
}
