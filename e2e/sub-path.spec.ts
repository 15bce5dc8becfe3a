import { expect, test } from './support';

test("behind a proxy's sub-path the page says what it needs", async ({ page, server, faults }) => {
  const notice = page.getByText('needs its own host');
  faults.allow(/404/);
  await page.route('**/assets/**', route => route.fulfill({ status: 404 }));
  await page.goto(`${server.url}/lookbook/`);
  await expect(notice).toBeVisible();

  await page.unrouteAll();
  await page.goto(server.url);
  await expect(page.getByTestId('welcome-sign-in')).toBeVisible();
  await expect(notice).toBeHidden();
});
