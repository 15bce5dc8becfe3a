import { randomUUID } from 'node:crypto';
import type { Page, WebSocketRoute } from '@playwright/test';
import type { Person } from '../server/test/support/caller';
import {
  addLooks,
  book,
  expect,
  expectAccessible,
  idsOnScreen,
  photoFile,
  pickFiles,
  signIn,
  signUpStylist,
  storedIn,
  succeeded,
  takeStep,
  tap,
  test as base,
} from './support';

/** A Look of the client's, with a service under way between them and the stylist. */
const test = base.extend<{ subject: { lookId: string; serviceId: string; path: string } }>({
  subject: async ({ client, stylist }, use) => {
    const service = await book(client, stylist, 'accepted');
    const [look] = await addLooks(client, [{ tags: ['work', 'cool'] }]);
    await use({ lookId: look!.id, serviceId: service.id, path: `/threads/${look!.id}` });
  },
});

const say = async (person: Person, lookId: string, text: string) =>
  succeeded(await person.post(`/looks/${lookId}/messages`, { id: randomUUID(), text }));

async function write(page: Page, text: string) {
  await page.getByTestId('composer-text').fill(text);
  await page.getByTestId('composer-send').click();
}

const bubble = (page: Page, text: string) =>
  page.getByTestId(/^message-/).filter({ hasText: text });

async function storedMessages(person: Person): Promise<{ id: string; text: string }[]> {
  const [thread] = succeeded(await person.get('/threads')).threads;
  return thread ? succeeded(await person.get(`/threads/${thread.id}/messages`)).messages : [];
}

/** Stands between the page and its socket, so that a test can watch it, cut it or lose events. */
async function tapSocket(page: Page) {
  let current: WebSocketRoute | undefined;
  const tap = {
    isCut: false,
    losing: [] as string[],
    received: [] as string[],
    async cut() {
      tap.isCut = true;
      await current?.close();
    },
  };
  await page.routeWebSocket(/\/socket$/, socket => {
    if (tap.isCut) return socket.close();
    current = socket;
    socket.connectToServer().onMessage(event => {
      const { type } = JSON.parse(String(event));
      tap.received.push(type);
      if (!tap.losing.includes(type)) socket.send(event);
    });
  });
  return tap;
}

test("acceptance check 11: the stylist's thread shows the Look and the client's message", async ({
  page,
  client,
  stylist,
  subject,
  openAs,
  openDevice,
}) => {
  const socket = await tapSocket(page);
  const studio = await openDevice(stylist, '/threads');
  await expect(studio.getByTestId('threads-empty')).toBeVisible();

  await openAs(client);
  await page.getByTestId(`look-tile-${subject.lookId}`).click();
  await page.getByRole('button', { name: 'Discuss with stylist' }).click();
  await expect(page.getByTestId('thread').getByRole('heading').first()).toHaveText(
    'Sample Stylist',
  );
  await expect(page.getByTestId('composer-send')).toBeDisabled();
  await write(page, 'Which shoes <b>go</b> with this?');
  await expect(bubble(page, 'Which shoes')).toContainText('Sent');

  const row = studio.getByTestId(/^thread-row-/);
  await expect(row).toHaveAccessibleName(/^Sample Client, Which shoes.*, Unread$/);
  await expectAccessible(studio);
  await row.click();
  await expect(bubble(studio, 'Which shoes <b>go</b> with this?')).toBeVisible();
  await expect(studio.getByTestId('thread-look').locator('img')).toHaveJSProperty(
    'naturalHeight',
    480,
  );
  await expectAccessible(studio);

  await expect.poll(() => socket.received).toContain('thread_joined');
  await write(studio, 'The brown loafers');
  await expect(bubble(page, 'The brown loafers')).toBeVisible();
  expect(socket.received).toEqual(
    expect.arrayContaining(['message_acknowledged', 'message_received']),
  );
  await studio.getByTestId('thread').getByTestId('header-back').click();
  await expect(row).toHaveAccessibleName(/^Sample Client, You: The brown loafers, [^,]+$/);
});

test("a stylist opens a thread from a client's Look, and its mark clears once it is read", async ({
  page,
  client,
  stylist,
  subject,
  openAs,
  openDevice,
}) => {
  await openAs(client);
  const studio = await openDevice(stylist, `/looks/${subject.lookId}?ownerId=${client.id}`);
  await studio.getByTestId('look-discuss').click();
  await write(studio, 'Try a belt');

  const mark = page.getByTestId('unread-threads').first();
  await expect(mark).toBeAttached();
  await page.getByTestId('header-menu').click();
  await page.getByTestId('menu-threads').click();
  await page.getByTestId(/^thread-row-/).click();
  await expect(bubble(page, 'Try a belt')).toBeVisible();
  await expect(mark).not.toBeAttached();
  await page.getByTestId('thread-look').click();
  await expect(page.getByTestId('look-wear-today')).toBeVisible();
});

