import { addLooks, daysAgo, expect, expectOnServer, test } from './support';

const scrolled = list => list.evaluate(element => element.scrollTop);
const wearButton = (page, look) => page.getByTestId(`look-wear-${look.id}`);

async function openLongHistory(client, openAs) {
  const wornOn = Array.from({ length: 60 }, (_, day) => daysAgo(day + 1));
  const [{ wears }] = await addLooks(client, [{ wornOn }]);
  await openAs(client, '/worn');
  return wears;
}

async function pageDownPast(page, list, offset) {
  await expect(async () => {
    await page.keyboard.press('PageDown');
    expect(await scrolled(list)).toBeGreaterThan(offset);
  }).toPass({ intervals: [300], timeout: 15_000 });
}

test('a key never logs the Look that has taken the place of the focused one', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, Array(60).fill({}));
  await openAs(client);
  await expect(page.getByTestId('lookbook-count')).toHaveText('60 Looks');
  await wearButton(page, looks[0]).focus();
  await pageDownPast(page, page.getByTestId('lookbook-grid'), 2200);
  await expect(page.locator('button:focus')).toHaveCount(0);
  await page.keyboard.press('Enter');

  // Wears reach the server in order, so a stray one would be there before this one.
  await wearButton(page, looks[50]).click();
  await expectOnServer(client, looks[50], { wearCount: 1 });
  expect((await client.get('/wears')).body.wears).toHaveLength(1);
});

test('keys go on scrolling the history past the focused row, and its sticking month hides none', async ({
  page,
  client,
  openAs,
}) => {
  const wears = await openLongHistory(client, openAs);
  await page.getByTestId(`wear-row-${wears[0].id}`).focus();
  await pageDownPast(page, page.getByTestId('worn-list'), 3000);

  const list = page.getByTestId('worn-list');
  await list.evaluate(element => (element.scrollTop = 9000));
  await page.getByTestId(`wear-row-${wears[59].id}`).focus();
  const isUncovered = control => {
    const { x, y, width, height } = control.getBoundingClientRect();
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  for (let step = 0; step < 60; step++) {
    await page.keyboard.press('Shift+Tab');
    await expect.poll(() => page.locator(':focus').evaluate(isUncovered)).toBe(true);
  }
});
