import { PASSWORD } from '../server/test/support/caller';
import { addLooks, expect, expectAccessible, expectGrid, goOffline, tap, test } from './support';

async function fill(page, fields: Record<string, string>) {
  for (const [testId, text] of Object.entries(fields)) await page.getByTestId(testId).fill(text);
}

test('sign-up names what is wrong beside each field, then opens an empty lookbook', async ({
  page,
  client,
}) => {
  await page.goto('/');
  await expectAccessible(page);
  await tap(page, 'welcome-sign-up');
  await fill(page, { 'sign-up-email': 'sample', 'sign-up-password': 'short' });
  await tap(page, 'sign-up-submit');
  await expect(page.getByTestId('sign-up-name-error')).toContainText('cannot be empty');
  await expect(page.getByTestId('sign-up-email-error')).toContainText('name@example.com');
  await expect(page.getByTestId('sign-up-password-error')).toContainText('at least 8');
  await expectAccessible(page);

  await fill(page, {
    'sign-up-name': 'Sample Client',
    'sign-up-email': client.email,
    'sign-up-password': PASSWORD,
  });
  await tap(page, 'sign-up-submit');
  await expect(page.getByTestId('sign-up-email-error')).toContainText('already');

  await fill(page, { 'sign-up-email': ' New@Example.com ' });
  await tap(page, 'sign-up-submit');
  await expect(page.getByTestId('lookbook-add-first')).toHaveText('Add your first Look');
  await expectAccessible(page);
});

test('a stylist needs a good invite code', async ({ page }) => {
  await page.goto('/sign-up');
  await tap(page, 'sign-up-role-stylist');
  await fill(page, {
    'sign-up-invite-code': 'not a code',
    'sign-up-name': 'Sample Stylist',
    'sign-up-email': 'stylist@example.com',
    'sign-up-password': PASSWORD,
  });
  await tap(page, 'sign-up-submit');
  await expect(page.getByTestId('sign-up-invite-code-error')).toContainText('invite');
  await expect(page.getByTestId('sign-up-name')).toHaveValue('Sample Stylist');
});

test('sign-in explains a refusal and a lost connection, and sign-out returns to Welcome', async ({
  page,
  client,
}) => {
  const looks = await addLooks(client, [{}]);
  await page.goto('/');
  await tap(page, 'welcome-sign-in');
  await fill(page, { 'sign-in-email': client.email, 'sign-in-password': 'wrong password' });
  await tap(page, 'sign-in-submit');
  await expect(page.getByTestId('sign-in-error')).toContainText('password');

  await fill(page, { 'sign-in-password': PASSWORD });
  await goOffline(page);
  await tap(page, 'sign-in-submit');
  await expect(page.getByTestId('sign-in-error')).toContainText("can't be reached");
  await page.context().setOffline(false);
  await page.getByTestId('sign-in-password').press('Enter');
  await expectGrid(page, looks);

  await tap(page, 'header-menu', 'menu-sign-out', 'sign-out-confirm');
  await expect(page.getByTestId('welcome-sign-in')).toBeVisible();
});
