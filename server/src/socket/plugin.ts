import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

/** Room for the longest message, even with every character escaped. */
const MOST_EVENT_BYTES = 64 * 1024;

/** For the whole app, so that an upgrade to any other address is answered and closed too. */
export async function registerSockets(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MOST_EVENT_BYTES },
    // A broken frame or a dropped connection is the device's trouble, and not worth a log line.
    errorHandler: (_error, socket) => socket.close(),
    // A polite close would wait half a minute for each phone that has gone to sleep.
    preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close();
      return Promise.resolve();
    },
  });
}
