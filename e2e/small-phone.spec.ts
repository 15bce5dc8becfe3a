import { addLooks, daysAgo, expect, test } from './support';
import { addFromLibrary } from './support/capture';

test.use({ viewport: { width: 320, height: 568 } });

test('the first Look can be added without scrolling, and no toast covers the offer of its draft', async ({
  page,
  client,
  openAs,
}) => {
  await openAs(client);
  await expect(page.getByTestId('lookbook-add-first')).toBeInViewport({ ratio: 1 });

  await addFromLibrary(page);
  await expect(page.getByTestId('look-form-photo')).toBeVisible();
  await page.getByTestId('header-back').tap();
  await expect(page.getByTestId('draft-continue')).toBeVisible();
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test("a tile's longest badge is not cut", async ({ page, client, openAs }) => {
  await addLooks(client, [{ favourite: true, wornOn: [daysAgo(310)] }]);
  await openAs(client, '/insights');
  const badge = page.getByTestId(/^skipped-look-/).getByText('10 months ago');
  const hidden = await badge.evaluate(text => [
    text.scrollWidth - text.clientWidth,
    text.scrollHeight - text.clientHeight,
  ]);
  expect(hidden).toEqual([0, 0]);
});

test('the largest price stays on one line', async ({ page, client, openAs }) => {
  await addLooks(client, [{ pieces: ['tiara'] }]);
  await client.patch('/pieces/tiara', { priceCents: 1_999_999_999, currency: 'CHF' });
  await openAs(client, '/piece?name=tiara');
  const price = page.getByTestId('piece-price').getByText('19,999,999.99');
  const oneLine = await page.getByTestId('piece-name').boundingBox();
  await expect(price).toBeInViewport({ ratio: 1 });
  expect((await price.boundingBox()).height).toBe(oneLine.height);
});
