import { caller } from '../server/test/support/caller';
import {
  addLooks,
  daysAgo,
  expect,
  expectAccessible,
  expectGrid,
  expectOnServer,
  expectWornDays,
  goOffline,
  holdCalls,
  signIn,
  test,
  tile,
} from './support';
import { draftHolds, savedLooks } from './support/capture';
import { RESTING_PAGE } from './support/phone';

/** A first sync fetches these last. */
const PHOTO_RECORDS = /\/sync\?.*types=photos$/;

const names = (prefix: string) => Array.from({ length: 7 }, (_, at) => `${prefix} ${at}`);

test('selected Looks merge offline, past a limit by choice, and an open page follows', async ({
  page,
  context,
  client,
  openAs,
  openDevice,
}) => {
  const days = [daysAgo(2), daysAgo(5), daysAgo(9)];
  const [twin, kept] = await addLooks(client, [
    { pieces: names('scarf'), notes: 'Tuck it in.', wornOn: days.slice(2) },
    { tags: ['work', 'Paris'], pieces: names('belt'), wornOn: days.slice(0, 2) },
  ]);
  const other = await openDevice(client, `/looks/${twin.id}`);
  await other.getByTestId('look-notes-edit').tap();
  await other.getByTestId('look-notes-field').fill('Tuck it in. And roll the sleeves.');
  await openAs(client);
  await expectGrid(page, [twin, kept]);
  await page.getByTestId('selection-start').tap();
  await page.getByTestId('selection-all').tap();
  await expect(page.getByTestId('selection-merge')).toBeEnabled();
  await goOffline(page);

  await page.getByTestId('selection-merge').tap();
  await page.getByTestId('merge-keep-pieces-belt 0').tap();
  await expect(page.getByTestId('merge-choices-confirm')).toBeDisabled();
  await page.getByTestId('merge-keep-pieces-scarf 6').tap();
  await expectAccessible(page);
  await page.getByTestId('merge-choices-confirm').tap();
  await expectGrid(page, [kept]);
  await context.setOffline(false);

  await savedLooks(client, 1, 15_000);
  await expectWornDays(client, days);
  await expect(other.getByTestId('look-photo-count')).toHaveText('2');
  await expect(other.getByTestId('look-notes-field')).toHaveValue(
    'Tuck it in. And roll the sleeves.',
  );
  await other.getByTestId('look-notes-done').tap();
  const pieces = [...names('belt').slice(1), ...names('scarf').slice(0, 6)];
  await expectOnServer(client, kept, { pieces, notes: 'Tuck it in. And roll the sleeves.' });

  await page.getByTestId('selection-start').tap();
  await tile(page, kept).tap();
  await page.getByTestId('selection-tag').tap();
  await page.getByTestId('tag-sheet-mode-remove').tap();
  await page.getByTestId('tag-sheet-remove-tags-work').tap();
  await page.getByTestId('tag-sheet-remove').tap();
  await expectOnServer(client, kept, { occasionTags: [], customTags: ['Paris'] });
});

test('an edit that is open when its Look is merged away is saved to the survivor', async ({
  page,
  client,
  openAs,
}) => {
  const [kept, twin] = await addLooks(client, [{ tags: ['travel'] }, {}]);
  await openAs(client, `/looks/${twin.id}`);
  await page.getByTestId('look-edit').tap();
  await page.getByTestId('look-form-tag-evening').tap();
  await client.post(`/looks/${kept.id}/merge`, { lookIds: [twin.id] });
  await page.getByTestId('look-photo-count').waitFor({ state: 'attached' });
  await page.getByTestId('look-form-save').tap();
  await expectOnServer(client, kept, { occasionTags: ['work', 'evening', 'travel'] });
});

test('an unsaved edit finds the survivor of a merge that was made while signed out', async ({
  page,
  server,
  client,
  openAs,
}) => {
  const [kept, twin] = await addLooks(client, [{ tags: ['travel'] }, {}]);
  await openAs(client, `/look-form?lookId=${twin.id}`);
  await page.getByTestId('look-form-tag-evening').tap();
  await draftHolds(page, 'evening');
  await page.goto(RESTING_PAGE);
  await client.post(`/looks/${kept.id}/merge`, { lookIds: [twin.id] });
  const { email, password } = client;
  const elsewhere = caller(
    server,
    (await client.post('/auth/sign-in', { email, password })).body.token,
  );
  await client.post('/auth/sign-out');

  const releasePhotos = await holdCalls(page, PHOTO_RECORDS);
  await page.goto('/');
  await signIn(page, client);
  await expectGrid(page, [kept]);
  await page.getByTestId('draft-continue').tap();
  await expect(page.getByText('You can save once the lookbook has synced.')).toBeVisible();
  releasePhotos();
  await page.getByTestId('look-form-save').tap();
  await expectOnServer(elsewhere, kept, { occasionTags: ['work', 'evening', 'travel'] });
});

test("a Look's photo is removed with Undo, cropped for good, and split off with its day", async ({
  page,
  client,
  openAs,
}) => {
  const days = [daysAgo(2), daysAgo(5)];
  const [look, twin] = await addLooks(
    client,
    days.map(day => ({ takenOn: day, wornOn: [day] })),
  );
  await client.post(`/looks/${look.id}/merge`, { lookIds: [twin.id] });
  const releasePhotos = await holdCalls(page, PHOTO_RECORDS);
  await openAs(client, '/worn');
  await page.getByTestId(`wear-row-${twin.wears[0].id}`).tap();
  await page.getByTestId('look-photos-open').tap();
  await expect(page.getByTestId('photos-awaited')).toBeVisible();
  await expect(page.getByTestId('photo-crop')).toBeHidden();
  await page.goBack();
  releasePhotos();
  await page.getByTestId('look-photo-count').tap();
  const twinPhoto = page.getByTestId(`look-photos-${twin.id}`);
  await expect(twinPhoto).toBeChecked();
  await expectAccessible(page);

  await page.getByTestId('photo-remove').tap();
  await expect(twinPhoto).toBeHidden();
  await page.getByTestId('toast-undo').tap();
  await expect(twinPhoto).toBeChecked();

  await page.getByTestId('photo-crop').tap();
  await page.getByTestId('crop-handle-top').dragTo(page.getByTestId('crop-handle-left'));
  await page.getByTestId('crop-rotate').tap();
  await expectAccessible(page);
  await page.getByTestId('crop-save').tap();
  await expect.poll(async () => (await client.get(`/images/${twin.imageKey}`)).status).toBe(404);
  const shown = page.getByTestId('look-photos-shown').locator('img').last();
  await expect(shown).toHaveJSProperty('naturalHeight', 900);
  expect(await shown.evaluate((img: HTMLImageElement) => img.naturalWidth)).toBeCloseTo(600, -1);

  await page.getByTestId('photo-split').tap();
  const split = await savedLooks(client, 2);
  expect(split.map(each => each.lastWornAt)).toEqual(days);
});
