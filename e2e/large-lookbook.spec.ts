import type { Page } from '@playwright/test';
import {
  addLooks,
  daysAgo,
  expect,
  expectOnServer,
  idsOnScreen,
  storedIn,
  tap,
  test,
  tile,
} from './support';

/** The three oldest were worn, so an order that has not seen the wears is told apart. */
const FORTY = [...Array(3).fill({ wornOn: [daysAgo(2)] }), ...Array(37).fill({ tags: ['casual'] })];

const expectTop = (page: Page, looks: { id: string }[]) =>
  expect
    .poll(async () => (await idsOnScreen(page)).slice(0, looks.length))
    .toEqual(looks.map(look => look.id));

const glimpseStartsWith = (page: Page, look: { id: string }) =>
  expect
    .poll(async () => (await storedIn(page, 'preferences')).join())
    .toMatch(new RegExp(`"looks":\\[\\{"id":"${look.id}"`));

/** The app reads its saved copy only after a paint, and this page paints only when told. */
const holdFrames = (page: Page) =>
  page.addInitScript(() => {
    const [ask, held] = [requestAnimationFrame, []];
    window.requestAnimationFrame = callback => held.push(callback);
    window.releaseFrames = () => {
      window.requestAnimationFrame = ask;
      held.forEach(callback => ask(callback));
    };
  });

test('a first sync shows the true top of the grid at once, and takes a wear', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, FORTY);
  let release;
  const released = new Promise(done => (release = done));
  await page.context().route('**/api/v1/sync*', route => released.then(() => route.continue()));
  await openAs(client);
  await expectTop(page, looks.slice(3, 9));
  await expect(page.getByTestId('filter-chip-work')).toHaveText('Work');
  await tap(page, `look-wear-${looks[3].id}`);
  await expect(page.getByTestId('toast-undo')).toBeVisible();

  await tap(page, 'filter-chip-work');
  await expect(page.getByTestId('skeleton')).toBeVisible();
  release();
  await expectTop(page, looks.slice(0, 3));
  await expect(page.getByTestId('filter-summary')).toHaveText('3 Looks');
  await expectOnServer(client, looks[3], { wearCount: 1 });
});

test('a reopen shows the top as it was left, with counts, before the rest is read', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, FORTY);
  await openAs(client);
  await tap(page, `look-wear-${looks[3].id}`);
  await glimpseStartsWith(page, looks[4]);

  await holdFrames(page);
  await page.goto('/');
  await expectTop(page, looks.slice(4, 10));
  await expect(page.getByTestId('filter-summary')).toHaveText('40 Looks');
  await expect(page.getByTestId('filter-chip-casual')).toHaveText('Casual37');
  await expect(page.getByTestId('today-strip')).toContainText('Loading');

  await page.evaluate(() => window.releaseFrames());
  await expect(page.getByTestId(`today-${looks[3].id}`)).toBeVisible();
});

test('a reload far below the top keeps the place', async ({ page, client, openAs }) => {
  const looks = await addLooks(client, [...FORTY, ...Array(14).fill({})]);
  await openAs(client);
  await glimpseStartsWith(page, looks[3]);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 5000);
  await expect(tile(page, looks[2])).toBeInViewport({ ratio: 1 });
  await page.reload();
  await expect(tile(page, looks[2])).toBeInViewport({ ratio: 1 });
});

test('signing out leaves no glimpse for the next person', async ({ page, client, openAs }) => {
  const looks = await addLooks(client, FORTY);
  await openAs(client);
  await glimpseStartsWith(page, looks[3]);
  await tap(page, 'header-menu', 'menu-sign-out', 'sign-out-confirm');
  await expect.poll(() => storedIn(page, 'preferences')).toEqual([]);
});

test('the grid reaches its last Look with few tiles, and Tab follows what the eye sees', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, FORTY);
  const inTabOrder = () =>
    page
      .locator('[data-testid^="look-tile-"]')
      .evaluateAll(tiles => tiles.map(each => each.dataset.testid.replace('look-tile-', '')));
  await openAs(client);
  await expect(page.getByTestId('filter-summary')).toHaveText('40 Looks');

  await page.getByTestId('lookbook-grid').evaluate(grid => (grid.scrollTop = 9000));
  await expect(tile(page, looks[2])).toBeInViewport({ ratio: 1 });
  await expect(tile(page, looks[3])).toHaveCount(0);
  expect(await inTabOrder()).toEqual(await idsOnScreen(page));

  await tap(page, 'filter-chip-work');
  await expect.poll(inTabOrder).toEqual(looks.slice(0, 3).map(look => look.id));
});

test('turning the phone keeps the place in the grid', async ({ page, client, openAs }) => {
  const looks = await addLooks(client, Array(120).fill({}));
  await openAs(client);
  await expect(page.getByTestId('filter-summary')).toHaveText('120 Looks');
  await page.getByTestId('lookbook-grid').evaluate(grid => (grid.scrollTop = 4800));
  await tile(page, looks[90]).evaluate(element => element.scrollIntoView());
  for (const [width, height] of [
    [1180, 500],
    [390, 844],
  ]) {
    const before = await tile(page, looks[90]).boundingBox();
    await page.setViewportSize({ width, height });
    await expect.poll(() => tile(page, looks[90]).boundingBox()).not.toEqual(before);
    await expect(tile(page, looks[90])).toBeInViewport();
  }
});
