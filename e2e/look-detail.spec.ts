import type { Page } from '@playwright/test';
import { book, takeStep } from '../server/test/support/services';
import {
  addLooks,
  daysAgo,
  expect,
  expectAccessible,
  expectGrid,
  expectOnServer,
  expectWornDays,
  swipe,
  tap,
  test,
  tile,
} from './support';
import { draftHolds } from './support/capture';

const expectShowing = (page: Page, look: { id: string }) =>
  expect(page).toHaveURL(new RegExp(`/looks/${look.id}`));

async function spreadFingers(page: Page, from: number, to: number) {
  const box = await page.getByTestId('look-photo').boundingBox();
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const gap = from + ((to - from) * step) / 10;
    const touchPoints = [-1, 1].map((side, id) => ({
      id,
      x: box.x + (box.width + side * gap) / 2,
      y: box.y + box.height / 2,
    }));
    await touch.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('it shows the author, the count, the last wear and every wear date', async ({
  page,
  client,
  openAs,
}) => {
  const wornOn = [3, 10, 17, 24, 31, 38, 45].map(daysAgo);
  const [look] = await addLooks(client, [
    { tags: ['work', 'Paris'], pieces: ['black blazer'], wornOn },
  ]);
  await openAs(client, `/looks/${look.id}`);
  await expect(page.getByTestId('look-last-worn')).toHaveText('Last worn 3 days ago');
  await expect(page.getByTestId('look-wear-count')).toHaveText('7 wears');
  await expect(page.getByTestId('look-author')).toContainText('Added by you');
  await expect(page.getByTestId('look-tags')).toHaveText('WorkParis');
  await expect(page.getByTestId('look-discuss')).toBeHidden();
  await expectAccessible(page);

  await tap(page, 'look-favourite');
  await expectOnServer(client, look, { favourite: true });

  await tap(page, 'look-wears-all');
  const sheet = page.getByTestId('look-wears-sheet');
  for (const day of wornOn) await expect(sheet.getByTestId(`look-worn-${day}`)).toBeVisible();
  await sheet.getByTestId(`look-worn-remove-${wornOn[6]}`).tap();
  await expect(page.getByTestId('look-wear-count')).toHaveText('6 wears');
  await tap(page, 'toast-undo');
  await expect(page.getByTestId('look-wear-count')).toHaveText('7 wears');
  await expectWornDays(client, wornOn);

  await tap(page, 'look-piece-black blazer');
  await expect(page.getByRole('heading', { name: 'black blazer' }).first()).toBeVisible();
});

test('a swipe goes to the neighbours in the filtered order, which a wear does not disturb', async ({
  page,
  client,
  openAs,
}) => {
  const [a, , c, d] = await addLooks(client, [{}, { tags: ['casual'] }, {}, {}]);
  await openAs(client);
  await tap(page, 'filter-chip-work', `look-tile-${a.id}`);
  await swipe(page.getByTestId('look-photo'), -200);
  await expectShowing(page, c);
  await tap(page, 'look-wear-today');
  await expect(page.getByTestId('look-last-worn')).toHaveText('Worn today');
  await expect(page.getByRole('heading', { name: '2 of 3' })).toBeVisible();
  await tap(page, 'look-next');
  await expectShowing(page, d);
  await expect(page.getByTestId('look-next')).toBeHidden();
  await swipe(page.getByTestId('look-photo'), 200);
  await expectShowing(page, c);
  await page.goBack();
  await expectGrid(page, [a, d, c]);
});

test('a pinch zooms the photo, and a drag then pans it', async ({ page, client, openAs }) => {
  const [look] = await addLooks(client, [{}, {}]);
  await openAs(client);
  await tile(page, look).tap();
  const picture = () => page.getByTestId('look-photo-zoom').boundingBox();
  const { width } = await picture();

  await spreadFingers(page, 80, 300);
  await expect.poll(async () => (await picture()).width).toBeGreaterThan(1.5 * width);
  await expect(page.getByTestId('look-next')).toBeHidden();
  const { x } = await picture();
  await swipe(page.getByTestId('look-photo'), -200);
  await expect.poll(async () => (await picture()).x).toBeLessThan(x - 50);
  await expectShowing(page, look);

  await page.getByTestId('look-photo').dblclick();
  await expect.poll(async () => (await picture()).width).toBe(width);
});

test.describe('notes', () => {
  let look;
  test.beforeEach(async ({ page, client, openAs }) => {
    [look] = await addLooks(client, [{ notes: 'Old' }, {}]);
    await openAs(client);
    await tap(page, `look-tile-${look.id}`, 'look-notes-edit');
  });

  test('are edited in place, and saved by Done, either Back or going to the next Look', async ({
    page,
    client,
  }) => {
    const reopen = () => tap(page, `look-tile-${look.id}`, 'look-notes-edit');
    let notes = 'Old';
    for (const [leave, resume] of [
      [() => tap(page, 'look-notes-done'), () => tap(page, 'look-notes-edit')],
      [() => tap(page, 'header-back'), reopen],
      [() => page.goBack(), reopen],
      [() => tap(page, 'look-next')],
    ]) {
      const added = '\n<b>Roll</b> the sleeves 👔 “twice”';
      await expect(page.getByTestId('look-notes-field')).toBeFocused();
      await page.keyboard.insertText(added);
      await leave();
      await expect(page.getByTestId('look-notes-field')).toBeHidden();
      notes += added;
      await expectOnServer(client, look, { notes });
      await resume?.();
    }
  });

  test('that are too long are kept until they fit, with the reason in view', async ({
    page,
    client,
  }) => {
    const tooLong = 'word '.repeat(402);
    await page.getByTestId('look-notes-field').fill(tooLong);
    await expect(page.getByTestId('look-notes-field-error')).toContainText(
      'at most 2000 characters',
    );
    await expect(page.getByTestId('look-notes-field-error')).toBeInViewport({ ratio: 1 });
    await tap(page, 'header-back');
    await expect(page.getByTestId('toast')).toContainText("aren't saved yet");
    await draftHolds(page, tooLong);
    await page.reload();
    await tile(page, look).tap();
    await expect(page.getByTestId('look-notes-field')).toHaveValue(tooLong);
    await page.getByTestId('look-notes-field').fill('Short');
    await tap(page, 'look-notes-done');
    await expectOnServer(client, look, { notes: 'Short' });
  });

  test('that change elsewhere meanwhile leave the typing alone, and ask once', async ({
    page,
    client,
  }) => {
    await page.keyboard.insertText(' and mine');
    await client.patch(`/looks/${look.id}`, { notes: 'Old and theirs', pieces: ['belt'] });
    await expect(page.getByTestId('look-piece-belt')).toBeAttached();
    await page.keyboard.insertText(' too');
    await expect(page.getByTestId('look-notes-field')).toHaveValue('Old and mine too');
    await tap(page, 'look-notes-done', 'look-parked-review');
    await expect(page.getByTestId(/^sync-write-/)).toHaveCount(1);
    await expectOnServer(client, look, { notes: 'Old and theirs' });
  });
});

test('Delete says how many wears will go and offers Archive, which can be restored', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{ wornOn: [daysAgo(1), daysAgo(2)] }]);
  await openAs(client, `/looks/${look.id}`);
  await tap(page, 'look-delete');
  await expect(page.getByTestId('delete-dialog')).toContainText('Its photo and 2 wears');
  await expectAccessible(page);
  await tap(page, 'delete-dialog-archive');
  await expectOnServer(client, look, { archived: true, wearCount: 2 });

  await tap(page, 'lookbook-show-archive', `look-tile-${look.id}`, 'look-restore');
  await expectOnServer(client, look, { archived: false });

  await tap(page, 'look-delete', 'delete-dialog-confirm');
  await expect(page.getByTestId('lookbook-empty')).toBeVisible();
  await expectWornDays(client, []);
  await page.goto(`/looks/${look.id}`);
  await expect(page.getByTestId('look-gone')).toContainText('Look removed');
});

