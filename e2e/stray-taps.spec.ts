import {
  addLooks,
  daysAgo,
  doubleTap,
  expect,
  expectOnServer,
  expectWornDays,
  tap,
  test,
} from './support';

test('a double tap removes one wear, archives once, and leaves the notes only', async ({
  page,
  client,
  openAs,
}) => {
  const days = [1, 2, 3, 4, 5, 6].map(daysAgo);
  const [look] = await addLooks(client, [{ wornOn: days }]);
  await openAs(client, `/looks/${look.id}`);
  await doubleTap(page.getByTestId('look-archive'), page.getByTestId('look-restore'));
  await doubleTap(page.getByTestId(`look-worn-remove-${days[0]}`), page.getByText('5 wears'));
  await tap(page, 'look-notes-edit');
  await doubleTap(page.getByTestId('look-notes-done'), page.getByTestId('look-wear-today'));

  await tap(page, 'look-favourite');
  await expectOnServer(client, look, { favourite: true, archived: true });
  await expectWornDays(client, days.slice(1));
});

test('a double tap on a low wear button does not undo, but Wear today takes two', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, Array(12).fill({}));
  await openAs(client, `/looks/${looks[0].id}`);
  await doubleTap(page.getByTestId('look-wear-today'), page.getByTestId('toast'));
  await expect(page.getByTestId('toast')).toContainText('Already logged today');

  await page.setViewportSize({ width: 390, height: 698 });
  await page.goto('/');
  const underUndo = { x: 352, y: 592 };
  await doubleTap(page.getByTestId('filter-summary'), page.getByTestId('toast-undo'), underUndo);
  const { x, y } = await page.getByTestId('toast-undo').boundingBox();
  expect(Math.hypot(x + 22 - underUndo.x, y + 22 - underUndo.y)).toBeLessThan(20);
  await expectOnServer(client, looks[9], { wearCount: 1 });
});

test('Undo covers every removal under its toast, whose place then stays safe a moment', async ({
  page,
  client,
  openAs,
}) => {
  const days = [1, 2, 3].map(daysAgo);
  const [look] = await addLooks(client, [{ wornOn: days }]);
  await page.clock.install();
  await openAs(client, `/looks/${look.id}`);
  await page.getByTestId(`look-worn-remove-${days[0]}`).scrollIntoViewIfNeeded();
  await tap(page, `look-worn-remove-${days[2]}`, `look-worn-remove-${days[0]}`);
  await expect(page.getByTestId('toast')).toContainText('2 removals');
  await tap(page, 'toast-undo');
  await expect(page.getByTestId('look-wear-count')).toHaveText('3 wears');
  await expectWornDays(client, days);

  await tap(page, `look-worn-remove-${days[2]}`);
  const undo = await page.getByTestId('toast-undo').boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 4000);
  await expect(page.getByTestId('toast')).toBeHidden();
  const beneath = ({ x, y }) => document.elementFromPoint(x + 20, y + 20).dataset.testid;
  expect(await page.evaluate(beneath, undo)).toBe('toast-guard');
});
