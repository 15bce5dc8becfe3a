import { addLooks, book, expect, pickFiles, takeStep, tap, test } from './support';
import {
  addFromLibrary,
  draftHolds,
  photoFiles,
  savedLooks,
  storedDrafts,
} from './support/capture';

test("a stylist adds a client's Look through the same form, with notes and without a wear", async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  await book(client, stylist, 'in_progress');
  await openAs(stylist, `/look-form?ownerId=${client.id}&tags=work,cold`);
  await expect(page.getByTestId('look-form')).toContainText('For Sample Client');
  await expect(page.getByTestId('look-form-wearing')).toBeHidden();
  await page.getByTestId('look-form-notes').fill('  ');
  await expect(page.getByTestId('look-form-missing')).toHaveText(
    'Add a photo and styling notes to save.',
  );
  await pickFiles(page, 'look-form-library', await photoFiles(1));
  await page.getByTestId('look-form-notes').fill('Belt the coat.');
  await tap(page, 'look-form-save');

  expect(await savedLooks(client, 1)).toMatchObject([
    {
      authorId: stylist.id,
      kind: 'flatlay',
      occasionTags: ['work'],
      weatherTags: ['cold'],
      notes: 'Belt the coat.',
    },
  ]);
});

test("a stylist's photo is not taken for a selfie, and its draft stays when the service ends first", async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  const service = await book(client, stylist, 'in_progress');
  await addLooks(client, [{ kind: 'selfie' }]);
  await openAs(stylist, `/clients/${client.id}`);
  await expect(page.getByTestId('brief-loved')).toBeVisible();
  await page.getByTestId('workspace-add-look').click();
  await expect(page.getByTestId('add-look-flatlay')).toBeVisible();
  await expect(page.getByTestId('add-look-selfie')).toHaveCount(0);
  await pickFiles(page, 'add-look-library', await photoFiles(1));
  await expect(page.getByTestId('look-form-kind-flatlay')).toBeChecked();

  await tap(page, 'look-form-tag-work');
  await page.getByTestId('look-form-notes').fill('Belt the coat.');
  await expect(page.getByTestId('look-form-save')).toBeEnabled();

  await takeStep(client, service.id, 'close');
  await expect(page.getByTestId('look-form-missing')).toContainText(
    'only while styling is in progress',
  );
  await expect(page.getByTestId('look-form-notes')).toHaveValue('Belt the coat.');
});

test('a stylist imports Looks that each need notes', async ({ page, client, stylist, openAs }) => {
  await book(client, stylist, 'in_progress');
  await openAs(stylist, `/clients/${client.id}`);
  await addFromLibrary(page, await photoFiles(2), 'workspace-add-look');
  await tap(page, 'import-tag-work');
  await expect(page.getByTestId('import-missing')).toHaveText('2 photos need styling notes.');
  await expect(page.getByTestId('import-date-1')).toBeHidden();

  await tap(page, 'import-photo-1');
  await expect(page.getByTestId('import-one-worn')).toBeHidden();
  await page.getByTestId('import-one-notes').fill('First');
  await tap(page, 'import-one-next');
  await page.getByTestId('import-one-notes').fill('Second');
  await tap(page, 'import-one-done', 'import-save');

  expect(await savedLooks(client, 2)).toMatchObject([
    { authorId: stylist.id, notes: 'First' },
    { authorId: stylist.id, notes: 'Second' },
  ]);
});

test("a stylist loses an unsaved edit of a client's Look from the device when access ends", async ({
  page,
  server,
  client,
  stylist,
  openAs,
}) => {
  const service = await book(client, stylist, 'in_progress');
  const [look] = await addLooks(stylist, [{ ownerId: client.id, notes: 'Belt the coat.' }]);
  await openAs(stylist, `/look-form?ownerId=${client.id}&lookId=${look.id}`);
  await tap(page, 'look-form-tag-cosy');
  await draftHolds(page, 'cosy');

  await takeStep(client, service.id, 'close');
  server.clock.advance({ days: 31 });
  await page.reload();
  await expect(
    page.getByTestId('look-form-gone').or(page.getByText('no longer have access to this')),
  ).toBeVisible();
  await expect.poll(async () => (await storedDrafts(page, 'rows')).join()).not.toContain('Belt');
});
