import { expect, test, vi } from 'vitest';
import { followThreads } from '#/sync/follow-threads';
import { signUp, signUpStylist, succeeded } from '../../../server/test/support/caller';
import { book, pair, takeStep } from '../../../server/test/support/services';
import { useServer } from '../../../server/test/support/use-server';
import { phoneOf, serverWears, whileOffline } from './support/account';

const server = useServer();

async function chatOn(person, clientId) {
  const phone = await phoneOf(server, person);
  await phone.replica.openChats([clientId]);
  await phone.replica.syncChats();
  return phone;
}

async function discussion() {
  const { client, stylist, service } = await pair(server, 'in_progress');
  const { id: lookId } = await client.addLook();
  const phone = await chatOn(client, client.id);
  const send = (text, more = {}) =>
    phone.editor.sendMessage(client.id, { lookId, stylistId: stylist.id, text, ...more });
  const reply = async text =>
    succeeded(await stylist.post(`/looks/${lookId}/messages`, { id: crypto.randomUUID(), text }));
  return { client, stylist, service, lookId, phone, send, reply };
}

const texts = chat => [...chat.messages.values()].map(thread => thread.map(({ text }) => text));

test('messages leave by themselves in the order written, and read offline after a restart', async () => {
  const { client, phone, send } = await discussion();
  await whileOffline(phone, () =>
    Promise.all([send('3', { photoUri: phone.draft().photoUri }), send('4')]),
  );
  expect(phone.state.waiting).toHaveLength(2);
  await send('5');
  await phone.sync();

  phone.network.offline = true;
  await phone.restart();
  await phone.replica.openChats([client.id]);
  expect([phone.writes, texts(phone.chat)]).toEqual([[], [['3', '4', '5']]]);
});

test("a message leaves its Look's thumbnail on the device", async () => {
  const { lookId, phone, send } = await discussion();
  const { photo } = phone.look(lookId);
  await phone.replica.photos.uri(photo, 'thumb');
  await send('Which shoes?');
  await phone.sync();
  expect(await phone.replica.photos.savedUri(photo)).not.toBeNull();
});

test("a message never reaches another stylist, who sees nothing of the first one's threads", async () => {
  const { client, service, phone, send, reply } = await discussion();
  await reply('Hello');
  await whileOffline(phone, () => send('For the first'));
  await takeStep(client, service.id, 'close');
  const next = await signUpStylist(server);
  await book(client, next, 'in_progress');
  await phone.sync();
  await phone.editor.retry([phone.writes[0].id]);
  await phone.sync();

  expect(phone.writes).toMatchObject([{ text: 'For the first', problem: { kind: 'refused' } }]);
  expect(phone.chat.threads).toMatchObject([{ readOnly: true, unread: true }]);
  expect(succeeded(await next.get(`/sync?ownerId=${client.id}`))).toMatchObject({
    threads: [],
    messages: [],
  });
});

test("a reply stays unread when one's own message lands after it, until it is marked", async () => {
  const { client, phone, send, reply } = await discussion();
  await whileOffline(phone, () => send('Mine'));
  await reply('Theirs');
  await phone.sync();
  const [thread] = phone.chat.threads;
  expect(thread.unread).toBe(true);

  await whileOffline(phone, () =>
    phone.editor.markRead(client.id, thread.id, thread.lastMessageAt),
  );
  expect([phone.writes, phone.chat.threads[0].unread]).toEqual([[], false]);
  await phone.sync();
  expect(succeeded(await client.get('/threads')).threads[0].unread).toBe(false);
});

test('merging two Looks joins their threads, on both sides', async () => {
  const { client, stylist, lookId, phone, send, reply } = await discussion();
  const twin = await client.addLook();
  await reply('One');
  await send('Two', { lookId: twin.id });
  await phone.sync();
  const stylistPhone = await chatOn(stylist, client.id);
  succeeded(await client.post(`/looks/${twin.id}/merge`, { lookIds: [lookId] }));
  for (const device of [phone, stylistPhone]) {
    await device.replica.syncChats();
    const chat = device.state.chats[client.id];
    expect(chat.threads).toMatchObject([{ lookId: twin.id, unread: true }]);
    expect(texts(chat).flat().sort()).toEqual(['One', 'Two']);
  }
});

test("a stylist's name and words leave the client's device with their account", async () => {
  const { stylist, phone, send, reply } = await discussion();
  await reply('Private advice');
  await send('Thanks');
  await phone.sync();
  succeeded(await stylist.delete('/me'));
  await phone.replica.syncChats();
  expect(texts(phone.chat)).toEqual([['Thanks']]);
  expect(phone.disk.dump()).not.toMatch(/Private advice|Sample Stylist/);
});

