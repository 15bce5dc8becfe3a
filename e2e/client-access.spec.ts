import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lookbook/core/dates';
import {
  addLooks,
  book,
  daysAgo,
  expect,
  expectAccessible,
  goOffline,
  pair,
  photoFile,
  pickFiles,
  storedOf,
  takeQuiz,
  takeStep,
  tap,
  test,
} from './support';
import { draftHolds, storedDrafts } from './support/capture';

const NOTHING = { records: 0, photos: 0 };

async function openSavedClient({ page, openAs }, people) {
  const { client, stylist } = people;
  await addLooks(client, [{ wornOn: [daysAgo(1)], favourite: true }, {}]);
  await openAs(stylist, `/clients/${client.id}`);
  await expect(page.getByTestId('brief-loved')).toContainText('1');
  await expect.poll(async () => (await storedOf(page, client.id)).photos).toBeGreaterThan(1);
  return people;
}

async function cutOff(page) {
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket(/socket/, socket => socket.close());
}

test('a request shows the name and quiz answers alone, and Accept opens the lookbook', async ({
  page,
  client,
  stylist,
  openAs,
}) => {
  await takeQuiz(client);
  const [look] = await addLooks(client, [{}]);
  await book(client, stylist, 'requested');
  await openAs(stylist, `/clients/${client.id}?view=lookbook`);

  await expect(page.getByTestId('quiz-answers')).toContainText('Oversized');
  await expectAccessible(page);
  expect(await storedOf(page, client.id)).toEqual(NOTHING);

  await page.getByTestId('service-accept').click();
  await expect(page.getByTestId(`look-tile-${look.id}`)).toBeVisible();
  await expect(page.getByTestId(`look-wear-${look.id}`)).toHaveCount(0);
  await expect(page.getByTestId('workspace-add-look')).toHaveCount(0);
  await page.getByTestId('service-start').click();
  await expect(page.getByTestId('workspace-add-look')).toBeVisible();
});

test('a client leaves the device on the first 404, and comes back with a new service', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist } = await openSavedClient({ page, openAs }, await pair(server, 'closed'));
  server.clock.advance({ days: 30 });
  await page.reload();
  await expect(page.getByTestId('workspace-ended')).toBeVisible();
  await expect.poll(() => storedOf(page, client.id)).toEqual(NOTHING);

  await book(client, stylist, 'requested');
  await page.getByTestId('service-accept').click();
  await expect(page.getByTestId('brief-loved')).toContainText('1');
});

test('the client list alone takes a former client off the device', async ({
  page,
  server,
  openAs,
}) => {
  const { client } = await openSavedClient({ page, openAs }, await pair(server, 'in_progress'));
  await page.goto('/');
  await expect(page.getByTestId(`client-row-${client.id}`)).toBeVisible();
  await client.delete('/me');
  await expect(page.getByTestId('clients-empty')).toBeVisible();
  expect(await storedOf(page, client.id)).toEqual(NOTHING);
});

test('photos seen only in threads leave the device with the client', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist } = await pair(server, 'in_progress');
  const [look] = await addLooks(client, [{}]);
  await client.post(`/looks/${look.id}/messages`, { id: randomUUID(), text: 'Too much?' });
  await openAs(stylist, '/threads');
  await expect.poll(async () => (await storedOf(page, client.id)).photos).toBe(1);

  await client.delete('/me');
  await page.goto('/');
  await expect(page.getByTestId('clients-empty')).toBeVisible();
  expect(await storedOf(page, client.id)).toEqual(NOTHING);
});

test('an unsaved edit leaves with the client, and the stylist is told', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist } = await pair(server, 'in_progress');
  const [look] = await addLooks(stylist, [{ ownerId: client.id, notes: 'Belt the coat.' }]);
  await openAs(stylist, `/look-form?ownerId=${client.id}&lookId=${look.id}`);
  await page.getByTestId('look-form-tag-cosy').click();
  await draftHolds(page, 'cosy');
  await page.goto('/settings');

  await client.delete('/me');
  await page.goto('/');
  await expect(page.getByTestId('clients-empty')).toBeVisible();
  expect((await storedDrafts(page, 'rows')).join()).not.toContain('Belt');

  await expect(page.getByTestId('sync-line')).toHaveText('1 change needs you');
  await page.getByTestId('sync-line').click();
  await expect(page.getByTestId(/^sync-write-/)).toContainText("you hadn't saved was erased");
  await page.getByTestId(/^sync-dismiss-/).click();
  await expect(page.getByTestId('sync-empty')).toBeVisible();
});

