import sharp from 'sharp';
import { canvas } from '../server/test/support/photos';
import {
  addLooks,
  countTaps,
  daysAgo,
  expect,
  expectAccessible,
  idsOnScreen,
  pickFiles,
  tap,
  test,
} from './support';
import { addFromLibrary, notAPhoto, photoFiles, savedLooks } from './support/capture';
import { asFile } from './support/test-cards';

test('imports 100 photos in 5 taps and in the order picked, while the app stays usable', async ({
  page,
  client,
  openAs,
}) => {
  test.slow();
  // Each photo's width tells its place.
  const picked = await Promise.all(
    Array.from({ length: 102 }, (_, n) => asFile(`${102 - n}.jpg`, canvas(100 + n, 200).jpeg())),
  );
  let releaseUploads = () => {};
  const uploadsMayGo = new Promise<void>(resolve => (releaseUploads = resolve));
  await page.route('**/api/v1/images', route => uploadsMayGo.then(() => route.continue()));
  await openAs(client);

  const taps = await countTaps(page, async () => {
    await addFromLibrary(page, picked);
    await expect(page.getByTestId('toast')).toContainText(
      '100 photos, so the last 2 were left out',
    );
    await tap(page, 'import-tag-casual');
    await expect(page.getByTestId('import-save')).toHaveText('Save 100 Looks');
    expect((await idsOnScreen(page, 'import-photo-')).length).toBeLessThan(50);
    await tap(page, 'import-save');
  });
  const systemPicker = 1;
  expect(taps + systemPicker).toBe(5);

  await expect(page.getByTestId('toast')).toContainText('100 Looks added');
  await expect(page.getByTestId('lookbook-count')).toHaveText('100 Looks');
  const [first] = await idsOnScreen(page);
  await expect(page.getByTestId(`look-pending-${first}`)).toBeVisible();
  await tap(page, `look-wear-${first}`, 'nav-worn');
  await expect.poll(() => idsOnScreen(page, 'wear-row-')).toHaveLength(1);

  releaseUploads();
  const looks = await savedLooks(client, 100, 90_000);
  const widthOf = async ({ imageKey }) =>
    (await sharp((await client.get(`/images/${imageKey}`)).body).metadata()).width;
  expect(await Promise.all(looks.map(widthOf))).toEqual(looks.map((_, n) => 100 + n));
});

test('shows progress, takes tags meanwhile, and goes on after Back', async ({
  page,
  client,
  openAs,
}) => {
  // Holds each photo on its way to the encoder until the test lets it through.
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...message) {
      Object.assign(window, { letThrough: () => post.apply(this, message as never) });
    };
  });
  const prepareOne = async () => {
    await page.waitForFunction('!!window.letThrough');
    await page.evaluate('letThrough(); letThrough = null');
  };
  await openAs(client);
  await addFromLibrary(page, await photoFiles(2));
  await prepareOne();
  await expect(page.getByTestId('import-progress')).toHaveAccessibleName(
    'Preparing photos: 1 of 2',
  );
  await tap(page, 'import-tag-work');
  await expect(page.getByTestId('import-missing')).toHaveText(
    'You can save once the photos are ready.',
  );

  await tap(page, 'header-back');
  await prepareOne();
  await tap(page, 'draft-continue', 'import-save');
  await savedLooks(client, 2);
});

test('tags all together, adjusts single photos, and dates their wears', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await addFromLibrary(page, await photoFiles(4));
  await expect(page.getByTestId('import-missing')).toHaveText('4 photos need a tag.');
  await tap(page, 'import-tag-work');
  await expectAccessible(page);

  await tap(page, 'import-photo-1', 'import-one-tag-work', 'import-one-tag-event');
  await page.getByTestId('import-one-notes').fill('Its own');
  await tap(page, 'import-one-next', 'import-one-kind-flatlay');
  await page.getByTestId('import-one-pieces-input').fill('red scarf');
  await tap(page, 'import-one-worn', 'import-worn-today');
  await expect(page.getByTestId('import-worn')).toBeHidden();
  await expectAccessible(page);
  await tap(page, 'import-one-next', 'import-one-remove');
  await expect(page.getByTestId('import-save')).toHaveText('Save 3 Looks');

  expect(await countTaps(page, () => tap(page, 'import-date-3', 'import-worn-yesterday'))).toBe(2);
  await tap(page, 'import-all', 'import-all-tag-cold');
  await page.getByTestId('import-all-tag-custom-input').fill('winter');
  await page.getByTestId('import-all-notes').fill('For all');
  await tap(page, 'import-all-done', 'import-save');

  const shared = { kind: 'selfie', weatherTags: ['cold'], customTags: ['winter'], pieces: [] };
  const usual = { ...shared, occasionTags: ['work'], notes: 'For all' };
  await expect
    .poll(() => savedLooks(client, 3))
    .toMatchObject([
      { ...shared, occasionTags: ['event'], notes: 'Its own', lastWornAt: null },
      { ...usual, kind: 'flatlay', pieces: ['red scarf'], lastWornAt: daysAgo(0) },
      { ...usual, lastWornAt: daysAgo(1) },
    ]);
});

test('leads to the one photo that still needs a tag', async ({ page, client, openAs }) => {
  await openAs(client);
  await addFromLibrary(page, await photoFiles(2));
  await tap(page, 'import-photo-1', 'import-one-tag-sport', 'import-one-done');
  await expect(page.getByTestId('import-missing')).toHaveText('1 photo needs a tag.');
  await expect(page.getByTestId('import-save')).toBeDisabled();
  await tap(page, 'import-show-lacking');
  await expect(page.getByTestId('import-one-sheet')).toContainText('Photo 2 of 2');
});

test('a bad photo is named with its cause, stops nothing, and can be replaced', async ({
  page,
  client,
  openAs,
}) => {
  const [first, second, third] = await photoFiles(3);
  await openAs(client);
  await addFromLibrary(page, [first, notAPhoto('a.jpg'), second, notAPhoto('b.jpg')]);
  await expect(page.getByTestId('import-unusable')).toContainText("a.jpg isn't a picture");
  await expect(page.getByTestId('import-unusable')).toContainText("b.jpg isn't a picture");
  await expect(page.getByTestId('import-photo-2')).toContainText("Can't use");

  await tap(page, 'import-tag-work', 'import-photo-4');
  await pickFiles(page, 'import-one-library', [third]);
  await tap(page, 'import-one-done');
  await expect(page.getByTestId('import-save')).toHaveText('Save 3 Looks');
  await tap(page, 'import-save');
  await savedLooks(client, 3);
});

test('opened by its address, it asks for photos and takes more later', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client, '/import?tags=travel');
  await pickFiles(page, 'import-add', await photoFiles(1));
  await expect(page.getByTestId('import-save')).toHaveText('Save 1 Look');
  await pickFiles(page, 'import-add', await photoFiles(2));
  await expect(page.getByTestId('import-save')).toHaveText('Save 3 Looks');
  await tap(page, 'import-save');
  await savedLooks(client, 3);
});

test('a grid of one Look takes a whole import at once, on a slow phone too', async ({
  page,
  client,
  openAs,
}) => {
  await addLooks(client, [{}]);
  await openAs(client);
  await addFromLibrary(page, await photoFiles(18));
  await tap(page, 'import-tag-work');
  await expect(page.getByTestId('import-save')).toBeEnabled();
  // Slow enough that the first upload ends while the grid is being drawn.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await tap(page, 'import-save');
  await savedLooks(client, 19, 60_000);
  await expect(page.getByTestId('lookbook-count')).toHaveText('19 Looks');
});
