import {
  addLooks,
  countTaps,
  daysAgo,
  expect,
  expectAccessible,
  goOffline,
  pair,
  storedIn,
  swipe,
  takeStep,
  tap,
  test,
} from './support';

const PIECES = ['white shirt', 'jeans', 'loafers', 'blazer'];

test('a stylist makes a Look from four owned pieces within ten taps', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist } = await pair(server, 'in_progress');
  await addLooks(client, [{ pieces: PIECES, wornOn: [daysAgo(2)] }]);
  await openAs(stylist, `/clients/${client.id}`);
  await page.getByTestId('workspace-add-look').waitFor();

  const taps = await countTaps(page, async () => {
    await tap(page, 'workspace-add-look', 'add-look-board');
    await tap(page, ...PIECES.map(name => `board-piece-${name}`));
    await expect(page.getByTestId('board-drawn')).toHaveCount(4);
    await expectAccessible(page);
    await tap(page, 'board-next', 'look-form-tag-work');
    await page.getByTestId('look-form-notes').fill('Roll the sleeves.');
    await tap(page, 'look-form-save');
  });
  expect(taps).toBeLessThanOrEqual(10);
  await expect
    .poll(async () => (await client.get('/looks')).body.looks)
    .toContainEqual(
      expect.objectContaining({ authorId: stylist.id, kind: 'flatlay', pieces: PIECES }),
    );
});

test('a restyled Look waits as a draft while offline, and leaves when access ends', async ({
  page,
  context,
  server,
  openAs,
}) => {
  const { client, stylist, service } = await pair(server, 'in_progress');
  const [look] = await addLooks(client, [{ pieces: PIECES.slice(0, 2), tags: ['evening'] }]);
  await openAs(stylist, `/looks/${look.id}?ownerId=${client.id}`);
  await tap(page, 'look-restyle');
  const jeans = page.getByTestId('board-item-jeans');
  const left = async () => (await jeans.boundingBox()).x;
  await tap(page, 'board-needs-crop', 'mark-done');
  await expect(page.getByTestId('board-drawn')).toHaveCount(2);
  const start = await left();
  await swipe(jeans, -40);
  await expect.poll(left).toBeCloseTo(start - 40, 0);

  await goOffline(page);
  await tap(page, 'board-next');
  await expect(page.getByTestId('board-problem')).toContainText('needs the server');
  await context.setOffline(false);
  await page.reload();
  await expect.poll(left).toBeCloseTo(start - 40, 0);
  await tap(page, 'board-next');
  await expect(page.getByTestId('look-form-tag-evening')).toBeChecked();
  await expect.poll(() => storedIn(page, 'drafts', 'photos')).toHaveLength(1);

  await takeStep(client, service.id, 'close');
  server.clock.advance({ days: 31 });
  await page.goto(`/clients/${client.id}`);
  await expect
    .poll(() => storedIn(page, 'drafts'))
    .not.toContainEqual(expect.stringContaining(client.id));
  await expect.poll(() => storedIn(page, 'drafts', 'photos')).toEqual([]);
});

test('the tray keeps its place while a garment is selected', async ({ page, client, openAs }) => {
  const shirts = (from: number) => Array.from({ length: 12 }, (_, at) => `shirt ${from + at}`);
  const [look] = await addLooks(client, [
    { pieces: ['jeans'] },
    { pieces: shirts(10) },
    { pieces: shirts(30) },
  ]);
  await openAs(client, `/looks/${look.id}`);
  await tap(page, 'look-restyle');
  const tray = page.getByTestId('board-pieces');
  const offset = () => tray.evaluate(list => list.scrollTop);
  await tray.evaluate(list => (list.scrollTop = 400));
  await expect(page.getByTestId('board-piece-shirt 38')).toBeAttached();

  await tap(page, 'board-item-jeans', 'board-done');
  await expect.poll(offset).toBe(400);
  await tap(page, 'board-filter-top');
  await expect.poll(offset).toBe(0);
});
