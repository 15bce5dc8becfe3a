import {
  addLooks,
  book,
  daysAgo,
  expect,
  expectAccessible,
  goOffline,
  idsOnScreen,
  test as base,
} from './support';

const worn = (...days: number[]) => days.map(daysAgo);

/** 12 wears in 90 days: suit 7, knit 3, denim 2. The blazer is worn twice on day 1. */
const PLANS = {
  suit: {
    tags: ['work', 'cold'],
    pieces: ['black blazer', 'loafers'],
    wornOn: worn(1, 8, 15, 22, 36, 43, 50),
  },
  knit: { tags: ['work', 'cold'], pieces: ['Black Blazer'], wornOn: worn(1, 40, 89) },
  denim: { tags: ['casual', 'cosy'], pieces: ['jeans', 'navy blazer'], wornOn: worn(33, 40) },
  gown: { tags: ['evening'], pieces: ['silk dress'], wornOn: worn(90), favourite: true },
  spare: {
    tags: ['evening'],
    notes: 'With the camel scarf.',
    createdAt: `${daysAgo(60)}T12:00:00Z`,
  },
};

const test = base.extend<{ ids: Record<keyof typeof PLANS, string> }>({
  ids: async ({ client }, use) => {
    const looks = await addLooks(client, Object.values(PLANS));
    await use(Object.fromEntries(Object.keys(PLANS).map((name, n) => [name, looks[n].id])));
  },
});

async function expectBehind(page, testId: string, lookIds: string[]) {
  await page.getByTestId(testId).click();
  await expect.poll(() => idsOnScreen(page)).toEqual(lookIds);
  await page.goBack();
}

test('each card gives its figure, and each figure opens its Looks', async ({
  page,
  client,
  ids,
  openAs,
}) => {
  await openAs(client, '/worn');
  await page.getByTestId('worn-insights').click();

  await expect(page.getByTestId('rotation-share')).toHaveText(/60%.*3\sof\s5/);
  await expect(page.getByTestId('rotation-gap')).toContainText('7 days');
  await expect(page.getByTestId('style-sentence')).toHaveText(
    'Work Looks are 40% of your lookbook but 83% of what you wear.',
  );
  await expect(page.getByTestId('style-tag-evening')).toHaveAccessibleName(/^Evening: 0%, 40%/);
  expect(await idsOnScreen(page, 'skipped-look-')).toEqual([ids.gown, ids.spare]);
  await expect(page.getByTestId('top-piece-black blazer')).toContainText('9 wears');
  await expect(page.getByTestId('gap-work-cold')).toContainText('10 wears, and 2 Looks');
  await expectAccessible(page);

  await expectBehind(page, 'rotation-share', [ids.suit, ids.knit, ids.denim]);
  await expectBehind(page, 'rotation-gap', [ids.suit, ids.knit, ids.denim]);
  await expectBehind(page, 'style-tag-evening', [ids.spare, ids.gown]);
  await expectBehind(page, 'skipped-card-all', [ids.gown, ids.spare]);
  await expectBehind(page, 'gap-work-cold', [ids.suit, ids.knit]);

  await page.getByTestId('style-category-mood').click();
  await expect(page.getByTestId('style-sentence')).toContainText('closely follows');
  await page.getByTestId('gap-add-work-cold').click();
  await expect(page.getByRole('checkbox', { name: 'Cold' })).toBeChecked();
});

test("the chart's bars are named with their figures and open that month's Looks", async ({
  page,
  client,
  openAs,
}) => {
  await page.clock.setFixedTime('2026-03-20T12:00:00Z');
  const [look] = await addLooks(client, [
    { wornOn: ['2026-02-01', '2026-02-28'] },
    { wornOn: ['2026-03-01'] },
  ]);
  await openAs(client, '/insights');
  await expect(page.getByTestId('rotation-month-2026-02')).toHaveAccessibleName(
    'Feb: 1 Look worn in February 2026',
  );
  await expectBehind(page, 'rotation-month-2026-02', [look.id]);
});

test('the period changes the figures, offline too, and survives a reload', async ({
  page,
  context,
  client,
  ids,
  openAs,
}) => {
  await openAs(client, '/insights');
  await page.getByTestId(`skipped-look-${ids.gown}`).waitFor();
  await goOffline(page);
  await page.getByTestId('insights-period-30d').click();
  await expect(page.getByTestId('rotation-share')).toContainText('40%');
  await expect(page.getByTestId('style-card-hint')).toContainText('5 more wears');

  await context.setOffline(false);
  await page.getByTestId('insights-period-1y').click();
  await page.reload();
  await expect(page.getByTestId('rotation-share')).toContainText('80%');
});

