import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { signUp, signUpStylist, succeeded } from './support/caller';
import { book, pair, takeStep } from './support/services';
import { openSocket } from './support/socket';
import { useServer } from './support/use-server';

const server = useServer();
const note = (text = 'With boots?', fields = {}) => ({ id: randomUUID(), text, ...fields });

async function conversation() {
  const people = await pair(server, 'accepted');
  const look = await people.client.addLook();
  const say = (person, message = note()) => person.post(`/looks/${look.id}/messages`, message);
  const first = succeeded(await say(people.client));
  return { ...people, look, say, first, path: `/threads/${first.threadId}` };
}

const threadsOf = async person => (await person.get('/threads')).body.threads;

describe('threads', () => {
  it("opens with the first message, and shows the stylist the Look's image", async () => {
    const { client, stylist, look, first } = await conversation();
    expect(await threadsOf(stylist)).toEqual([
      {
        id: first.threadId,
        serviceId: null,
        lookId: look.id,
        clientId: client.id,
        stylistId: stylist.id,
        lastMessageAt: first.sentAt,
        lookImageKey: look.imageKey,
        partnerName: 'Sample Client',
        lastMessage: first,
        readUpTo: null,
        unread: true,
        readOnly: false,
      },
    ]);
    expect(await threadsOf(client)).toMatchObject([{ unread: false }]);
    expect((await client.get(`/threads?lookId=${randomUUID()}`)).body.threads).toEqual([]);
  });

  it('gives simultaneous messages strictly increasing times, and catches up inclusively', async () => {
    server.clock.set('2030-01-01T10:00:00.000Z');
    const { client, stylist, say, path } = await conversation();
    await Promise.all([client, stylist, client, stylist].map(person => say(person)));
    const { messages } = (await client.get(`${path}/messages`)).body;
    expect(messages.map(message => message.sentAt.slice(19))).toEqual(
      [0, 1, 2, 3, 4].map(ms => `.00${ms}Z`),
    );
    const since = encodeURIComponent('2030-01-01T11:00:00.003+01:00');
    const missed = await client.get(`${path}/messages?since=${since}`);
    expect(missed.body.messages).toEqual(messages.slice(3));
  });

  it("answers a replay with the same message, and refuses another sender's id", async () => {
    const { client, stylist, say } = await conversation();
    const message = note('', { imageKey: await client.newImageKey() });
    const sent = await say(client, message);
    expect(sent.status).toBe(201);
    expect(await say(client, message)).toMatchObject({ status: 200, body: sent.body });
    expect((await say(stylist, note('Mine', { id: message.id }))).status).toBe(409);
  });

  it('refuses an empty or overlong message', async () => {
    const { client, say } = await conversation();
    expect((await say(client, note('  '))).status).toBe(400);
    expect((await say(client, note('é'.repeat(4001)))).body.error.message).toContain('4000');
  });

  it('keeps a thread unread until its last message has been read', async () => {
    const { client, stylist, say, first, path } = await conversation();
    await say(client);
    const readUpTo = async upTo => {
      expect((await stylist.post(`${path}/read`, { upTo })).status).toBe(204);
      return (await threadsOf(stylist))[0].unread;
    };
    expect(await readUpTo(first.sentAt)).toBe(true);
    expect(await readUpTo('2999-01-01T00:00:00Z')).toBe(false);
    expect(await readUpTo(first.sentAt)).toBe(false);
    await say(client);
    expect(await threadsOf(stylist)).toMatchObject([{ unread: true }]);
  });

  it('outlives its Look, whoever takes that id next', async () => {
    const { client, look, say, first, path } = await conversation();
    await client.delete(`/looks/${look.id}`);
    await (await signUp(server)).addLook({ id: look.id });
    expect(await threadsOf(client)).toMatchObject([{ lookImageKey: null, readOnly: true }]);
    expect((await client.get(`${path}/messages`)).body.messages).toEqual([first]);
    expect((await say(client)).body.error.code).toBe('look_deleted');
  });

  it('turns read-only at the close, and the next stylist gets a thread of their own', async () => {
    const { client, stylist, service, say, first, path } = await conversation();
    await takeStep(client, service.id, 'close');
    expect(await threadsOf(client)).toMatchObject([{ readOnly: true }]);
    expect((await say(client)).status).toBe(403);

    const successor = await signUpStylist(server);
    await book(client, successor, 'accepted');
    const { threadId } = succeeded(await say(client));
    expect(threadId).not.toBe(first.threadId);
    expect(await threadsOf(successor)).toMatchObject([{ id: threadId }]);
    expect(await threadsOf(stylist)).toMatchObject([{ id: first.threadId }]);
    expect((await successor.get(`${path}/messages`)).status).toBe(404);
    expect((await say(stylist)).status).toBe(403);
  });
});

describe('chat over the socket', () => {
  async function joined(person, threadId) {
    const socket = await openSocket(server, person.token);
    socket.send({ type: 'join_thread', threadId });
    await socket.next('thread_joined');
    return socket;
  }

  it('acknowledges a message and delivers it once, even when it is sent twice', async () => {
    const { client, stylist, look, first } = await conversation();
    const sender = await openSocket(server, client.token);
    const reader = await joined(stylist, first.threadId);
    const event = { type: 'send_message', lookId: look.id, message: note('Or loafers') };
    sender.send(event);
    sender.send(event);
    const { message } = await sender.next('message_acknowledged');
    expect((await sender.next('message_acknowledged')).message).toEqual(message);
    expect(await reader.drain()).toEqual([
      { type: 'message_received', message },
      { type: 'threads_changed' },
    ]);
  });

  it("refuses to join someone else's thread", async () => {
    const { client, say, first } = await conversation();
    const socket = await openSocket(server, (await signUpStylist(server)).token);
    socket.send({ type: 'join_thread', threadId: first.threadId });
    expect(await socket.next('refused')).toMatchObject({
      about: first.threadId,
      error: { code: 'not_found' },
    });
    await say(client);
    expect(await socket.drain()).toEqual([]);
  });

  it('names the message that it refuses', async () => {
    const { client, look } = await conversation();
    const socket = await openSocket(server, client.token);
    const message = note('x'.repeat(4001));
    socket.send({ type: 'send_message', lookId: look.id, message });
    expect(await socket.next('refused')).toMatchObject({ about: message.id });
  });

  it('stops delivering to a joined socket whose access has ended', async () => {
    const { client, stylist, service, look, first } = await conversation();
    const socket = await joined(stylist, first.threadId);
    await takeStep(client, service.id, 'close');
    server.clock.advance({ days: 30 });
    await socket.drain();
    await client.logWear(look.id, '2020-01-01');
    const late = { type: 'message_posted', userIds: [stylist.id], messageId: first.id } as const;
    await server.context.events.publish(late);
    expect(await socket.drain()).toEqual([]);
  });
});
