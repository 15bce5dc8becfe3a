import { once } from 'node:events';
import type { Server } from 'node:http';
import { type AddressInfo, createServer } from 'node:net';

/** One address for server after server, since a browser keeps compiled code by its address. */
export async function openSteadyAddress() {
  let current: Server | undefined;
  const door = createServer({ noDelay: true }, socket =>
    current ? current.emit('connection', socket) : socket.destroy(),
  );
  await once(door.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(door.address() as AddressInfo).port}`,
    leadTo: (server?: Server) => void (current = server),
    close: () => void door.close(),
  };
}
