import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** A socket that lasts for the current test; signed in if a token is given. */
export async function openSocket(server: { url: string }, token?: string) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/v1/socket`);
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on('message', data => events.push(JSON.parse(data.toString())));
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (event: unknown) => socket.send(JSON.stringify(event));

  /** Takes the oldest event of a type, waiting for it if need be. */
  const next = (type: string) =>
    vi.waitFor(
      () => {
        expect(events.map(event => event.type)).toContain(type);
        return events.splice(
          events.findIndex(event => event.type === type),
          1,
        )[0];
      },
      { timeout: 4000, interval: 5 },
    );

  /** Takes everything that the server has had to say so far. */
  async function drain() {
    send({ type: 'ping' });
    await next('pong');
    return events.splice(0);
  }

  if (token) {
    send({ type: 'authenticate', token });
    await next('ready');
  }
  return { socket, send, next, drain, closed };
}
