import { addLookWith, drawSelfie, readPhotos } from '../server/test/support/recognition';
import {
  addLooks,
  daysAgo,
  expect,
  expectAccessible,
  goOffline,
  idsOnScreen,
  photoFile,
  pickFiles,
  test,
} from './support';

const savedPieces = async client => (await client.get('/sync')).body.pieces;

test('a piece just bought is added and photographed offline, found, and deleted', async ({
  page,
  context,
  client,
  openAs,
}) => {
  await addLooks(client, [{ pieces: ['jeans', 'white tee'] }]);
  await openAs(client, '/piece?name=jeans');
  await expect(page.getByTestId('piece-category')).toHaveText('Bottom');
  await page.getByTestId('header-back').tap();
  await page.getByTestId('header-menu').tap();
  await page.getByTestId('menu').getByRole('button', { name: 'Pieces' }).tap();
  await page.getByTestId('pieces-add').tap();
  await page.getByTestId('add-piece-name').fill('the Birkin');
  await goOffline(page);
  await page.getByTestId('piece-category-bag').tap();
  await page.getByTestId('add-piece-save').tap();
  await page.getByTestId('piece-picture').tap();
  await pickFiles(page, 'piece-picture-library', [await photoFile(1)]);
  await expect(page.getByTestId('piece-picture').locator('img')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => savedPieces(client))
    .toMatchObject([{ name: 'the Birkin', category: 'bag', imageKey: expect.any(String) }]);

  await page.getByTestId('piece-picture').tap();
  await page.getByTestId('piece-picture-reset').tap();
  await expect(page.getByTestId('piece-picture').locator('img')).toBeHidden();
  await page.getByTestId('toast-undo').tap();
  await expect(page.getByTestId('piece-picture').locator('img')).toBeVisible();

  await page.goBack();
  await page.getByTestId('pieces-search').fill('tee');
  await expect.poll(() => idsOnScreen(page, 'piece-tile-')).toEqual(['white tee']);
  await page.getByTestId('pieces-search').fill('');
  await page.getByTestId('pieces-category-bag').tap();
  await expect.poll(() => idsOnScreen(page, 'piece-tile-')).toEqual(['the birkin']);
  await page.getByTestId('piece-tile-the birkin').tap();
  await page.getByTestId('piece-delete').tap();
  await expect.poll(() => idsOnScreen(page, 'piece-tile-')).toEqual(['jeans', 'white tee']);
  await page.getByTestId('toast-undo').tap();
  await expect(page.getByTestId('piece-tile-the birkin')).toBeVisible();
});

test("a tap on a flat-lay sets a piece's picture, and its tabs keep their place", async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, Array(4).fill({ pieces: ['jeans'] }));
  await client.logWear(looks[0].id, daysAgo(1));
  await openAs(client, '/piece?name=jeans');
  await page.getByTestId('piece-picture').tap();
  await page.getByTestId('piece-picture-mark').tap();
  await page.getByTestId(`mark-piece-photo-${looks[1].id}`).tap();
  const photo = page.getByTestId('crop-frame');
  const { width, height } = await photo.boundingBox();
  await photo.tap({ position: { x: 0.4 * width, y: 0.6 * height } });
  await expectAccessible(page);
  await page.getByTestId('mark-piece-save').tap();
  await expect.poll(() => savedPieces(client)).toMatchObject([{ photoId: looks[1].id }]);
  const [{ crop }] = await savedPieces(client);
  expect([crop.x + crop.width / 2, crop.y + crop.height / 2]).toEqual([
    expect.closeTo(0.4, 1),
    expect.closeTo(0.6, 1),
  ]);

  const tabAt = async () => (await page.getByTestId('piece-tab-looks').boundingBox()).y;
  const atTop = await tabAt();
  await page.getByTestId('piece-looks').evaluate(list => (list.scrollTop = 60));
  await expect.poll(tabAt).toBe(atTop - 60);
  await page.getByTestId('piece-tab-wears').tap();
  await expect(page.getByTestId('piece-history')).toBeVisible();
  await expect.poll(tabAt).toBe(atTop - 60);
});

test('a selfie gives a piece its picture once, and alike Looks move up only on a tap', async ({
  page,
  server,
  client,
  openAs,
}) => {
  const wear = async (top, trousers, pieces = []) =>
    (await addLookWith(client, await drawSelfie({ top, trousers }), { pieces })).id;
  await wear('#b22', '#235', ['jeans']);
  const [other, alike] = [await wear('#b22', '#dcb'), await wear('#274', '#235')];
  await readPhotos(server);
  let letThrough;
  const isOpen = new Promise(resolve => (letThrough = resolve));
  await page.route('**/looks/alike', route => isOpen.then(() => route.continue()));
  await openAs(client, '/piece?name=jeans');

  const picture = page.getByTestId('piece-picture');
  // The legs are the lower half, so the photo starts well above its frame.
  const hiddenAbove = async () =>
    (await picture.boundingBox()).y - (await picture.locator('img').first().boundingBox())?.y;
  await expect.poll(hiddenAbove).toBeGreaterThan(80);

  await page.getByTestId('piece-add-to-looks').tap();
  const offered = async () => (await idsOnScreen(page)).filter(id => [other, alike].includes(id));
  await expect.poll(offered).toEqual([other, alike]);
  letThrough();
  await page.getByTestId('add-to-looks-alike').waitFor();
  expect(await offered()).toEqual([other, alike]);
  await page.getByTestId('add-to-looks-alike').tap();
  await expect.poll(offered).toEqual([alike, other]);

  await page.route('**/images/regions', () => undefined);
  await page.reload();
  await expect.poll(hiddenAbove).toBeGreaterThan(80);
});
