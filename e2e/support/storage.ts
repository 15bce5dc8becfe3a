import type { Page } from '@playwright/test';

/** How many values and photos in the browser's storage are filed under that user. */
export const storedOf = (page: Page, userId: string) =>
  page.evaluate(async id => {
    const done = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const found = { records: 0, photos: 0 };
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const keys = await done(database.transaction(store).objectStore(store).getAllKeys());
        const count = keys.filter(key => `${name} ${key}`.includes(id)).length;
        found[name.startsWith('photos.') ? 'photos' : 'records'] += count;
      }
      database.close();
    }
    return found;
  }, userId);

/** Everything in one of the account's places on the device: rows as text, or photos by name. */
export const storedIn = (page: Page, place: string, store: 'rows' | 'photos' = 'rows') =>
  page.evaluate(
    async ({ ending, photos }) => {
      const settled = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
      const name = (await indexedDB.databases()).find(
        ({ name = '' }) => name.endsWith(ending) && name.startsWith('photos.') === photos,
      )?.name;
      if (!name) return [];
      const database = await settled(indexedDB.open(name));
      const table = database.objectStoreNames[0] ?? '';
      const contents = database.transaction(table).objectStore(table);
      const found = await settled<unknown[]>(
        (photos ? contents.getAllKeys() : contents.getAll()) as IDBRequest,
      );
      database.close();
      return found.map(String);
    },
    { ending: `.${place}`, photos: store === 'photos' },
  );

/** Adds rows to one of the account's places, as an earlier version of the app would have. */
export const plantIn = (page: Page, place: string, rows: Record<string, unknown>) =>
  page.evaluate(
    async ({ ending, rows }) => {
      const { name = '' } =
        (await indexedDB.databases()).find(
          ({ name = '' }) => name.endsWith(ending) && !name.startsWith('photos.'),
        ) ?? {};
      const opening = indexedDB.open(name);
      await new Promise(opened => (opening.onsuccess = opened));
      const writing = opening.result.transaction('entries', 'readwrite');
      for (const [key, row] of Object.entries(rows)) {
        writing.objectStore('entries').put(JSON.stringify(row), key);
      }
      await new Promise(written => (writing.oncomplete = written));
      opening.result.close();
    },
    { ending: `.${place}`, rows },
  );
