import { findAccount } from '../accounts/sessions';
import { findMessage } from '../chat/messages';
import { findThread } from '../chat/threads';
import { type Context, reading } from '../context';
import type { BusEvent } from '../events/bus';
import type { Connection } from './connection';

const HEARTBEAT_MS = 30_000;

/** Carries the bus's events to the signed-in sockets of this instance. */
export function createHub(context: Context) {
  const connections = new Map<string, Set<Connection>>();
  const everyConnection = () => [...connections.values()].flatMap(set => [...set]);

  async function checkSession(connection: Connection) {
    const { account } = connection;
    if (!account || !(await findAccount(context.db, account.tokenHash))) connection.signOut();
  }

  /** Access is checked for each message, since it may have ended after the thread was joined. */
  async function deliverMessage(connection: Connection, messageId: string) {
    const { account, threadIds } = connection;
    const message = threadIds.size > 0 && (await findMessage(context.db, messageId));
    if (!account || !message || !threadIds.has(message.threadId)) return;
    if (await findThread(reading(context), account, message.threadId)) {
      connection.send({ type: 'message_received', message });
    }
  }

  async function deliver(connection: Connection, event: BusEvent) {
    if (event.type === 'nudge') connection.send(event.nudge);
    if (event.type === 'message_posted') await deliverMessage(connection, event.messageId);
    if (event.type === 'sessions_ended') await checkSession(connection);
  }

  const unsubscribe = context.events.subscribe(event => {
    if (event.type === 'gap') return everyConnection().forEach(each => each.askToReconnect());
    if (!('userIds' in event)) return;
    for (const connection of event.userIds.flatMap(id => [...(connections.get(id) ?? [])])) {
      connection.enqueue(() => deliver(connection, event));
    }
  });

  // The session is checked too, in case the news of its end was lost between instances.
  const heartbeat = setInterval(() => {
    for (const connection of everyConnection()) {
      connection.beat();
      connection.enqueue(() => checkSession(connection));
    }
  }, HEARTBEAT_MS).unref();

  return {
    add(userId: string, connection: Connection) {
      connections.set(userId, (connections.get(userId) ?? new Set<Connection>()).add(connection));
    },
    remove(connection: Connection) {
      const userId = connection.account?.id ?? '';
      connections.get(userId)?.delete(connection);
      if (connections.get(userId)?.size === 0) connections.delete(userId);
    },
    close() {
      clearInterval(heartbeat);
      unsubscribe();
    },
  };
}
