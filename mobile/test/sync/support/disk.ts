import { randomUUID } from 'node:crypto';
import { assertDownloaded } from '#/device/storage/downloads';

const LARGEST_VALUE_BYTES = 500_000;

/** A phone's storage and files, in memory. It outlives the app, and fails on demand. */
export class Disk {
  stores = new Map();
  folders = new Map();
  /** Files that the picker made, which the OS may purge. */
  temporary = new Map();
  /** Called before each operation. It may throw. */
  onOperation = _operation => {};
  clockOffsetMs = 0;
  clock = Date.now;
  newId = () => randomUUID();

  pick(bytes) {
    const uri = `picked:${randomUUID()}`;
    this.temporary.set(uri, bytes);
    return uri;
  }

  read(uri) {
    const [, folder, name] = uri.split(':');
    return this.temporary.get(uri) ?? this.folders.get(folder)?.get(name);
  }

  store(suffix) {
    return [...this.stores].find(([name]) => name.endsWith(suffix))[1];
  }

  files(suffix = '') {
    return [...this.folders].flatMap(([name, files]) =>
      name.endsWith(suffix) ? [...files.keys()] : [],
    );
  }

  /** Everything that is stored, as one text. */
  dump() {
    return JSON.stringify([[...this.stores.values()].map(store => [...store]), this.files()]);
  }

  /** The device as one run of the app sees it. `life.check` throws once that run is killed. */
  device(life, download) {
    const guarded = (place, operations) =>
      Object.fromEntries(
        Object.entries(operations).map(([name, operation]) => [
          name,
          async (...args) => {
            life.check();
            this.onOperation({ place, name });
            life.check();
            return operation(...args);
          },
        ]),
      );
    const opened = (places, name) => places.get(name) ?? places.set(name, new Map()).get(name);

    return {
      newId: () => this.newId(),
      now: () => new Date(this.clock() + this.clockOffsetMs),
      openStorage: name => guarded(name, storageOperations(opened(this.stores, name))),
      openFolder: name =>
        guarded(name, this.folderOperations(name, opened(this.folders, name), life, download)),
    };
  }

  folderOperations(folder, files, life, download) {
    return {
      list: () => [...files.keys()],
      has: name => files.has(name),
      uri: name => (files.has(name) ? `file:${folder}:${name}` : null),
      remove: name => void files.delete(name),
      clear: () => files.clear(),
      keep: (name, uri) => {
        if (!this.read(uri)) throw new Error('No such file');
        files.set(name, this.read(uri));
      },
      download: async (name, request) => {
        const answer = await download(request);
        const bytes = Buffer.from(await answer.arrayBuffer());
        assertDownloaded('image/', answer.status, answer.headers.get('content-type'));
        life.check();
        files.set(name, bytes);
      },
      uploadForm: name => {
        if (!files.has(name)) return null;
        const form = new FormData();
        form.append('file', new Blob([files.get(name)]), name);
        return form;
      },
    };
  }
}

const storageOperations = values => ({
  getAllKeys: () => [...values.keys()],
  getMany: keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
  setMany: entries => {
    if (Object.values(entries).some(value => Buffer.byteLength(value) > LARGEST_VALUE_BYTES)) {
      throw new Error('Row too big');
    }
    for (const [key, value] of Object.entries(entries)) values.set(key, value);
  },
  removeMany: keys => keys.forEach(key => values.delete(key)),
  clear: () => values.clear(),
});
