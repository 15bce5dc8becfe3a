import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function syncFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export const writePrivately = (path: string, content: Buffer | AsyncIterable<Buffer>) =>
  writeFile(path, content, { mode: 0o600, flush: true });

export async function renameDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  await syncFolder(dirname(to));
}

/** Writes a private file by way of a draft, so that it is there whole or not at all. */
export async function writeDurably(path: string, draft: string, content: Buffer): Promise<void> {
  try {
    await writePrivately(draft, content);
    await renameDurably(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
}
