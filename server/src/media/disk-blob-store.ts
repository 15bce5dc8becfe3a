import { mkdir, readFile, stat, unlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncFolder, writeDurably } from '../durable-file';
import type { BlobStore } from './blob-store';

function nullIfAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function diskBlobStore(root: string): BlobStore {
  const pathOf = (name: string) => join(root, name.slice(0, 2), name);
  const draftOf = (name: string) => `${pathOf(name)}.part`;
  return {
    async put(name, bytes) {
      const folder = dirname(pathOf(name));
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) {
        await Promise.all([root, dirname(root)].map(syncFolder));
      }
      await writeDurably(pathOf(name), draftOf(name), bytes);
    },
    get: name => readFile(pathOf(name)).catch(nullIfAbsent),
    has: name => stat(pathOf(name)).catch(nullIfAbsent).then(Boolean),
    async remove(name) {
      for (const path of [draftOf(name), pathOf(name)]) await unlink(path).catch(nullIfAbsent);
    },
  };
}
