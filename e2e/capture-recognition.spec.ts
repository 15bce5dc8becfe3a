import { canvas } from '../server/test/support/photos';
import { addLookWith, drawSelfie, READING_SERVER } from '../server/test/support/recognition';
import {
  daysAgo,
  expect,
  expectAccessible,
  expectOnServer,
  goOffline,
  idsOnScreen,
  pickFiles,
  tap,
  test,
} from './support';
import { addFromLibrary, savedLooks } from './support/capture';
import { asFile } from './support/test-cards';

test.use({ serverOptions: READING_SERVER });

const OUTFITS = [
  { top: '#b3261e', trousers: '#1f2a44' },
  { top: '#f2efe6', trousers: '#6b7a3a' },
  { top: '#1d5fa8', trousers: '#c9b58f' },
  { top: '#222222', trousers: '#8a8a8a' },
];

async function takeSelfie(page, clothes) {
  const file = { name: 'selfie.jpg', mimeType: 'image/jpeg', buffer: await drawSelfie(clothes, 1) };
  await tap(page, 'lookbook-add');
  await pickFiles(page, 'add-look-selfie', [file]);
}

test('a selfie finds its Look, one tap logs it, and Undo returns to the form', async ({
  page,
  client,
  openAs,
}) => {
  test.slow();
  const looks = [];
  for (const clothes of OUTFITS) looks.push(await addLookWith(client, await drawSelfie(clothes)));
  await expect
    .poll(async () => (await client.get('/duplicates')).status, { timeout: 60_000 })
    .toBe(200);
  await openAs(client);
  const erased = page.waitForResponse(answer => answer.request().method() === 'DELETE');
  await takeSelfie(page, OUTFITS[2]);
  await expect(page.getByTestId('look-form-wearing')).toBeChecked();
  await tap(page, 'look-form-tag-cosy');
  const tagsAt = await page.getByTestId('look-form-tag-work').boundingBox();

  await expect.poll(() => idsOnScreen(page, 'likely-look-')).toHaveLength(3);
  const [likeliest, another] = await idsOnScreen(page, 'likely-look-');
  expect(likeliest).toBe(looks[2].id);
  expect(await page.getByTestId('look-form-tag-work').boundingBox()).toEqual(tagsAt);
  expect((await erased).status()).toBe(204);
  await expectAccessible(page);

  await tap(page, `likely-look-${another}`, 'toast-undo', `likely-look-${looks[2].id}`);
  await expectOnServer(client, looks[2], { lastWornAt: daysAgo(0), moodTags: ['cosy'] });
  await expectOnServer(client, { id: another }, { lastWornAt: null, moodTags: [] });
  await expect
    .poll(async () => (await client.get('/sync')).body.photos.filter(photo => photo.takenOn))
    .toMatchObject([{ lookId: looks[2].id, takenOn: daysAgo(0) }]);
  await savedLooks(client, OUTFITS.length);
});

test('offline, the person picks the Look themselves', async ({ page, context, client, openAs }) => {
  const look = await addLookWith(client, await drawSelfie(OUTFITS[0]));
  await openAs(client);
  await expect(page.getByTestId(`look-tile-${look.id}`)).toBeVisible();
  await goOffline(page);
  await takeSelfie(page, OUTFITS[0]);
  await expect(page.getByTestId('likely-status')).toContainText('pick the Look yourself');
  await tap(page, 'likely-other');
  await page.getByTestId('likely-picker').getByTestId(`look-tile-${look.id}`).click();
  await expect(page.getByTestId('toast')).toContainText('Logged as worn');

  await context.setOffline(false);
  await expectOnServer(client, look, { lastWornAt: daysAgo(0) });
});

test('a library photo without a person is taken for a flat-lay', async ({
  page,
  client,
  openAs,
}) => {
  test.slow();
  await openAs(client);
  await addFromLibrary(page, [await asFile('laid-out.jpg', canvas(600, 800).jpeg())]);
  await expect(page.getByTestId('look-form-kind-flatlay')).toBeChecked({ timeout: 30_000 });
});
