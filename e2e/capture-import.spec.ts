import sharp from 'sharp';
import { canvas } from '../server/test/support/photos';
import {
  addLooks,
  countTaps,
  daysAgo,
  expect,
  expectAccessible,
  holdCalls,
  idsOnScreen,
  pickFiles,
  tap,
  test,
} from './support';
import { addFromLibrary, notAPhoto, photoFiles, savedLooks, storedDrafts } from './support/capture';
import { asFile } from './support/test-cards';

const taken = (n: number, DateTimeOriginal = '0000:00:00 00:00:00', name = `${n}.jpg`) =>
  asFile(
    name,
    canvas(100 + n, 200)
      .withExif({ IFD2: { DateTimeOriginal } })
      .jpeg(),
  );

test('imports 100 photos in 5 taps and in the order picked, while the app stays usable', async ({
  page,
  client,
  openAs,
}) => {
  test.slow();
  // Each photo's width tells its place.
  const picked = await Promise.all(
    Array.from({ length: 100 }, (_, n) => asFile(`${100 - n}.jpg`, canvas(100 + n, 200).jpeg())),
  );
  const releaseUploads = await holdCalls(page, '**/api/v1/images');
  await openAs(client);

  const taps = await countTaps(page, async () => {
    await addFromLibrary(page, picked);
    await tap(page, 'import-tag-casual');
    await expect(page.getByTestId('import-save')).toHaveText('Save 100 Looks');
    expect((await idsOnScreen(page, 'import-photo-')).length).toBeLessThan(50);
    await tap(page, 'import-save');
  });
  const systemPicker = 1;
  expect(taps + systemPicker).toBe(5);

  await expect(page.getByTestId('toast')).toContainText('100 Looks added', { timeout: 60_000 });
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

test('saves before the photos are ready, shows progress, and goes on after a restart', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  // Until the reload, the encoder never answers.
  await page.evaluate(() => void (Worker.prototype.postMessage = () => {}));
  await addFromLibrary(page, [...(await photoFiles(2)), notAPhoto()]);
  await tap(page, 'import-tag-work', 'import-save');
  await expect(page.getByTestId('import-progress')).toHaveAccessibleName('Adding Looks: 0 of 3');
  await expect.poll(() => storedDrafts(page, 'photos')).toHaveLength(3);

  await page.reload();
  await expect(page.getByTestId('toast')).toContainText("2 Looks added. 1 photo couldn't be used.");
  await savedLooks(client, 2);
  await tap(page, 'draft-continue');
  await expect(page.getByTestId('import-unusable')).toContainText("receipt.jpg isn't a picture");
});

test('logs dated selfies on their days, tags some, and leaves out what it has', async ({
  page,
  client,
  openAs,
}) => {
  const files = await Promise.all([
    taken(1, '2025:01:01 00:30:10'),
    taken(2, undefined, 'IMG-20250103-WA0001.jpg'),
    taken(3, '2025:02:01 12:00:00'),
    taken(4),
    taken(5, '1980:01:01 00:00:00'),
  ]);
  await openAs(client);
  await addFromLibrary(page, files);
  await expect(page.getByTestId('import-log-days')).toBeChecked();
  await expect(page.getByTestId('import-photo-1')).toContainText('Jan 1, 2025');
  await expect(page.getByTestId('import-photo-4')).toContainText('No date');
  await tap(page, 'import-tag-casual', 'import-select', 'import-photo-2', 'import-photo-3');
  await tap(page, 'import-select-tag', 'import-some-tag-casual', 'import-some-tag-work');
  await tap(
    page,
    'import-some-done',
    'import-photo-3',
    'import-one-kind-flatlay',
    'import-one-done',
  );

  await tap(page, 'import-undated');
  await expect.poll(() => idsOnScreen(page, 'import-photo-')).toEqual(['4', '5']);
  const earlier = daysAgo(new Date().getUTCDate() + 5);
  await tap(page, 'import-date-4', 'import-worn-calendar-previous', `import-worn-day-${earlier}`);
  await tap(page, 'import-date-5');
  await expect(page.getByTestId(`import-worn-day-${earlier}`)).toBeVisible();
  await tap(page, 'import-worn-close', 'import-save');
  await expect
    .poll(() => savedLooks(client, 5))
    .toMatchObject([
      { occasionTags: ['casual'], lastWornAt: '2025-01-01' },
      { occasionTags: ['work'], lastWornAt: '2025-01-03' },
      { occasionTags: ['work'], lastWornAt: null },
      { occasionTags: ['casual'], lastWornAt: earlier },
      { occasionTags: ['casual'], lastWornAt: null },
    ]);

  await addFromLibrary(page, [...files, await taken(6, '2025:05:05 09:00:00')]);
  await expect(page.getByTestId('import-repeats')).toContainText('5 photos are already');
  await tap(page, 'import-log-days', 'import-tag-sport', 'import-save');
  expect((await savedLooks(client, 6))[5]).toMatchObject({ lastWornAt: null });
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
  await pickFiles(page, 'import-add', await photoFiles(3));
  await expect(page.getByTestId('import-repeats')).toContainText('1 photo is already');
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
  await addFromLibrary(page, await Promise.all(Array.from({ length: 18 }, (_, n) => taken(n))));
  await tap(page, 'import-tag-work');
  await expect(page.getByTestId('import-save')).toBeEnabled();
  // Slow enough that the first upload ends while the grid is being drawn.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await tap(page, 'import-save');
  await savedLooks(client, 19, 60_000);
  await expect(page.getByTestId('lookbook-count')).toHaveText('19 Looks');
});