test('a photo is sent, and a file that is none is named', async ({
  page,
  client,
  stylist,
  subject,
  openAs,
  openDevice,
}) => {
  await openAs(client, subject.path);
  const notAPhoto = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await pickFiles(page, 'composer-library', [notAPhoto]);
  await expect(page.getByTestId('pick-problem')).toContainText('notes.jpg');
  await pickFiles(page, 'composer-camera', [await photoFile(3)]);
  await page.getByTestId('composer-send').click();
  await expect(bubble(page, 'Sent')).toBeVisible();
  await expect(page.getByTestId('composer-photo')).toBeHidden();

  const studio = await openDevice(stylist, '/threads');
  await studio.getByRole('button', { name: /Sample Client, Photo/ }).click();
  await studio.getByRole('button', { name: 'Open the photo' }).click();
  await expect(studio.getByTestId('thread-photo').locator('img')).toHaveAttribute('src', /^blob:/);
});

test('a failed message and a draft outlast a restart, and Retry sends it once', async ({
  page,
  context,
  client,
  subject,
  openAs,
}) => {
  await openAs(client, subject.path);
  await pickFiles(page, 'composer-library', [await photoFile()]);
  await expect(page.getByTestId('composer-photo')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('composer-photo')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await write(page, 'With this scarf?');
  await expect(bubble(page, 'With this scarf?')).toContainText(
    "Not sent. The server can't be reached",
  );
  await write(page, 'Never mind');
  await bubble(page, 'Never mind').getByRole('button', { name: 'Discard' }).click();
  await page.getByTestId('composer-text').fill('And also');
  await expectAccessible(page);

  await context.setOffline(false);
  await page.goto('/settings');
  await page.getByTestId('settings-sign-out').click();
  await expect(page.getByTestId('sign-out')).toContainText('2 changes');
  await page.goto(subject.path);
  await expect(page.getByTestId('composer-text')).toHaveValue('And also');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId(/^message-/)).toHaveText([/With this scarf\?Sent/]);
  expect(await storedMessages(client)).toMatchObject([
    { text: 'With this scarf?', imageKey: expect.any(String) },
  ]);
});

test('a half-written message outlasts the end of a sign-in, but not signing out', async ({
  page,
  client,
  subject,
  openAs,
}) => {
  await openAs(client, subject.path);
  await page.getByTestId('composer-text').fill('With the grey');
  await expect.poll(async () => (await storedIn(page, 'drafts')).join()).toContain('With the grey');
  succeeded(await client.post('/auth/sign-out'));
  await signIn(page, client);
  await page.getByTestId(`look-tile-${subject.lookId}`).click();
  await page.getByTestId('look-discuss').click();
  await expect(page.getByTestId('composer-text')).toHaveValue('With the grey');

  await page.goto('/');
  await tap(page, 'header-menu', 'menu-sign-out');
  await expect(page.getByTestId('sign-out')).toContainText('1 change');
  await tap(page, 'sign-out-confirm');
  await expect.poll(() => storedIn(page, 'drafts')).toEqual([]);
});

test('a thread is fetched whole once, and what was sent during that fetch follows', async ({
  page,
  client,
  stylist,
  subject,
  openAs,
}) => {
  await say(client, subject.lookId, 'Before');
  const socket = await tapSocket(page);
  socket.losing.push('message_received', 'threads_changed');
  await openAs(client, '/threads');
  await expect.poll(() => socket.received).toContain('ready');
  const wholeFetches: string[] = [];
  await page.route(/\/messages(\?|$)/, async route => {
    if (route.request().url().includes('since')) return route.continue();
    wholeFetches.push(route.request().url());
    const response = await route.fetch();
    await expect.poll(() => socket.received).toContain('thread_joined');
    await say(stylist, subject.lookId, 'Meanwhile');
    await route.fulfill({ response });
  });
  await page.getByTestId(/^thread-row-/).click();
  await expect(bubble(page, 'Meanwhile')).toBeVisible();
  expect(wholeFetches).toHaveLength(1);
});