test('a stylist changes only their own Looks, and only while styling', async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  const [own] = await addLooks(client, [{}]);
  const service = await book(client, stylist, 'in_progress');
  const [fresh, adopted] = await addLooks(
    stylist,
    Array(2).fill({ ownerId: client.id, notes: 'Tuck it in' }),
  );
  await client.logWear(adopted.id, daysAgo(1));
  const offered = () =>
    page
      .getByTestId(
        /^look-(wear-today|favourite|archive|edit|notes-edit|delete|discuss|worn-remove-.*)$/,
      )
      .evaluateAll(controls => controls.map(control => control.dataset.testid).sort());

  for (const [look, controls] of [
    [own, ['look-discuss']],
    [adopted, ['look-discuss', 'look-edit', 'look-notes-edit']],
    [fresh, ['look-delete', 'look-discuss', 'look-edit', 'look-notes-edit']],
  ] as const) {
    await openAs(stylist, `/looks/${look.id}?ownerId=${client.id}`);
    await expect.poll(offered).toEqual(controls);
  }
  await takeStep(client, service.id, 'close');
  await expect.poll(offered).toEqual([]);
  await expect(page.getByTestId('look-notes')).toHaveText('Tuck it in');
});

test('a long address in the notes wraps inside the page, and their field grows with its text', async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{ notes: `https://example.com/${'a'.repeat(120)}` }]);
  await openAs(client, `/looks/${look.id}`);
  const notes = await page.getByTestId('look-notes').boundingBox();
  expect(notes.x + notes.width).toBeLessThan(page.viewportSize().width);

  await page.goto(`/looks/${look.id}?focus=notes`);
  const field = page.getByRole('textbox');
  await field.fill('Roll the sleeves.\n'.repeat(12) + 'unbroken'.repeat(20));
  const hidden = await field.evaluate(box => [
    box.scrollHeight - box.clientHeight,
    box.scrollWidth - box.clientWidth,
  ]);
  expect(hidden).toEqual([0, 0]);
  await expect(field).toBeInViewport();
});
