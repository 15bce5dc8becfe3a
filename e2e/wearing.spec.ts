import {
  addLooks,
  countTaps,
  daysAgo,
  expect,
  expectGrid,
  expectWornDays,
  idsOnScreen,
  photoFile,
  pickFiles,
  tap,
  test,
  tile,
} from './support';

test('acceptance check 3: never worn first, then the 1st, the 5th and the 10th', async ({
  page,
  client,
  openAs,
}) => {
  await page.clock.install({ time: '2026-03-20T12:00:00Z' });
  await openAs(client);
  const added: { id: string }[] = [];
  for (const number of [0, 1, 2, 3]) {
    await tap(page, 'lookbook-add');
    await pickFiles(page, 'add-look-library', [await photoFile(number)]);
    await tap(page, 'look-form-tag-work', 'look-form-save');
    await expect.poll(() => idsOnScreen(page)).toHaveLength(number + 1);
    added.push({ id: (await idsOnScreen(page))[number] });
  }

  const [tenth, first, never, fifth] = added;
  for (const [look, day] of [
    [tenth, '10'],
    [first, '01'],
    [fifth, '05'],
  ] as const) {
    await tile(page, look).tap();
    await tap(page, 'look-wore-it-on', `wore-it-on-day-2026-03-${day}`);
    await expect(page.getByTestId(`look-worn-2026-03-${day}`)).toBeVisible();
    await tap(page, 'header-back');
  }

  await expectGrid(page, [never, first, fifth, tenth]);
  await expect(tile(page, never)).toContainText('Never worn');
  await expect(tile(page, tenth)).toContainText('10 days ago');
  await expectWornDays(client, ['2026-03-10', '2026-03-05', '2026-03-01']);
});

test('acceptance check 4: Wear today twice makes one entry', async ({ page, client, openAs }) => {
  const [look] = await addLooks(client, [{}]);
  await openAs(client);
  await tile(page, look).tap();
  await tap(page, 'look-wear-today');
  await expect(page.getByTestId('toast')).toContainText('Logged for today');
  await tap(page, 'look-wear-today');
  await expect(page.getByTestId('toast')).toContainText('Already logged today');
  await expect(page.getByTestId('look-wear-count')).toHaveText('1 wear');
  await expectWornDays(client, [daysAgo(0)]);
});

test('one tap on a tile logs the wear, and the tile stays where it is', async ({
  page,
  client,
  openAs,
}) => {
  const [a, b, c] = await addLooks(client, [{}, {}, { wornOn: [daysAgo(9)] }]);
  await openAs(client);
  await expectGrid(page, [a, b, c]);
  const place = await tile(page, a).boundingBox();

  expect(await countTaps(page, () => tap(page, `look-wear-${a.id}`))).toBe(1);
  await expect(tile(page, a)).toContainText('Today');
  await expect(page.getByTestId(`today-${a.id}`)).toBeVisible();
  await expectWornDays(client, [daysAgo(0), daysAgo(9)]);
  expect(await tile(page, a).boundingBox()).toEqual(place);

  await tap(page, `look-wear-${a.id}`);
  await expect(page.getByTestId('toast')).toContainText('Already logged today');
  await expectGrid(page, [a, b, c]);
});

test('a worn tile moves to the end when the screen is next filtered, focused or refreshed', async ({
  page,
  client,
  openAs,
}) => {
  const looks = await addLooks(client, [{}, {}, {}, {}]);
  await openAs(client);
  for (const act of [
    () => tap(page, 'filter-chip-work'),
    () => tap(page, 'nav-worn', 'nav-lookbook'),
    () => page.reload(),
  ]) {
    const first = looks.shift();
    await tap(page, `look-wear-${first.id}`);
    await expect(tile(page, first)).toContainText('Today');
    await act();
    looks.push(first);
    await expectGrid(page, looks);
  }
});

test("a wear's toast takes it back, or leads to a note for next time", async ({
  page,
  client,
  openAs,
}) => {
  const [look] = await addLooks(client, [{ wornOn: [daysAgo(3)] }]);
  await openAs(client);
  await tap(page, `look-wear-${look.id}`, 'toast-undo');
  await expect(tile(page, look)).toContainText('3 days ago');
  await expect(page.getByTestId(/^today-/)).toHaveCount(0);
  await expectWornDays(client, [daysAgo(3)]);

  await tap(page, `look-wear-${look.id}`);
  await page.getByTestId('toast').getByRole('button', { name: 'Add a note' }).tap();
  await expect(page.getByTestId('look-notes-field')).toBeFocused();
  await expect(page.getByTestId('look-notes-field')).toBeInViewport();
});

test('yesterday is one tap inside "Wore it on", and no later day than today is offered', async ({
  page,
  client,
  openAs,
}) => {
  await page.clock.install({ time: '2026-03-20T12:00:00Z' });
  const [look] = await addLooks(client, [{}]);
  await openAs(client, `/looks/${look.id}`);
  await tap(page, 'look-wore-it-on');
  await expect(page.getByTestId('wore-it-on-day-2026-03-21')).toBeDisabled();
  expect(await countTaps(page, () => tap(page, 'wore-it-on-yesterday'))).toBe(1);
  await expect(page.getByTestId('look-last-worn')).toHaveText('Last worn yesterday');
  await expectWornDays(client, ['2026-03-19']);
});
