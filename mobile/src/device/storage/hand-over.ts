import type { KeyValueStorage, PhotoFolder } from '#/device/types';
import type { AccountSpace } from './account-space';
import { readAll, writeAll } from './stored-format';

/** Copies a client's lookbook, queue and drafts to another account's places, under its id. */
export async function handOver(from: AccountSpace, to: AccountSpace): Promise<void> {
  const renamed = (text: string) => text.replaceAll(from.userId, to.userId);

  async function copyStore(source: KeyValueStorage, target: KeyValueStorage) {
    const entries = Object.entries(await readAll(source)).map(entry => entry.map(renamed));
    await writeAll(target, Object.fromEntries(entries));
  }

  async function copyFolder(source: PhotoFolder, target: PhotoFolder) {
    for (const name of await source.list()) {
      const uri = await source.uri(name);
      if (uri) await target.keep(renamed(name), uri);
    }
  }

  for (const name of ['outbox', 'thumbnails', 'recent'] as const) {
    await copyFolder(from.photoFolders[name], to.photoFolders[name]);
  }
  await copyFolder(from.draftPhotos, to.draftPhotos);
  await copyStore(from.drafts, to.drafts);
  await copyStore(from.queue, to.queue);
  await copyStore(from.copyOf(from.userId), to.copyOf(to.userId));
}
