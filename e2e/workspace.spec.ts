import { randomUUID } from 'node:crypto';
import {
  addLooks,
  book,
  daysAgo,
  expect,
  expectAccessible,
  idsOnScreen,
  pair,
  quizAnswers,
  signUp,
  takeQuiz,
  test,
} from './support';

const everyDay = (from, count) => Array.from({ length: count }, (_, day) => daysAgo(from + day));
const addedDaysAgo = days => `${daysAgo(days)}T00:00:00.000Z`;

test('the brief says what a client wears, loves and leaves, and a gap leads to a new Look', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist } = await pair(server, 'in_progress');
  await takeQuiz(client, { ...quizAnswers(0), occasions: ['casual', 'evening'] });
  const [coat, jeans, gown, forgotten] = await addLooks(client, [
    { tags: ['work', 'cold'], wornOn: everyDay(1, 8), favourite: true, pieces: ['Camel coat'] },
    { tags: ['casual'], wornOn: everyDay(10, 2) },
    { tags: ['evening'], favourite: true },
    { tags: ['casual'], wornOn: [daysAgo(90)] },
  ]);
  await openAs(stylist, `/clients/${client.id}`);

  await expect.poll(() => idsOnScreen(page, 'most-worn-')).toEqual([coat.id, jeans.id]);
  await expect(page.getByTestId('brief-loved')).toHaveText('2Loved');
  await expect(page.getByTestId('brief-skipped')).toHaveText(/^1\D/);
  await expect(page.getByTestId('brief-said')).toHaveAccessibleName(/Casual, Evening/);
  await expect(page.getByTestId('brief-worn')).toHaveAccessibleName(/Work 80%, Casual 20%/);
  await expect(page.getByTestId('brief-findings')).toContainText('Evening, but it is 0%');
  await expect(page.getByTestId('brief-pieces')).toContainText('Camel coat8×');
  await expect(page.getByTestId('brief-pieces')).toBeInViewport();
  await expectAccessible(page);

  await page.getByTestId('brief-notWorn').click();
  await expect.poll(() => idsOnScreen(page)).toEqual([forgotten.id]);
  await page.getByTestId('figure-group-new').click();
  await expect.poll(() => idsOnScreen(page)).toEqual([gown.id]);
  await page.goBack();
  await page.getByTestId('workspace-history').click();
  await expect(page.getByTestId(`wear-row-${coat.wears[0].id}`)).toBeVisible();
  await page.goBack();

  await page.getByTestId('gap-work-cold').click();
  await page.getByTestId('board-piece-camel coat').click();
  await page.getByTestId('board-next').click();
  await expect(page.getByTestId('look-form-tag-work')).toBeChecked();
  await expect(page.getByTestId('look-form-tag-cold')).toBeChecked();
  await page.goBack();

  await page.getByTestId('workspace-view-lookbook').click();
  await page.getByTestId('filter-chip-casual').click();
  await expect.poll(() => idsOnScreen(page)).toEqual([forgotten.id, jeans.id]);
});

test('a wear reaches the open workspace by itself, and the next visit starts from there', async ({
  page,
  server,
  openAs,
  openDevice,
}) => {
  const { client, stylist } = await pair(server, 'accepted');
  const [first, second] = await addLooks(client, [{}, {}]);
  await openAs(stylist);
  const visit = () => page.getByTestId(`client-row-${client.id}`).click();
  await visit();
  await expect(page.getByTestId('brief-notWorn')).toHaveText(/^2\D/);

  const clientPage = await openDevice(client);
  await clientPage.getByTestId(`look-wear-${first.id}`).click();
  await expect(page.getByTestId(`most-worn-${first.id}`)).toBeVisible();
  await expect(page.getByTestId('brief-changes')).toContainText('1 wear');

  await page.getByTestId('header-back').click();
  await visit();
  await expect(page.getByTestId('brief-nothing-new')).toBeVisible();

  await page.goto('/');
  await client.logWear(second.id, daysAgo(20));
  await client.patch(`/looks/${first.id}`, { favourite: true });
  await addLooks(client, [{}]);
  await visit();
  await expect(page.getByTestId('brief-changes')).toContainText('1 wear, 1 new Look, 1 loved');
  await page.getByTestId('brief-changes').click();
  await expect.poll(() => idsOnScreen(page, 'changes-worn-')).toEqual([second.id]);
});

