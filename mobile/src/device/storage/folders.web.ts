import { clear, createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';
import QuickLRU from 'quick-lru';
import type { PhotoFolder } from '#/device/types';
import { heldBlob, holdBlob, releaseBlob } from './blob-urls.web';
import { assertDownloaded, PHOTO_TIMEOUT_MS } from './downloads';

/** Many screenfuls, so that only a photo long out of sight loses its address. */
const MOST_OPEN_URLS = 1000;

const folders = new Map<string, PhotoFolder>();

function release(opened?: Promise<string | null>): void {
  opened?.then(
    url => url && releaseBlob(url),
    () => undefined,
  );
}

function createFolder(folderName: string): PhotoFolder {
  // IndexedDB, unlike the Cache API and the private file system, also works over plain HTTP.
  const store = createStore(`photos.${folderName}`, 'files');
  const urls = new QuickLRU<string, Promise<string | null>>({
    maxSize: MOST_OPEN_URLS,
    onEviction: (_name, url) => release(url),
  });

  function forget(name: string): void {
    release(urls.peek(name));
    urls.delete(name);
  }

  async function openUrl(name: string): Promise<string | null> {
    try {
      const blob = await get<Blob>(name, store);
      return blob ? holdBlob(blob) : null;
    } catch (error) {
      urls.delete(name);
      throw error;
    }
  }

  async function keep(name: string, sourceUri: string): Promise<void> {
    const blob = heldBlob(sourceUri);
    if (!blob) throw new Error('The photo is no longer there.');
    // First, because an address asked for during the write already gets the new photo.
    forget(name);
    await set(name, blob, store);
  }

  return {
    list: () => keys<string>(store),
    has: name => store('readonly', async files => (await promisifyRequest(files.count(name))) > 0),
    keep,
    take: keep,
    async download(name, { url, headers }) {
      const signal = AbortSignal.timeout(PHOTO_TIMEOUT_MS);
      // A second copy in the HTTP cache would outlive sign-out.
      const answer = await fetch(url, { headers, signal, cache: 'no-store' });
      assertDownloaded('image/', answer.status, answer.headers.get('content-type'));
      await set(name, await answer.blob(), store);
      // A name always downloads the same photo, so an address that is on show stays valid.
      if (!(await urls.get(name))) urls.delete(name);
    },
    uri(name) {
      const known = urls.get(name);
      if (known) return known;
      const url = openUrl(name);
      urls.set(name, url);
      return url;
    },
    async uploadForm(name) {
      const blob = await get<Blob>(name, store);
      if (!blob) return null;
      const form = new FormData();
      form.append('file', blob, 'photo.jpg');
      return form;
    },
    async remove(name) {
      await del(name, store);
      forget(name);
    },
    async clear() {
      await clear(store);
      [...urls.keys()].forEach(forget);
    },
  };
}

export function openFolder(name: string): PhotoFolder {
  const folder = folders.get(name) ?? createFolder(name);
  folders.set(name, folder);
  return folder;
}
