import type { SocketEvent } from '#/api/socket';

type Listener = (event: SocketEvent) => void;

const listeners = new Set<Listener>();

/** Hears the socket of whoever is signed in. Returns the function that stops listening. */
export function onServerEvent(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function announceServerEvent(event: SocketEvent): void {
  for (const listener of [...listeners]) listener(event);
}