test('without history it says what would fill it and claims nothing', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client, '/insights?period=nonsense');
  await expect(page.getByTestId('insights-empty')).toBeVisible();
  await expectAccessible(page);
});

test('money leads to the unworn pieces, and the review lets a Look go, with Undo', async ({
  page,
  client,
  ids,
  openAs,
}) => {
  await client.patch('/pieces/silk%20dress', { priceCents: 24000, currency: 'USD' });
  await client.patch('/pieces/loafers', { priceCents: 7000, currency: 'USD' });
  await openAs(client, '/insights');
  await expect(page.getByTestId('best-cost-piece')).toHaveText(/loafers.*\$10 a wear/);
  await expect(page.getByTestId('idle-money')).toContainText('$240');
  await page.getByTestId('idle-money').click();
  await expect(page.getByTestId('idle-piece-silk dress')).toContainText('$240');
  await page.goBack();

  await page.getByTestId('insights-review').click();
  await expect(page.getByTestId(`review-look-${ids.gown}`)).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('review-let-go').click();
  await expect(page.getByTestId(`review-look-${ids.spare}`)).toBeVisible();
  await expect.poll(async () => (await client.get(`/looks/${ids.gown}`)).body.archived).toBe(true);
  await page.getByTestId('review-next').click();
  await expect(page.getByTestId('review-done')).toBeVisible();
  await page.getByTestId('toast-undo').click();
  await expect(page.getByTestId(`review-look-${ids.gown}`)).toBeVisible();
});

test('a price is read as typed, refused with its cause, and gives cost per wear', async ({
  page,
  client,
  ids,
  openAs,
}) => {
  await openAs(client, '/pieces');
  await page.getByTestId('pieces-order').click();
  await page.getByTestId('pieces-order-leastWorn').click();
  await expect.poll(async () => (await idsOnScreen(page, 'piece-tile-'))[0]).toBe('silk dress');
  await expectAccessible(page);
  await page.getByTestId('piece-tile-black blazer').click();
  await expect
    .poll(async () => (await idsOnScreen(page)).sort())
    .toEqual([ids.suit, ids.knit].sort());
  await expectAccessible(page);

  const setPrice = async (typed: string) => {
    await page.getByTestId('price-amount').fill(typed);
    await page.getByTestId('price-save').click();
  };
  await page.getByTestId('piece-price').click();
  await setPrice('1.299');
  await expect(page.getByTestId('price-amount-error')).toContainText('thousands or decimals');
  await expect(page.getByTestId('price-amount')).toHaveValue('1.299');
  await setPrice('1,299.00');
  await expect(page.getByTestId('piece-price')).toHaveText('$144.33a wear · $1,299 paid');

  await page.getByTestId('piece-price').click();
  await setPrice('49,90 €');
  await expect(page.getByTestId('piece-price')).toHaveText('€5.54a wear · €49.90 paid');
  await expect
    .poll(async () => (await client.get('/sync')).body.pieces)
    .toMatchObject([{ priceCents: 4990, currency: 'EUR' }]);

  await page.goto('/piece?name=jeans');
  await page.getByTestId('piece-price').click();
  await expect(page.getByTestId('price-currency')).toHaveValue('EUR');
  await page.goto('/piece?name=black%20blazer');
  await page.getByTestId('piece-price').click();
  await page.getByTestId('price-remove').click();
  await expect(page.getByTestId('piece-price')).toContainText('Add price');
});

test("a first price takes the locale's currency and decimal mark", async ({
  client,
  ids,
  openDevice,
}) => {
  const page = await openDevice(client, '/piece?name=jeans', { locale: 'de-DE' });
  await page.getByTestId('piece-looks').getByTestId(`look-tile-${ids.denim}`).waitFor();
  await page.getByTestId('piece-price').click();
  await page.getByTestId('price-amount').fill('1.299');
  await page.getByTestId('price-save').click();
  await expect(page.getByTestId('piece-price')).toContainText(/649,50\s€/);
});

