import {
  addLooks,
  daysAgo,
  expect,
  expectAccessible,
  expectGrid,
  tap,
  test,
  tile,
} from './support';

test('Back and reload keep the place, and a link has home beneath it', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{}]);
  await openAs(client, `/looks/${look.id}`);
  await tap(page, 'header-back');
  await expectGrid(page, [look]);

  await tap(page, 'nav-worn');
  await expect(page).toHaveURL('/worn');
  await page.reload();
  await expect(page.getByTestId('nav-worn')).toHaveAttribute('aria-selected', 'true');
  await tap(page, 'nav-lookbook', 'nav-worn', 'nav-my-stylist');
  await page.goBack();
  await expectGrid(page, [look]);
});

test('the menu leaves the screen beneath it as it is, and every entry opens its screen', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{}]);
  await openAs(client);
  const drawn = await tile(page, look).elementHandle();
  await tap(page, 'header-menu');
  await expect(page.getByTestId('menu-settings')).toBeVisible();
  await expect(page.getByTestId('menu-sign-out')).toBeVisible();
  expect(await drawn.evaluate(element => element.isConnected)).toBe(true);
  await expectAccessible(page);
  for (const title of ['Calendar', 'Insights', 'Pieces', 'Before you buy', 'Threads', 'Settings']) {
    await page.getByTestId('menu').getByRole('button', { name: title }).tap();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await tap(page, 'header-back', 'header-menu');
  }
});

test("an unknown address, or another role's, opens home", async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  await openAs(client, '/no/such/place');
  await expect(page.getByTestId('lookbook-empty')).toBeVisible();
  await openAs(stylist, '/before-you-buy');
  await expect(page.getByTestId('nav-clients')).toHaveAttribute('aria-selected', 'true');
});

test('a screen that fails offers a way back', async ({ page, client, faults, openAs }) => {
  faults.allow(/dynamically imported module|ERR_FAILED/);
  const [look] = await addLooks(client, [{}]);
  await page.context().route('**/LookDetailScreen-*.js', route => route.abort());
  await openAs(client, `/looks/${look.id}`);
  await tap(page, 'crashed-restart');
  await page.waitForURL('/');
  await expectGrid(page, [look]);
});

test('Back and reload keep the filters, the search, the order and the scroll position', async ({
  page,
  client,
  openAs,
}) => {
  const plans = [...Array(24).fill({ notes: 'Linen' }), {}, { tags: ['sport'], notes: 'Linen' }];
  const [oldest] = await addLooks(client, plans);
  await openAs(client);
  await tap(page, 'filter-chip-work', 'lookbook-search-open');
  await page.getByTestId('lookbook-search').fill('linen');
  await tap(page, 'filter-summary', 'order-newest', 'filter-sheet-show');
  await expect(page.getByTestId('filter-sheet')).toBeHidden();
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 5000);
  await expect(tile(page, oldest)).toBeInViewport({ ratio: 1 });

  await tile(page, oldest).tap();
  await expect(page.getByTestId('look-detail')).toContainText('24 of 24');
  await page.goBack();
  await expect(tile(page, oldest)).toBeInViewport({ ratio: 1 });

  await page.reload();
  await expect(tile(page, oldest)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('lookbook-search')).toHaveValue('linen');
  await expect(page.getByTestId('lookbook-count')).toHaveText('24 Looks');
});

test('a page keeps its scroll position through Back and reload', async ({
  page,
  client,
  openAs,
}) => {
  const notes = 'Roll the sleeves.\n'.repeat(40);
  const [look] = await addLooks(client, [{ notes, pieces: ['blazer'], wornOn: [daysAgo(1)] }]);
  await openAs(client);
  await tile(page, look).tap();
  const piece = page.getByTestId('look-piece-blazer');
  await piece.tap();
  await expect(page.getByTestId('piece-name')).toBeVisible();
  await page.goBack();
  await expect(piece).toBeInViewport();

  // Its middle stays put while it springs back from the press.
  const middle = () => piece.boundingBox().then(({ y, height }) => y + height / 2);
  const place = await middle();
  await page.reload();
  await expect.poll(middle).toBeCloseTo(place, 0);

  await page.goto('/insights');
  const lastButton = page.getByTestId('insights-before-you-buy');
  await lastButton.scrollIntoViewIfNeeded();
  await expect(lastButton).toBeInViewport();
  await page.reload();
  await expect(lastButton).toBeInViewport();
});
