import type { Page } from '@playwright/test';
import { addLooks, daysAgo, expect, holdCalls, idsOnScreen, tap, test, tile } from './support';

/**
 * The three oldest were worn, so an order that has not seen the wears is told apart. That was
 * yesterday, so no question about a missed day arrives late and shortens the grid.
 */
const FORTY = [...Array(3).fill({ wornOn: [daysAgo(1)] }), ...Array(37).fill({ tags: ['casual'] })];

const expectTop = (page: Page, looks: { id: string }[]) =>
  expect
    .poll(async () => (await idsOnScreen(page)).slice(0, looks.length))
    .toEqual(looks.map(look => look.id));

test('a first sync shows progress and then the true order, and a reload far below keeps the place', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, [...FORTY, ...Array(14).fill({})]);
  const release = await holdCalls(page.context(), '**/api/v1/sync*');
  await openAs(client);
  await expect(page.getByTestId('skeleton')).toBeVisible();
  release();
  await expectTop(page, looks.slice(3, 9));

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 5000);
  await expect(tile(page, looks[2])).toBeInViewport({ ratio: 1 });
  await page.reload();
  await expect(tile(page, looks[2])).toBeInViewport({ ratio: 1 });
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
  await expect(page.getByTestId('lookbook-count')).toHaveText('40 Looks');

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
  await expect(page.getByTestId('lookbook-count')).toHaveText('120 Looks');
  await page.getByTestId('lookbook-grid').evaluate(grid => (grid.scrollTop = 6300));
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
