import { randomUUID } from 'node:crypto';
import type { Page, Route } from '@playwright/test';
import type { Person } from '../server/test/support/caller';
import {
  addLooks,
  book,
  expect,
  expectAccessible,
  goOffline,
  keepAppOnDevice,
  photoFile,
  pickFiles,
  plantIn,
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

test("acceptance check 11: the stylist's thread shows the Look and the client's message", async ({
  page,
  client,
  stylist,
  subject,
  openAs,
  openDevice,
}) => {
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
  await expect(page.getByTestId('thread-look').locator('img')).toBeVisible();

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

  await write(studio, 'The brown loafers');
  await expect(bubble(page, 'The brown loafers')).toBeVisible();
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

test('offline, threads read and messages wait, to leave in order by themselves', async ({
  page,
  context,
  client,
  stylist,
  subject,
  openAs,
}) => {
  await say(stylist, subject.lookId, 'Saved advice');
  await openAs(client, subject.path);
  await pickFiles(page, 'composer-library', [await photoFile()]);
  await expect(page.getByTestId('composer-photo')).toBeVisible();
  await expect(bubble(page, 'Saved advice')).toBeVisible();
  await goOffline(page);
  await write(page, 'Three');
  await expect(bubble(page, 'Three')).toContainText('Waiting');
  await write(page, 'Never mind');
  await bubble(page, 'Never mind').getByRole('button', { name: 'Discard' }).click();
  await write(page, 'Four');
  await expect(bubble(page, 'Four')).toBeVisible();
  await page.getByTestId('composer-text').fill('Five');
  await expectAccessible(page);

  await page.goto('/sync');
  await expect(page.getByTestId(/^sync-write-/)).toHaveText([/Three/, /Four/]);
  await page.goto(subject.path);
  await expect(bubble(page, 'Saved advice')).toBeVisible();
  await expect(page.getByTestId('composer-text')).toHaveValue('Five');
  await context.setOffline(false);
  await page.getByTestId('composer-send').click();
  await expect(bubble(page, 'Five')).toContainText('Sent');
  expect((await storedMessages(client)).slice(1)).toMatchObject([
    { text: 'Three', imageKey: expect.any(String) },
    { text: 'Four' },
    { text: 'Five' },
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

  const isUnread = async () => succeeded(await client.get('/threads')).threads[0].unread;
  await expect.poll(isUnread).toBe(false);
  await page.getByTestId('thread-messages').evaluate(list => (list.scrollTop = 0));
  await expect(bubble(page, 'Tip 1.')).toBeInViewport();
  await say(stylist, subject.lookId, 'Out of sight');
  await expect(page.getByTestId('thread-unseen')).toHaveText('1 new message');
  expect(await isUnread()).toBe(true);
  await page.getByTestId('thread-unseen').click();
  await expect(bubble(page, 'Out of sight')).toBeInViewport();
  await expect.poll(isUnread).toBe(false);
  await expect(page.getByTestId('thread-unseen')).toBeHidden();
});

test('a report carries the message that it was opened from', async ({
  page,
  server,
  client,
  stylist,
  subject,
  openAs,
}) => {
  const { id } = await say(stylist, subject.lookId, 'Rude');
  await say(stylist, subject.lookId, 'Kind');
  await openAs(client, subject.path);
  await tap(page, `report-message-${id}`, 'safety-report');
  await page.getByTestId('report-reason').fill('Unkind');
  await page.getByTestId('report-submit').click();
  const reports = () => server.context.db.selectFrom('reports').select('messageId').execute();
  await expect.poll(reports).toEqual([{ messageId: id }]);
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
  await page.goto(`/looks/${subject.lookId}`);
  await page.getByTestId('look-discuss').click();
  await expect(bubble(page, 'Old advice')).toBeVisible();

  await book(client, await signUpStylist(server), 'accepted');
  await expect(page.getByTestId('thread-empty')).toBeVisible();
  await write(page, 'A second opinion?');
  await expect(page.getByTestId(/^message-/)).toHaveText([/A second opinion\?Sent/]);
});

test('a late answer about the account does not bring the last stylist back', async ({
  page,
  server,
  client,
  stylist,
  subject,
  openAs,
}) => {
  await say(stylist, subject.lookId, 'Old advice');
  await takeStep(client, subject.serviceId, 'close');
  const asked = new Promise<Route>(hold => void page.route('**/me', hold, { times: 1 }));
  await openAs(client, subject.path);
  const late = await asked;
  const response = await late.fetch();

  await book(client, await signUpStylist(server), 'accepted');
  await expect(page.getByTestId('thread-empty')).toBeVisible();
  await late.fulfill({ response });
  await write(page, 'A second opinion?');
  await expect(page.getByTestId(/^message-/)).toHaveText([/A second opinion\?Sent/]);
});

test('an unsent message and a draft stay with the first stylist, whose thread never began', async ({
  page,
  server,
  client,
  subject,
  openAs,
}) => {
  await page.route('**/messages', route => route.abort());
  await openAs(client, subject.path);
  await write(page, 'For the first');
  await expect(bubble(page, 'For the first')).toContainText('Waiting');
  await page.getByTestId('composer-text').fill('Half a thought');
  await takeStep(client, subject.serviceId, 'close');
  const next = await signUpStylist(server);
  await book(client, next, 'accepted');
  await expect(page.getByTestId('thread-empty')).toBeVisible();
  await expect(page.getByTestId('composer-text')).toHaveValue('');

  await page.unroute('**/messages');
  await page.goto('/threads');
  const row = page.getByTestId(/^thread-row-/);
  await expect(row).toHaveAccessibleName(/Draft: Half a thought.*Not sent$/);
  await row.click();
  await expect(bubble(page, 'For the first')).toContainText('Not sent');
  await expect(page.getByTestId('composer-left')).toContainText('Half a thought');
  expect(await storedMessages(next)).toEqual([]);
});

test("version 0.1's message and draft open offline, and join no later stylist's thread", async ({
  page,
  context,
  server,
  client,
  subject: { lookId, serviceId, path },
  openAs,
}) => {
  await openAs(client, path);
  await expect(page.getByTestId('thread-empty')).toBeVisible();
  await keepAppOnDevice(page);
  const [id, writtenAt] = [randomUUID(), new Date().toISOString()];
  await plantIn(page, 'messages', {
    [id]: { id, lookId, text: 'Old', hasPhoto: false, writtenAt },
  });
  await plantIn(page, 'preferences', { [`form.message.${lookId}`]: 'Half written' });
  await goOffline(page);
  await page.goto('/threads');
  await expect(page.getByTestId(`message-${id}`)).toContainText('Old');
  await expect(page.getByTestId(/^thread-row-/)).toContainText('Draft: Half written');

  await takeStep(client, serviceId, 'close');
  await book(client, await signUpStylist(server), 'accepted');
  await context.setOffline(false);
  await page.getByTestId(`unsent-retry-${id}`).click();
  await expect(page.getByTestId(`message-${id}`)).toContainText('only while a styling service');
  await page.getByTestId(/^thread-row-/).click();
  await expect(page.getByTestId('composer-left')).toContainText('Half written');
  await expect(page.getByTestId('composer-text')).toHaveValue('');
  await page.getByTestId('composer-left-continue').click();
  await expect(page.getByTestId('composer-text')).toHaveValue('Half written');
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
  await page.route('**/messages', route => route.abort());
  await openAs(stylist, `${subject.path}?ownerId=${client.id}`);
  await write(page, 'Belt the coat.');
  await expect(bubble(page, 'Belt the coat.')).toContainText('Waiting');
  await page.goto('/threads');
  await expect(page.getByTestId(/^thread-row-/)).toContainText('Belt the coat.');

  await client.delete('/me');
  await page.reload();
  await expect(page.getByTestId('stranded-messages')).toContainText('Belt the coat.');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('threads-empty')).toBeVisible();
});
