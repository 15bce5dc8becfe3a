import type { DeviceEvent, ServerEvent } from '@lookbook/core/api/socket';
import { backoffDelay } from './backoff';
import { apiUrl } from './http';

const QUIET_BEFORE_PING_MS = 25_000;
const ANSWER_TIMEOUT_MS = 10_000;

/** `ready` follows every (re)connection: whatever was missed must then be fetched over HTTP. */
export type SocketEvent = ServerEvent | { type: 'unavailable' };

/** A WebSocket that authenticates, notices a silent death, and reconnects until it is closed. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private closed = false;

  constructor(
    private serverUrl: string,
    private readonly token: () => string,
    private readonly onEvent: (event: SocketEvent) => void,
  ) {}

  /** Starts afresh. Backgrounding or a change of network can kill a socket without a sign. */
  reconnect(): void {
    this.drop();
    if (this.closed) return;
    const socket = new WebSocket(apiUrl(this.serverUrl, '/socket').replace(/^http/, 'ws'));
    socket.onopen = () => this.send({ type: 'authenticate', token: this.token() });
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

  private send(event: DeviceEvent): void {
    this.socket?.send(JSON.stringify(event));
  }

  private receive(event: ServerEvent): void {
    if (event.type === 'ready') this.failures = 0;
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
    const { socket } = this;
    this.socket = null;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.onerror = () => {};
    socket.close();
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
