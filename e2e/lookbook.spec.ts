import { book } from '../server/test/support/services';
import {
  addLooks,
  countTaps,
  daysAgo,
  expect,
  expectAccessible,
  expectGrid,
  expectOnServer,
  longPress,
  tap,
  test,
  tile,
} from './support';

const WARDROBE = [
  { tags: ['work', 'confident', 'Paris'], notes: 'Roll the sleeves' },
  { tags: ['work', 'cosy', 'cold'], favourite: true, wornOn: [daysAgo(30), daysAgo(40)] },
  { tags: ['casual', 'confident', 'paris'], kind: 'selfie' as const, wornOn: [daysAgo(20)] },
  { tags: ['evening'], pieces: ['Crêpe blouse'], wornOn: [daysAgo(10)] },
];

test('acceptance check 6: work and confident show only Looks that have both', async ({
  page,
  client,
  openAs,
}) => {
  const [both, work, confident, other] = await addLooks(client, WARDROBE);
  await openAs(client);
  await expectGrid(page, [both, work, confident, other]);

  expect(await countTaps(page, () => tap(page, 'filter-chip-work'))).toBe(1);
  await expectGrid(page, [both, work]);
  await tap(page, 'filter-chip-confident');
  await expectGrid(page, [both]);
  await tap(page, 'filter-chip-casual');
  await expectGrid(page, [both, confident]);
  await expectAccessible(page);
});

test('each chip counts what the other groups leave, one tap clears them, and no match offers the one to drop', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, WARDROBE);
  await openAs(client);
  const chip = tag => page.getByTestId(`filter-chip-${tag}`);
  await expect(chip('confident')).toHaveAccessibleName('Confident, 2');

  await tap(page, 'filter-chip-work');
  await expect(chip('work')).toBeChecked();
  await expect(chip('confident')).toHaveAccessibleName('Confident, 1');
  await expect(chip('casual')).toHaveAccessibleName('Casual, 1');
  await expect(chip('hot')).toHaveCount(0);

  await tap(page, 'filter-chip-cosy');
  expect(await countTaps(page, () => tap(page, 'filter-clear'))).toBe(1);
  await expectGrid(page, looks);

  await tap(
    page,
    'filter-chip-work',
    'filter-summary',
    'filter-sheet-chip-hot',
    'filter-sheet-show',
  );
  await expect(page.getByTestId('filter-chip-hot')).toBeChecked();
  await expect(page.getByTestId('no-match')).toContainText('Without Hot there are 2 Looks.');
  await tap(page, 'no-match-drop');
  await expectGrid(page, looks.slice(0, 2));
});

test('photos start high, chosen chips stay in view, and the open tab leads to the top', async ({
  page,
  client,
  openAs,
}) => {
  const tags = ['work', 'casual', 'evening', 'event', 'travel', 'sport', 'cold', 'relaxed'];
  const [first] = await addLooks(client, Array(12).fill({ tags }));
  await openAs(client);
  expect((await tile(page, first).boundingBox()).y).toBeLessThanOrEqual(190);

  await tap(page, 'filter-chip-work', 'filter-chip-relaxed');
  for (const tag of ['work', 'relaxed']) {
    await expect(page.getByTestId(`filter-chip-${tag}`)).toBeChecked();
    await expect(page.getByTestId(`filter-chip-${tag}`)).toBeInViewport({ ratio: 1 });
  }
  await page.getByTestId('lookbook-grid').evaluate(grid => (grid.scrollTop = 300));
  await tap(page, 'nav-lookbook');
  await expect(page.getByTestId('filter-chip-work')).toBeInViewport();

  await addLooks(client, [{ tags: ['hot'] }]);
  await expect(page.getByTestId('toast')).toContainText('The filter hides your new Look');
  await tap(page, 'toast-clear-filter');
  await expect(page.getByTestId('lookbook-count')).toHaveText('13 Looks');
});

test('the sheet filters by custom tag, favourite and kind, and changes the order', async ({
  page,
  client,
  openAs,
}) => {
  const [a, b, c, d] = await addLooks(client, WARDROBE);
  await openAs(client);
  await tap(page, 'filter-summary');
  await expect(page.getByTestId('filter-chip-paris')).toHaveAccessibleName('Paris, 2');
  await expectAccessible(page);

  for (const [chip, expected] of [
    ['paris', [a, c]],
    ['favourite', [b]],
    ['selfie', [c]],
    ['flatlay', [a, b, d]],
  ] as const) {
    await tap(page, `filter-chip-${chip}`);
    await expectGrid(page, [...expected]);
    await tap(page, 'filter-sheet-clear');
  }
  await tap(page, 'order-fewestWears');
  await expectGrid(page, [a, c, d, b]);
  await tap(page, 'order-newest', 'filter-chip-paris', 'filter-sheet-show');
  await expectGrid(page, [c, a]);

  await expect(page.getByTestId('filter-active-custom')).toHaveText('Paris');
  await expect(page.getByTestId('lookbook-grid')).toContainText(/2 Looks\s*newest first/);
  await tap(page, 'filter-active-custom');
  await expectGrid(page, [d, c, b, a]);
});

