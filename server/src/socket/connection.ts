import type { ServerEvent } from '@lookbook/core/api/socket';
import type { WebSocket } from 'ws';
import type { Account } from '../accounts/sessions';

const MOST_WAITING_TASKS = 500;
const MOST_UNSENT_BYTES = 1024 * 1024;

const CLOSE_CODES = { reconnect: 1012, signedOut: 4401, tooFast: 4429 };

/** One device's socket. Its work is done in order, so that events never overtake each other. */
export class Connection {
  account?: Account;
  readonly threadIds = new Set<string>();
  private tail = Promise.resolve();
  private waiting = 0;
  private answeredPing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly onFault: (error: unknown) => void,
  ) {
    socket.on('pong', () => (this.answeredPing = true));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  enqueue(task: () => Promise<void> | void): void {
    if (this.waiting >= MOST_WAITING_TASKS) return this.socket.close(CLOSE_CODES.tooFast);
    this.waiting += 1;
    this.tail = this.tail
      .then(() => (this.isOpen ? task() : undefined))
      .catch(this.onFault)
      .finally(() => (this.waiting -= 1));
  }

  /** A device that has stopped reading is dropped. It catches up over HTTP when it returns. */
  send(event: ServerEvent): void {
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(event));
  }

  signOut(): void {
    this.send({ type: 'signed_out' });
    this.socket.close(CLOSE_CODES.signedOut);
  }

  /** A device fetches what it has missed each time that it connects. */
  askToReconnect(): void {
    this.socket.close(CLOSE_CODES.reconnect);
  }

  /** Drops the socket if it did not answer the previous beat. */
  beat(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }
}
