import type { DeviceEvent, ServerEvent } from '@lookbook/core/api/socket';
import { backoffDelay } from './backoff';
import { apiUrl } from './http';

const QUIET_BEFORE_PING_MS = 25_000;
const ANSWER_TIMEOUT_MS = 10_000;

/** `ready` follows every (re)connection: whatever was missed must then be fetched over HTTP. */
export type SocketEvent = ServerEvent | { type: 'disconnected' } | { type: 'unavailable' };

/** A WebSocket that authenticates, notices a silent death, and reconnects until it is closed. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private ready = false;
  private closed = false;

  constructor(
    private serverUrl: string,
    private readonly token: () => string,
    private readonly onEvent: (event: SocketEvent) => void,
  ) {}

  /** False when the event could not leave the device. */
  send(event: DeviceEvent): boolean {
    if (this.ready) this.socket?.send(JSON.stringify(event));
    return this.ready;
  }

  /** Starts afresh. Backgrounding or a change of network can kill a socket without a sign. */
  reconnect(): void {
    this.drop();
    if (this.closed) return;
    const socket = new WebSocket(apiUrl(this.serverUrl, '/socket').replace(/^http/, 'ws'));
    const authenticate: DeviceEvent = { type: 'authenticate', token: this.token() };
    socket.onopen = () => socket.send(JSON.stringify(authenticate));
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data));
    socket.onclose = () => this.retryLater();
    socket.onerror = () => this.retryLater();
    this.socket = socket;
    this.expectAnswer();
  }

  moveTo(serverUrl: string): void {
    this.serverUrl = serverUrl;
    this.reconnect();
  }

  close(): void {
    this.closed = true;
    this.drop();
  }

  private receive(event: ServerEvent): void {
    if (event.type === 'ready') {
      this.ready = true;
      this.failures = 0;
    }
    this.after(QUIET_BEFORE_PING_MS, () => {
      this.send({ type: 'ping' });
      this.expectAnswer();
    });
    this.onEvent(event);
  }

  private expectAnswer(): void {
    this.after(ANSWER_TIMEOUT_MS, () => this.retryLater());
  }

  private retryLater(): void {
    this.drop();
    this.after(backoffDelay(++this.failures), () => this.reconnect());
    this.onEvent({ type: 'unavailable' });
  }

  private drop(): void {
    clearTimeout(this.timer);
    const { socket, ready } = this;
    this.socket = null;
    this.ready = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.onerror = () => {};
    socket.close();
    if (ready) this.onEvent({ type: 'disconnected' });
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
