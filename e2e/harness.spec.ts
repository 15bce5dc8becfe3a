import { expect, test } from './support';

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