test('search covers notes, tags and pieces, without case or accents', async ({
  page,
  client,
  openAs,
}) => {
  const [a, b, c, d] = await addLooks(client, WARDROBE);
  await openAs(client);
  await tap(page, 'lookbook-search-open');
  await page.keyboard.type('SLEEVES');
  await expectGrid(page, [a]);
  await page.getByTestId('lookbook-search').fill('páris');
  await expectGrid(page, [a, c]);
  await page.getByTestId('lookbook-search').fill('crepe');
  await expectGrid(page, [d]);
  await tap(page, 'lookbook-search-close');
  await expectGrid(page, [a, b, c, d]);
});

test("a stylist's Looks carry their name and can be filtered for", async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  await addLooks(client, [{}]);
  await book(client, stylist, 'in_progress');
  const [styled] = await addLooks(stylist, [{ ownerId: client.id, notes: 'Tuck it in' }]);
  await openAs(client);
  await expect(tile(page, styled)).toHaveAccessibleName(
    new RegExp(`Styled by ${stylist.user.displayName}`),
  );
  await tap(page, 'filter-summary', 'filter-chip-byStylist', 'filter-sheet-show');
  await expectGrid(page, [styled]);
});

test.describe('a long press selects several Looks', () => {
  let looks;
  test.beforeEach(async ({ page, client, openAs }) => {
    looks = await addLooks(client, WARDROBE);
    await openAs(client);
    await longPress(tile(page, looks[0]));
    await tile(page, looks[1]).tap();
    await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  });

  test('to add tags and pieces', async ({ page, client }) => {
    await expectAccessible(page);
    await tap(page, 'selection-tag', 'tag-sheet-tags-travel');
    await page
      .getByTestId('tag-sheet')
      .getByRole('textbox', { name: 'Pieces' })
      .fill('black blazer');
    await tap(page, 'tag-sheet-add');
    const added = { occasionTags: ['work', 'travel'], pieces: ['black blazer'] };
    await expectOnServer(client, looks[0], { ...added, customTags: ['Paris'] });
    await expectOnServer(client, looks[1], added);
    await expectOnServer(client, looks[2], { occasionTags: ['casual'], pieces: [] });
  });

  test('and says so when one has no room for the tags', async ({ page }) => {
    await tap(page, 'selection-tag');
    await page
      .getByTestId('tag-sheet')
      .getByRole('textbox', { name: 'Custom tags' })
      .fill('a,b,c,d,e,f,g,h,i,j');
    await tap(page, 'tag-sheet-add');
    await expect(page.getByTestId('tag-sheet-error')).toHaveText(
      "That doesn't fit 1 of the Looks. A Look can have at most 10 custom tags.",
    );
  });

  test('to archive them, and later to restore them', async ({ page, client }) => {
    await tap(page, 'selection-archive');
    await expectGrid(page, looks.slice(2));
    await expectOnServer(client, looks[1], { archived: true, wearCount: 2 });

    await tap(page, 'filter-summary', 'filter-chip-archived', 'filter-sheet-show');
    await expectGrid(page, looks.slice(0, 2));
    await tap(page, 'selection-start', 'selection-all', 'selection-restore', 'filter-clear');
    await expectGrid(page, looks);
  });

  test('to delete them, but never one that a filter hides', async ({ page, client }) => {
    await tap(page, 'selection-delete');
    await expect(page.getByTestId('delete-dialog')).toContainText('Their photos and 2 wears');
    await tap(
      page,
      'delete-dialog-cancel',
      'filter-chip-cosy',
      'selection-delete',
      'delete-dialog-confirm',
    );
    await expect(page.getByTestId('toast')).toHaveText('Look deleted');
    await tap(page, 'filter-clear');
    await expectGrid(page, [looks[0], looks[2], looks[3]]);
    await expect.poll(async () => (await client.get('/looks')).body.looks.length).toBe(3);
  });
});

test('a first sync that fails says so, and recovers', async ({ page, client, openAs }) => {
  const looks = await addLooks(client, [{}]);
  await page.context().route('**/api/v1/sync*', route => route.abort('internetdisconnected'));
  await openAs(client);
  await expect(page.getByTestId('load-failed')).toContainText("can't be reached");
  await expect(page.getByTestId('load-retry')).toBeVisible();
  await page.context().unrouteAll();
  await expectGrid(page, looks);
});

test('a control shows a press while it is held, and not after a press that slid off', async ({
  page,
  client,
  openAs,
}) => {
  await addLooks(client, WARDROBE);
  await openAs(client);
  const chip = page.getByTestId('filter-chip-work');
  const look = () =>
    chip.evaluate(button => getComputedStyle(button).transform + getComputedStyle(button).opacity);
  await chip.hover();
  const atRest = await look();

  await page.mouse.down();
  await expect.poll(look).not.toBe(atRest);
  await page.mouse.move(0, 0);
  await page.mouse.up();
  await expect.poll(look).toBe(atRest);
  await expect(chip).not.toBeChecked();
});
