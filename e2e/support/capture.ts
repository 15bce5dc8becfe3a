import type { Look } from '@lookbook/core/records/look';
import { expect, type Page } from '@playwright/test';
import { type Person, succeeded } from '../../server/test/support/caller';
import { type PhotoFile, photoFile, pickFiles } from './looks';
import { storedIn } from './storage';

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

export const storedDrafts = (page: Page, store: 'rows' | 'photos') =>
  storedIn(page, 'drafts', store);

/** A kill comes later than the few milliseconds that a write takes; a test has to wait for them. */
export const draftHolds = (page: Page, text: string) =>
  expect.poll(async () => (await storedDrafts(page, 'rows')).join()).toContain(text);
