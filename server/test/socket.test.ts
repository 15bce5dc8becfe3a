import { describe, expect, it } from 'vitest';
import { caller, signUp } from './support/caller';
import { pair } from './support/services';
import { openSocket } from './support/socket';
import { useServer } from './support/use-server';

const server = useServer();

describe('the socket', () => {
  it('tells the owner and a stylist with access that a lookbook changed, and nobody else', async () => {
    for (const status of ['accepted', 'requested'] as const) {
      const { client, stylist } = await pair(server, status);
      const people = [client, stylist, await signUp(server)];
      const sockets = await Promise.all(people.map(({ token }) => openSocket(server, token)));
      await client.addLook();
      const told = [{ type: 'lookbook_changed', ownerId: client.id }];
      expect([await sockets[0].next('lookbook_changed')]).toEqual(told);
      expect(await sockets[1].drain()).toEqual(status === 'accepted' ? told : []);
      expect(await sockets[2].drain()).toEqual([]);
    }
  });

  it.each([{ type: 'authenticate', token: 'made-up' }, { type: 'ping' }])(
    'closes unless it starts with a valid token: %j',
    async event => {
      const socket = await openSocket(server);
      socket.send(event);
      await socket.next('signed_out');
      expect(await socket.closed).toBe(4401);
    },
  );

  it('closes on sign-out, and leaves the other devices connected', async () => {
    const client = await signUp(server);
    const { email, password } = client;
    const { token } = (await caller(server).post('/auth/sign-in', { email, password })).body;
    const [here, there] = [await openSocket(server, client.token), await openSocket(server, token)];
    await client.post('/auth/sign-out');
    expect(await here.closed).toBe(4401);
    expect(await there.drain()).toEqual([]);
  });

  it('closes on a change of password and on deletion', async () => {
    const client = await signUp(server);
    const before = await openSocket(server, client.token);
    const change = { currentPassword: client.password, newPassword: 'another password' };
    const { token } = (await client.post('/me/password', change)).body;
    expect(await before.closed).toBe(4401);
    const after = await openSocket(server, token);
    await caller(server, token).delete('/me');
    expect(await after.closed).toBe(4401);
  });

  it('refuses what it cannot read and carries on, but closes on an oversized event', async () => {
    const { socket, next, closed } = await openSocket(server, (await signUp(server)).token);
    for (const text of ['{', 'null', '{"type":"dance"}', Buffer.from([0xff, 0])]) {
      socket.send(text);
      expect((await next('refused')).error.code).toBe('invalid');
    }
    socket.send('x'.repeat(100_000));
    expect(await closed).toBe(1009);
  });
});
