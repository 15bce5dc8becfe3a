import { addLooks, daysAgo, expect, expectAccessible, expectOnServer, tap, test } from './support';
import {
  addFromLibrary,
  draftHolds,
  photoFiles,
  savedLooks,
  storedDrafts,
} from './support/capture';

async function beginLook(page, notes = 'With the tan belt') {
  await addFromLibrary(page);
  await expect(page.getByTestId('look-form-photo')).toBeVisible();
  await tap(page, 'look-form-tag-work');
  await page.getByTestId('look-form-pieces-input').fill('tan be');
  await page.getByTestId('look-form-notes').fill(notes);
  await draftHolds(page, notes);
}

async function expectLookAsBegun(page) {
  await expect(page.getByTestId('look-form-photo')).toBeVisible();
  await expect(page.getByTestId('look-form-tag-work')).toBeChecked();
  await expect(page.getByTestId('look-form-pieces-input')).toHaveValue('tan be');
  await expect(page.getByTestId('look-form-notes')).toHaveValue('With the tan belt');
}

test("a draft survives Back, the browser's Back, a reload and a kill", async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await beginLook(page);
  for (const leave of [() => tap(page, 'header-back'), () => page.goBack(), () => page.goto('/')]) {
    await leave();
    await tap(page, 'draft-continue');
    await expectLookAsBegun(page);
  }
  await page.reload();
  await expectLookAsBegun(page);

  await tap(page, 'look-form-save');
  expect(await savedLooks(client, 1)).toMatchObject([{ pieces: ['tan be'] }]);
  await expect.poll(() => storedDrafts(page, 'photos')).toEqual([]);
});

test('discarding asks first, and leaves nothing on the device', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await beginLook(page);
  await page.goto('/');
  await expect(page.getByTestId('draft-continue')).toContainText('Unfinished Look');
  await expectAccessible(page);
  await tap(page, 'draft-discard', 'draft-discard-dialog-cancel');
  await expect(page.getByTestId('draft-discard-dialog')).toBeHidden();
  expect(await storedDrafts(page, 'photos')).toHaveLength(1);

  await tap(page, 'draft-discard', 'draft-discard-dialog-confirm');
  await expect(page.getByTestId('draft-continue')).toBeHidden();
  await expect.poll(() => storedDrafts(page, 'photos')).toEqual([]);
  expect((await storedDrafts(page, 'rows')).join()).not.toContain('belt');
});

test('beginning another Look keeps the first draft, and signing out takes both off the device', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await beginLook(page);
  await tap(page, 'header-back');
  await beginLook(page, 'The second');
  await tap(page, 'header-back', 'lookbook-add');
  const offers = page.getByTestId('add-look-sheet').getByTestId('draft-continue');
  await expect(offers).toHaveCount(2);
  await offers.last().click();
  await expectLookAsBegun(page);

  await tap(page, 'header-back', 'header-menu', 'menu-sign-out', 'sign-out-confirm');
  await expect.poll(() => storedDrafts(page, 'photos')).toEqual([]);
  await expect.poll(() => storedDrafts(page, 'rows')).toEqual([]);
});

test('a form that was only looked at leaves no draft', async ({ page, client, openAs }) => {
  const [look] = await addLooks(client, [{}]);
  await openAs(client, '/look-form?tags=work,cold');
  await expect(page.getByTestId('look-form-tag-cold')).toBeChecked();
  await tap(page, 'header-back', `look-tile-${look.id}`, 'look-edit');
  await draftHolds(page, look.id);
  await page.goto('/');
  await expect.poll(async () => (await storedDrafts(page, 'rows')).join()).not.toContain(look.id);
  await expect(page.getByTestId('draft-continue')).toBeHidden();
});

test('unsaved changes to a Look come back, marked as such, until discarded', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{ notes: 'Saved' }]);
  await openAs(client, `/look-form?lookId=${look.id}`);
  await page.getByTestId('look-form-notes').fill('Half a thought');
  await draftHolds(page, 'Half a thought');
  await page.goto(`/looks/${look.id}`);
  await tap(page, 'look-edit');
  await expect(page.getByTestId('look-form-resumed')).toBeVisible();
  await expect(page.getByTestId('look-form-notes')).toHaveValue('Half a thought');

  await tap(page, 'look-form-discard', 'draft-discard-dialog-confirm', 'look-edit');
  await expect(page.getByTestId('look-form-notes')).toHaveValue('Saved');
});

test('"I\'m wearing this today" keeps its day when the draft is saved the next morning', async ({
  page,
  client,
  openAs,
}) => {
  await page.clock.setSystemTime(`${daysAgo(2)}T22:00:00Z`);
  await openAs(client);
  await addFromLibrary(page);
  await tap(page, 'look-form-tag-evening', 'look-form-wearing');
  await expect(page.getByTestId('look-form-save')).toBeEnabled();
  await draftHolds(page, '"file"');
  await draftHolds(page, daysAgo(2));

  await page.clock.setSystemTime(`${daysAgo(1)}T08:00:00Z`);
  await page.reload();
  await expect(page.getByTestId('look-form-wearing')).toContainText('I wore this on');
  await tap(page, 'look-form-save');
  await expect.poll(() => savedLooks(client, 1)).toMatchObject([{ lastWornAt: daysAgo(2) }]);
});

test('an import survives a kill with its order, shared tags and adjustments', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await addFromLibrary(page, await photoFiles(3));
  await tap(page, 'import-tag-travel');
  await expect(page.getByTestId('import-save')).toBeEnabled();
  await tap(page, 'import-photo-2', 'import-one-tag-rainy');
  await draftHolds(page, 'rainy');

  await page.goto('/');
  await expect(page.getByTestId('draft-continue')).toContainText('3 photos');
  await tap(page, 'draft-continue', 'import-save');
  const looks = await savedLooks(client, 3);
  expect(looks.map(look => [...look.occasionTags, ...look.weatherTags].join())).toEqual([
    'travel',
    'travel,rainy',
    'travel',
  ]);
});

test('an edit left for later takes in what has changed since, and undoes none of it', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{ notes: 'Plain', pieces: ['blazer'] }]);
  await openAs(client, `/looks/${look.id}`);
  await tap(page, 'look-edit', 'look-form-tag-evening');
  await page.getByTestId('look-form-pieces-input').fill('loafers');
  await page.getByTestId('look-form').getByTestId('header-back').click();

  const since = { notes: 'Newer', pieces: ['navy blazer'], occasionTags: ['work', 'travel'] };
  await client.patch(`/looks/${look.id}`, since);
  await expect(page.getByTestId('look-notes')).toHaveText('Newer');
  await tap(page, 'look-edit');
  await expect(page.getByTestId('look-form-notes')).toHaveValue('Newer');
  await tap(page, 'look-form-save');
  await expectOnServer(client, look, {
    notes: 'Newer',
    pieces: ['navy blazer', 'loafers'],
    occasionTags: ['work', 'evening', 'travel'],
  });
});