test('an unfinished new Look outlasts access, and the client list offers it with the reason', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist } = await pair(server, 'in_progress');
  await openAs(stylist, `/look-form?ownerId=${client.id}`);
  await page.getByTestId('look-form-notes').fill('Belt the coat.');
  await draftHolds(page, 'Belt');

  await client.delete('/me');
  await page.goto('/');
  await page.getByTestId('draft-continue').click();
  await expect(page.getByTestId('look-form-notes')).toHaveValue('Belt the coat.');
  await expect(page.getByTestId('look-form-missing')).toContainText('no longer have access');
});

for (const { status, closedDaysAgo, lastsDays } of [
  { status: 'closed', closedDaysAgo: 20, lastsDays: 10 },
  { status: 'in_progress', closedDaysAgo: 0, lastsDays: 30 },
]) {
  test(`offline, a client (${status}) opens for ${lastsDays} days and then leaves the device`, async ({
    page,
    server,
    openAs,
  }) => {
    server.clock.advance({ days: -closedDaysAgo });
    const people = await pair(server, status);
    server.clock.advance({ days: closedDaysAgo });
    const { client } = await openSavedClient({ page, openAs }, people);
    await cutOff(page);
    const reopenAfter = async days => {
      await page.clock.setSystemTime(Date.now() + days * DAY_MS);
      await page.goto('/');
    };

    await reopenAfter(lastsDays - 0.1);
    await expect(page.getByTestId('clients-offline')).toBeVisible();
    await expect(page.getByTestId('sync-line')).toHaveText('Offline');
    await page.getByTestId(`client-row-${client.id}`).click();
    await expect(page.getByTestId('brief-loved')).toContainText('1');

    await reopenAfter(lastsDays + 0.1);
    await expect(page.getByTestId('load-failed')).toBeVisible();
    expect(await storedOf(page, client.id)).toEqual(NOTHING);
  });
}

test("when access ends in an open, offline app, the client's row and the composer's text go", async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist } = await pair(server, 'accepted');
  await openAs(stylist);
  await tap(page, `client-row-${client.id}`, 'workspace-threads', 'threads-write');
  await page.getByTestId('composer-text').fill('About your sizes');
  await draftHolds(page, 'About your sizes');
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);

  await expect(page.getByTestId('thread-read-only')).toBeVisible({ timeout: 15_000 });
  await expect(page.getByTestId('thread')).not.toContainText(/About your sizes|Sample Client/);
  await page.evaluate(() => history.go(-3));
  await expect(page.getByTestId('clients')).toBeVisible();
  await expect(page.getByTestId(`client-row-${client.id}`)).toHaveCount(0);
});

test('a service that ends during an upload keeps the Look, with the reason', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist, service } = await pair(server, 'in_progress');
  await openAs(stylist, `/clients/${client.id}?view=mine`);
  await page.route('**/api/v1/images', async route => {
    await takeStep(client, service.id, 'close');
    await route.continue();
  });

  await page.getByTestId('workspace-add-look').click();
  await pickFiles(page, 'add-look-flatlay', [await photoFile()]);
  await page.getByTestId('look-form-tag-work').click();
  await page.getByTestId('look-form-notes').fill('Belt the coat.');
  await page.getByTestId('look-form-save').click();

  await expect(page.getByTestId('service-status')).toHaveText('Closed');
  await expect(page.getByTestId('my-looks')).toContainText('Not sent');
  await page.reload();
  await page.getByTestId('workspace').getByTestId('sync-line').click();
  const kept = page.getByTestId(/^sync-write-/);
  await expect(kept).toContainText('only while the service is in progress');
  await expect(kept).toContainText('Belt the coat.');
  await expect(kept.locator('img')).toHaveCount(1);
  expect((await client.get('/looks')).body.looks).toEqual([]);
});
