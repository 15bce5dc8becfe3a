import { addLooks, expect, longPress, tap, test, tile } from './support';

/** How many steps of Back lie behind the page. */
const stepsBehind = page => page.evaluate(() => navigation.currentEntry.index);
const expectSteps = (page, steps) => expect.poll(() => stepsBehind(page)).toBe(steps);

let look, atHome;

test.beforeEach(async ({ page, client, openAs }) => {
  [look] = await addLooks(client, [{}]);
  await openAs(client);
  await expect(tile(page, look)).toBeVisible();
  atHome = await stepsBehind(page);
});

test('Back closes a sheet, the menu or a dialog, and only that', async ({ page }) => {
  for (const [opener, layer] of [
    ['filter-summary', 'filter-sheet'],
    ['header-menu', 'menu'],
  ]) {
    await tap(page, opener);
    await page.getByTestId(layer).tap({ trial: true });
    await page.goBack();
    await expect(page.getByTestId(layer)).toBeHidden();
    await expect(tile(page, look)).toBeVisible();
  }

  await tile(page, look).tap();
  await tap(page, 'look-delete');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('look-detail')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/');
});

test('Back takes layers off one by one', async ({ page }) => {
  await longPress(tile(page, look));
  await tap(page, 'selection-delete');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(tile(page, look)).toBeChecked();
  await page.goBack();
  await expect(page.getByTestId('selection-start')).toBeVisible();
  await expectSteps(page, atHome);
});

test('a layer closed by its button or by a reload leaves no step behind, even after Forward', async ({
  page,
}) => {
  await tap(page, 'filter-summary');
  await expectSteps(page, atHome + 1);
  await tap(page, 'filter-sheet-close');
  await expectSteps(page, atHome);
  await expect(page.getByTestId('filter-sheet')).toBeHidden();

  await page.goForward();
  await expectSteps(page, atHome);
  await tile(page, look).tap();
  await expectSteps(page, atHome + 1);

  await page.goBack();
  await expectSteps(page, atHome);
  await tap(page, 'filter-summary');
  await expectSteps(page, atHome + 1);
  await page.reload();
  await expect(tile(page, look)).toBeVisible();
  await expectSteps(page, atHome);
});

test('a change of screen from inside a layer leaves no step behind', async ({ page }) => {
  const openMenu = () => page.getByRole('button', { name: 'Open menu' }).tap();
  await tap(page, 'nav-worn');
  await openMenu();
  await tap(page, 'menu-insights');
  await expect(page).toHaveURL('/insights');
  await page.goBack();
  await expect(page).toHaveURL('/worn');
  await expect(page.getByTestId('menu')).toBeHidden();
  await tap(page, 'nav-lookbook');
  await expect(page).toHaveURL('/');
  await expectSteps(page, atHome);

  await tile(page, look).tap();
  await tap(page, 'look-delete', 'delete-dialog-confirm');
  await expect(page.getByTestId('lookbook-empty')).toBeVisible();
  await expectSteps(page, atHome);
});
