import type { Look } from '@lookbook/core/api/looks';
import { expect, type Page } from '@playwright/test';
import { succeeded, type Person } from '../../server/test/support/caller';
import { photoFile, pickFiles, type PhotoFile } from './looks';

export const notAPhoto = (name = 'receipt.jpg'): PhotoFile => ({
  name,
  mimeType: 'image/jpeg',
  buffer: Buffer.from('These bytes are no picture.'),
});

export const photoFiles = (count: number) =>
  Promise.all(Array.from({ length: count }, (_, index) => photoFile(index)));

/** From the Lookbook to the form, or with several photos to Import. */
export async function addFromLibrary(page: Page, files?: PhotoFile[], button = 'lookbook-add') {
  await page.getByTestId(button).click();
  await pickFiles(page, 'add-look-library', files ?? [await photoFile()]);
}

/** The person's Looks in the order added, once the server has that many. */
export async function savedLooks(owner: Person, count: number, timeout?: number): Promise<Look[]> {
  const list = async (): Promise<Look[]> => succeeded(await owner.get('/looks')).looks;
  await expect.poll(async () => (await list()).length, { timeout }).toBe(count);
  return (await list()).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

/** Everything in one of the device's draft stores: the rows as text, or the photos' names. */
export const storedDrafts = (page: Page, store: 'rows' | 'photos'): Promise<string[]> =>
  page.evaluate(async photos => {
    const settled = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const name = (await indexedDB.databases()).find(
      ({ name = '' }) => name.endsWith('.drafts') && name.startsWith('photos.') === photos,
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
  }, store === 'photos');

/** A kill comes later than the few milliseconds that a write takes; a test has to wait for them. */
export const draftHolds = (page: Page, text: string) =>
  expect.poll(async () => (await storedDrafts(page, 'rows')).join()).toContain(text);
