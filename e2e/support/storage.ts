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