test('My Looks shows which were worn, how soon, and which were loved or ignored', async ({
  page,
  server,
  openAs,
}) => {
  server.clock.advance({ days: -30 });
  const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
  server.clock.advance({ days: 30 });
  await addLooks(client, [{ wornOn: [daysAgo(1)] }]);
  const ignored = await addStylistLook({ createdAt: addedDaysAgo(20) });
  const worn = await addStylistLook({ createdAt: addedDaysAgo(10) });
  const loved = await addStylistLook({ createdAt: addedDaysAgo(5) });
  await client.logWear(worn.id, daysAgo(7));
  await client.logWear(worn.id, daysAgo(2));
  await client.patch(`/looks/${loved.id}`, { favourite: true });
  await openAs(stylist, `/clients/${client.id}?view=mine`);

  await expect.poll(() => idsOnScreen(page, 'my-look-')).toEqual([loved.id, worn.id, ignored.id]);
  await expect(page.getByTestId(`my-look-${worn.id}`)).toContainText('2 wears, first after 3 days');
  await expect(page.getByTestId(`my-look-${loved.id}`)).toContainText('Loved');
  await expectAccessible(page);
  await page.getByTestId('my-looks-ignored').click();
  await expect.poll(() => idsOnScreen(page, 'my-look-')).toEqual([ignored.id]);
});

test('on a small phone My Looks cuts no date, and empty tabs sit in the same place', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
  await page.setViewportSize({ width: 320, height: 568 });
  await openAs(stylist, `/clients/${client.id}?view=mine`);
  const place = await page.getByTestId('my-looks-empty').boundingBox();
  await page.getByTestId('workspace-view-lookbook').click();
  await expect.poll(() => page.getByTestId('lookbook-empty').boundingBox()).toEqual(place);

  const look = await addStylistLook();
  await client.logWear(look.id, daysAgo(0));
  await client.patch(`/looks/${look.id}`, { favourite: true });
  await page.getByTestId('workspace-view-mine').click();
  const row = page.getByTestId(`my-look-${look.id}`);
  await expect(row).toContainText('Loved');
  const date = row.getByText(/Added /);
  expect(await date.evaluate(text => text.scrollHeight - text.clientHeight)).toBe(0);
});

test('Back and a reload keep the workspace tab and the thread', async ({
  page,
  server,
  openAs,
}) => {
  const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
  const look = await addStylistLook();
  await client.post(`/looks/${look.id}/messages`, { id: randomUUID(), text: 'Too much?' });
  await openAs(stylist);
  await page.getByTestId(`client-row-${client.id}`).click();
  await page.getByTestId('workspace-view-mine').click();
  await page.reload();
  await expect(page.getByTestId(`my-look-${look.id}`)).toBeVisible();
  await expect(page.getByTestId('workspace-threads').getByTestId('unread-threads')).toBeVisible();

  await page.getByTestId('workspace-threads').click();
  await page.getByTestId(/^thread-row-/).click();
  await expect(page.getByTestId(/^message-/)).toContainText('Too much?');
  await page.reload();
  await expect(page.getByTestId(/^message-/)).toContainText('Too much?');
  await page.goBack();
  await expect(page.getByTestId(/^thread-row-/)).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId(`my-look-${look.id}`)).toBeVisible();
});

test('the client list puts those who wait first, and downloads no lookbook', async ({
  page,
  server,
  stylist,
  openAs,
}) => {
  const ids = [];
  for (const status of ['requested', 'accepted', 'in_progress', 'delivered', 'closed']) {
    const client = await signUp(server);
    await book(client, stylist, status);
    ids.push(client.id);
  }
  const downloads = [];
  page.on(
    'request',
    request => /v1\/(sync|looks|images)/.test(request.url()) && downloads.push(request.url()),
  );
  await openAs(stylist);

  await expect.poll(() => idsOnScreen(page, 'client-row-')).toEqual(ids);
  await expect(page.getByTestId(`client-row-${ids[2]}`)).toContainText('0 of 1 Look');
  await expectAccessible(page);
  expect(downloads).toEqual([]);
});
