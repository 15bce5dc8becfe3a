import { once } from 'node:events';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { signUp } from './support/caller';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';

const DROPPED = 1006;

/** Runs now what was scheduled with this delay. Fake timers would also stop the real network's. */
function runTimers(spy, delayMs) {
  for (const [callback, delay] of spy.mock.calls) if (delay === delayMs) callback();
}

async function connected() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const client = await signUp(server);
  return { server, client, device: await openSocket(server, client.token) };
}

describe('a socket', () => {
  afterEach(() => void vi.restoreAllMocks());

  it('is dropped if it has not signed in after 10 seconds', async () => {
    const timeouts = vi.spyOn(globalThis, 'setTimeout');
    const { server, device } = await connected();
    const stranger = await openSocket(server);
    runTimers(timeouts, 10_000);
    expect(await stranger.closed).toBe(DROPPED);
    expect(await device.drain()).toEqual([]);
  });

  it('is kept while it answers the heartbeat, and dropped when it stops', async () => {
    const intervals = vi.spyOn(globalThis, 'setInterval');
    const { device } = await connected();
    for (let beat = 0; beat < 3; beat++) {
      runTimers(intervals, 30_000);
      await once(device.socket, 'ping');
      await device.drain();
    }
    device.socket.pause();
    runTimers(intervals, 30_000);
    runTimers(intervals, 30_000);
    device.socket.resume();
    expect(await device.closed).toBe(DROPPED);
  });

  it('is signed out by the heartbeat if the news of a sign-out was lost', async () => {
    const intervals = vi.spyOn(globalThis, 'setInterval');
    const { server, device } = await connected();
    await server.context.db.deleteFrom('sessions').execute();
    runTimers(intervals, 30_000);
    expect(await device.closed).toBe(4401);
  });

  it('is closed when its events pile up', async () => {
    const { device } = await connected();
    for (let sent = 0; sent < 5000; sent++) device.send({ type: 'ping' });
    expect(await device.closed).toBe(4429);
  });

  it('is dropped when it stops reading, so that its backlog stays small', async () => {
    const { server, client, device } = await connected();
    const [serverSide] = server.app.websocketServer.clients;
    device.socket.pause();
    const nudge = { type: 'lookbook_changed', ownerId: 'x'.repeat(7000) } as const;
    for (let sent = 0; sent < 10_000 && serverSide.readyState === serverSide.OPEN; sent++) {
      await server.context.events.publish({ type: 'nudge', userIds: [client.id], nudge });
      await new Promise(setImmediate);
      expect(serverSide.bufferedAmount).toBeLessThan(1_100_000);
    }
    device.socket.resume();
    expect(await device.closed).toBe(DROPPED);
  });
});