test("the client's threads leave the stylist's device when access ends", async () => {
  const { client, stylist, phone, send } = await discussion();
  await send('Private question');
  await phone.sync();
  const stylistPhone = await chatOn(stylist, client.id);
  expect(stylistPhone.disk.dump()).toContain('Private question');
  succeeded(await client.delete('/me'));
  await stylistPhone.replica.syncChats();
  expect(stylistPhone.state.chats[client.id]).toMatchObject({ status: 'ended', threads: [] });
  expect(stylistPhone.disk.dump()).not.toContain('Private question');
});

test("a stylist's device pulls only the chats that the list of threads shows to differ", async () => {
  const { client, stylist, reply } = await discussion();
  const other = await signUp(server);
  const { id: serviceId } = await book(other, stylist, 'accepted');
  await other.post(`/services/${serviceId}/messages`, { id: crypto.randomUUID(), text: 'Hi' });
  await reply('One');
  const phone = await phoneOf(server, stylist);
  async function pulledAfterRestart() {
    await phone.restart();
    const syncChats = vi.spyOn(phone.replica, 'syncChats');
    await phone.replica.openSavedChats();
    await followThreads(phone.replica, succeeded(await stylist.get('/threads')).threads);
    return syncChats.mock.calls.flat(2);
  }

  expect(await pulledAfterRestart()).toHaveLength(2);
  expect(await pulledAfterRestart()).toEqual([]);
  await reply('Two');
  expect(await pulledAfterRestart()).toEqual([client.id]);
  expect(texts(phone.state.chats[client.id])).toEqual([['One', 'Two']]);
  succeeded(await other.delete('/me'));
  expect(await pulledAfterRestart()).toEqual([other.id]);
  expect(phone.state.chats[other.id].status).toBe('ended');
});

/** As version 0.1 stored it, and then opened offline by today's app. */
async function upgradeWithUnsent(phone, lookId, writtenAt) {
  const message = { id: crypto.randomUUID(), lookId, text: 'Old', hasPhoto: true, writtenAt };
  await phone.space.messagePhotos.keep(message.id, phone.draft().photoUri);
  await phone.space.unsentMessages.setMany({ format: '1', [message.id]: JSON.stringify(message) });
  await whileOffline(phone, async () => {
    for (let starts = 0; starts < 2; starts++)
      await (await phone.restart()).replica.openSavedChats();
  });
  expect(phone.writes).toMatchObject([{ text: 'Old', problem: { kind: 'olderMessage' } }]);
  expect(await phone.space.messagePhotos.list()).toEqual([]);
  await phone.editor.retry([phone.writes[0].id]);
  await phone.sync();
  return message.id;
}

test.each(['client', 'stylist'])(
  'a message that version 0.1 left unsent for a %s goes with its id and photo',
  async role => {
    const { lookId, ...people } = await discussion();
    const phone = await phoneOf(server, people[role]);
    const id = await upgradeWithUnsent(phone, lookId, server.clock.now().toISOString());
    expect(phone.writes).toEqual([]);
    expect(succeeded(await people.client.get('/threads')).threads).toMatchObject([
      { lastMessage: { id, text: 'Old', imageKey: expect.any(String) } },
    ]);
  },
);

test('a message that version 0.1 left unsent never reaches a later stylist', async () => {
  const { client, service, lookId, phone } = await discussion();
  await takeStep(client, service.id, 'close');
  server.clock.advance({ days: 1 });
  // The device was offline, and did not know of the close.
  const writtenAt = server.clock.now().toISOString();
  const next = await signUpStylist(server);
  await book(client, next, 'in_progress');
  await upgradeWithUnsent(phone, lookId, writtenAt);
  expect(phone.writes).toMatchObject([{ text: 'Old', problem: { kind: 'refused' } }]);
  expect(succeeded(await next.get('/threads')).threads).toEqual([]);
});

test('a message that gets no answer holds up the next message, and nothing else', async () => {
  const { client, lookId, phone, send } = await discussion();
  const held = phone.network.hold(`POST /looks/${lookId}/messages`);
  await send('1');
  const release = await held;
  await send('2');
  await phone.editor.logWear(lookId, '2026-03-02');
  await vi.waitFor(async () => expect(await serverWears(client)).toHaveLength(1), 30_000);
  release();
  await phone.sync();
  expect([phone.writes, texts(phone.chat)]).toEqual([[], [['1', '2']]]);
  expect(phone.network.calls.filter(call => call === 'POST /wears')).toHaveLength(1);
});