test('a dropped socket loses and doubles nothing, also on a stopped clock', async ({
  page,
  server,
  client,
  stylist,
  subject,
  openAs,
}) => {
  server.clock.set(new Date().toISOString());
  await say(stylist, subject.lookId, 'First');
  const socket = await tapSocket(page);
  await openAs(client, subject.path);
  await expect.poll(() => socket.received).toContain('thread_joined');

  socket.losing = ['message_acknowledged', 'message_received', 'threads_changed'];
  await write(page, 'Unacknowledged');
  await expect.poll(() => socket.received).toContain('message_acknowledged');
  await socket.cut();
  await expect(bubble(page, 'Unacknowledged')).toContainText('Sent');
  await say(stylist, subject.lookId, 'Missed');
  await write(page, 'Over HTTP');
  await expect(bubble(page, 'Over HTTP')).toContainText('Sent');
  await say(stylist, subject.lookId, 'Missed too');

  Object.assign(socket, { isCut: false, losing: [] });
  const stored = await storedMessages(client);
  expect(stored).toHaveLength(5);
  await expect
    .poll(() => idsOnScreen(page, 'message-'), { timeout: 30_000 })
    .toEqual(stored.map(({ id }) => id));
});

test('a long thread opens at its end with few rows mounted, and follows new ones', async ({
  page,
  client,
  stylist,
  subject,
  openAs,
}) => {
  for (let number = 1; number <= 300; number++)
    await say(stylist, subject.lookId, `Tip ${number}.`);
  await openAs(client, subject.path);
  await expect(bubble(page, 'Tip 300.')).toBeInViewport();
  expect(await page.getByTestId(/^message-/).count()).toBeLessThan(60);
  await say(stylist, subject.lookId, 'One more');
  await expect(bubble(page, 'One more')).toBeInViewport();

  await page.getByTestId('composer-text').fill('x'.repeat(4001));
  await expect(page.getByTestId('composer-error')).toContainText('at most 4000 characters');
  await expect(page.getByTestId('composer-send')).toBeDisabled();
  await expect(bubble(page, 'One more')).toBeInViewport();
});

test('a thread outlives its Look', async ({ page, client, stylist, subject, openAs }) => {
  await say(client, subject.lookId, 'Keep this one?');
  await openAs(stylist, '/threads');
  await page.getByTestId(/^thread-row-/).click();
  await expect(page.getByTestId('thread-look')).toBeVisible();
  await client.delete(`/looks/${subject.lookId}`);
  await expect(page.getByTestId('thread-look-removed')).toHaveText('Look removed');
  await expect(bubble(page, 'Keep this one?')).toBeVisible();
  await expect(page.getByTestId('composer-text')).toBeHidden();
  await page.getByTestId('thread').getByTestId('header-back').click();
  await expect(page.getByTestId(/^thread-row-/)).toContainText('Look removed');
});

test('a closed service leaves its thread read-only, and the next stylist starts afresh', async ({
  page,
  server,
  client,
  stylist,
  subject,
  openAs,
}) => {
  await say(stylist, subject.lookId, 'Old advice');
  await openAs(client, subject.path);
  await page.getByTestId('composer-text').fill('One more thing');
  await takeStep(client, subject.serviceId, 'close');
  await expect(page.getByTestId('composer-left')).toContainText('One more thing');
  await page.getByTestId('composer-left-discard').click();
  await expect(page.getByTestId('composer-left')).toBeHidden();
  await expect(page.getByTestId('thread-read-only')).toContainText('This service has closed');
  await expect(bubble(page, 'Old advice')).toBeVisible();

  await book(client, await signUpStylist(server), 'accepted');
  await expect(page.getByTestId('thread-empty')).toBeVisible();
  await write(page, 'A second opinion?');
  await expect(page.getByTestId(/^message-/)).toHaveText([/A second opinion\?Sent/]);
});

test('an open thread empties when its client deletes their account', async ({
  page,
  client,
  stylist,
  subject,
  openAs,
}) => {
  await say(client, subject.lookId, 'A private remark');
  await openAs(stylist, '/threads');
  await page.getByTestId(/^thread-row-/).click();
  await expect(bubble(page, 'A private remark')).toBeVisible();
  await client.delete('/me');
  await expect(page.getByTestId('thread-read-only')).toContainText('This service has closed');
  await expect(page.getByTestId(/^(message-|thread-look)/)).toHaveCount(0);
});

test('an unsent message stays in sight without a thread, also once its client has gone', async ({
  page,
  client,
  stylist,
  subject,
  openAs,
}) => {
  const socket = await tapSocket(page);
  await socket.cut();
  await page.route('**/messages', route => route.abort());
  await openAs(stylist, `${subject.path}?ownerId=${client.id}`);
  await write(page, 'Belt the coat.');
  await expect(bubble(page, 'Belt the coat.')).toContainText('Not sent');
  await page.goto('/threads');
  await expect(page.getByTestId('stranded-messages')).toContainText('Belt the coat.');

  await client.delete('/me');
  await page.reload();
  await expect(page.getByTestId('stranded-messages')).toContainText('Belt the coat.');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('threads-empty')).toBeVisible();
});
