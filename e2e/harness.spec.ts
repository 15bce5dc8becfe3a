import { countTaps, expect, expectAccessible, test } from './support';

test('the harness notices console errors and crashes, but not a refused call', async ({
  page,
  faults,
}) => {
  await page.goto('/');
  await page.evaluate(async () => {
    await fetch('/api/v1/looks');
    console.error('on purpose');
    setTimeout(() => {
      throw new Error('on purpose');
    });
  });
  await expect
    .poll(() => faults.unexpected)
    .toEqual([expect.stringMatching(/^Console error/), expect.stringMatching(/^Uncaught/)]);
  faults.allow(/on purpose/);
});

test('the harness counts taps, and a second device is a phone of its own', async ({
  page,
  client,
  openDevice,
}) => {
  const other = await openDevice(client);
  await page.goto('/');
  await expect(other.getByTestId('nav-lookbook')).toBeVisible();
  expect(other.viewportSize()).toEqual({ width: 390, height: 844 });
  await expectAccessible(page);
  expect(await countTaps(page, () => page.getByTestId('welcome-sign-in').tap())).toBe(1);
});