test('a piece is renamed, merged and added to many Looks', async ({
  page,
  client,
  ids,
  openAs,
}) => {
  const piecesOf = async id => (await client.get(`/looks/${id}`)).body.pieces;
  await client.patch('/pieces/navy%20blazer', { priceCents: 20000, currency: 'USD' });
  await client.patch('/pieces/black%20blazer', { priceCents: 1500, currency: 'USD' });
  await openAs(client, '/piece?name=navy%20blazer');

  await page.getByTestId('piece-rename').click();
  await page.getByTestId('rename-name').fill('  ');
  await page.getByTestId('rename-save').click();
  await expect(page.getByTestId('rename-name-error')).toHaveText('A piece needs a name.');
  const awkward = '50% wool / silk & co? blazer';
  await page.getByTestId('rename-name').fill(awkward);
  await page.getByTestId('rename-save').click();
  await expect.poll(() => piecesOf(ids.denim)).toEqual(['jeans', awkward]);
  await page.reload();
  await expect(page.getByTestId('piece-name')).toHaveText(awkward);

  await page.getByTestId('piece-rename').click();
  await page.getByTestId('rename-into-black blazer').click();
  await expect(page.getByTestId('rename-merge-notice')).toBeVisible();
  await expect(page.getByTestId('rename-save')).toBeDisabled();
  await page.getByTestId(`rename-price-${awkward}`).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(page.getByTestId('piece-price')).toContainText('$200 paid');
  await expect(page.getByTestId('piece-wears')).toContainText('10 wears');
  await expect.poll(() => piecesOf(ids.denim)).toEqual(['jeans', 'black blazer']);

  await page.getByTestId('piece-add-to-looks').click();
  for (const id of [ids.gown, ids.spare]) await page.getByTestId(`look-tile-${id}`).last().click();
  await page.getByTestId('add-to-looks-save').click();
  await expect(page.getByTestId('piece-tab-looks')).toHaveText('5 Looks');
  await expect.poll(() => piecesOf(ids.gown)).toEqual(['silk dress', 'black blazer']);

  await page.getByTestId('piece-wears').click();
  await expect(page.getByTestId(/^wear-row-/).first()).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('piece-history')).toBeVisible();
});

test('before you buy shows what I own like it, its Looks, and how often and lately it was worn', async ({
  page,
  client,
  ids,
  openAs,
}) => {
  await openAs(client, '/before-you-buy');
  const query = page.getByTestId('buy-query');
  await query.fill('Black blazers');
  await expect(page.getByTestId('buy-verdict-owned')).toHaveText(
    /own one like it9 wears.*Yesterday/,
  );
  await expect(page.getByTestId('buy-similar-navy blazer')).toContainText('2 wears');
  await expect.poll(() => idsOnScreen(page)).toEqual([ids.suit, ids.knit, ids.denim]);
  await expectAccessible(page);

  await query.fill('camel scarf');
  await expect.poll(() => idsOnScreen(page)).toEqual([ids.spare]);
  await query.fill('black boots');
  await expect(page.getByTestId('buy-verdict-none')).toBeVisible();
});

test('a stylist reads the same figures, without prices or a way to change anything', async ({
  page,
  client,
  stylist,
  ids,
  openAs,
}) => {
  await client.patch('/pieces/loafers', { priceCents: 7000, currency: 'USD' });
  await book(client, stylist, 'in_progress');
  await openAs(stylist, `/worn?ownerId=${client.id}`);
  await expect(page.getByTestId(`most-worn-${ids.suit}`)).toBeVisible();
  await expect(page.getByTestId(/^wear-remove-/)).toHaveCount(0);

  await page.getByTestId('worn-calendar').click();
  await expect(page.getByTestId('calendar-summary')).toBeVisible();
  await expect(page.getByRole('button', { name: /Pick a Look/ })).toHaveCount(0);
  await page.goBack();

  await page.getByTestId('worn-insights').click();
  await expect(page.getByTestId('style-sentence')).toContainText('83% of what they wear');
  await expect(page.getByTestId('insights-cards')).not.toContainText(/\$|\b(you|your|my)\b/i);
  await page.getByTestId('top-piece-loafers').click();
  await expect(page.getByTestId('piece-wears')).toContainText('7 wears');
  await expect(page.getByTestId(/^piece-(price|rename|add-to-looks)$/)).toHaveCount(0);
  await page.goBack();

  await page.getByTestId('gap-work-cold').click();
  await page.getByTestId('board-piece-jeans').click();
  await page.getByTestId('board-next').click();
  await expect(page.getByRole('checkbox', { name: 'Cold' })).toBeChecked();
});

test("a stylist without a service sees none of a client's history", async ({
  page,
  client,
  stylist,
  ids,
  openAs,
}) => {
  await openAs(stylist, `/worn?ownerId=${client.id}`);
  await expect(page.getByTestId('lookbook-ended')).toBeVisible();
  await expect(page.getByTestId(`most-worn-${ids.suit}`)).toBeHidden();
});
