import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BlobStore } from './blob-store';

async function syncFolder(path: string) {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function diskBlobStore(root: string): Promise<BlobStore> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const pathOf = (name: string) => join(root, name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const folder = dirname(pathOf(name));
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(root);
      await writeFile(pathOf(name), bytes, { mode: 0o600, flush: true });
      await syncFolder(folder);
    },
    get: name =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: name => rm(pathOf(name), { force: true }),
  };
}
