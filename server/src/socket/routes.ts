import { type DeviceEvent, deviceEventSchema, type ServerEvent } from '@lookbook/core/api/socket';
import type { FastifyRequest } from 'fastify';
import { type Account, authenticate, findAccount } from '../accounts/sessions';
import { postMessage } from '../chat/messages';
import { requireThread } from '../chat/threads';
import { reading } from '../context';
import { serverFault } from '../http/errors';
import { PUBLIC, type Routes } from '../http/routes';
import { validate } from '../http/validation';
import { invalid, Refusal } from '../refusal';
import { Connection } from './connection';
import { createHub } from './hub';

const TIME_TO_AUTHENTICATE_MS = 10_000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('The event is not valid JSON.');
  }
}

/** The id of the thread or message that an event is about, even if the event is not valid. */
function subjectOf(input: unknown): string | null {
  const event = input as { threadId?: unknown; message?: { id?: unknown } } | null | undefined;
  const id = event?.threadId ?? event?.message?.id;
  return typeof id === 'string' ? id : null;
}

export const socketRoutes: Routes = (api, context) => {
  const hub = createHub(context);
  api.addHook('onClose', () => hub.close());

  async function admit(connection: Connection, event: DeviceEvent) {
    if (event.type !== 'authenticate') return connection.signOut();
    const account = await authenticate(context, event.token);
    if (!account || !connection.isOpen) return connection.signOut();
    connection.account = account;
    hub.add(account.id, connection);
    connection.send({ type: 'ready' });
  }

  async function answer(
    connection: Connection,
    account: Account,
    event: DeviceEvent,
  ): Promise<ServerEvent> {
    switch (event.type) {
      case 'authenticate':
        throw invalid('This socket is already signed in.');
      case 'ping':
        return { type: 'pong' };
      case 'join_thread':
        await requireThread(reading(context), account, event.threadId);
        connection.threadIds.add(event.threadId);
        return { type: 'thread_joined', threadId: event.threadId };
      case 'send_message': {
        const { message } = await postMessage(context, account, event.lookId, event.message);
        return { type: 'message_acknowledged', message };
      }
    }
  }

  /** Like a call over HTTP, each event needs a session that still stands. */
  async function act(connection: Connection, { tokenHash }: Account, event: DeviceEvent) {
    const account = await findAccount(context.db, tokenHash);
    if (account) connection.send(await answer(connection, account, event));
    else connection.signOut();
  }

  async function receive(connection: Connection, request: FastifyRequest, text: string) {
    const { account } = connection;
    let input: unknown;
    try {
      input = parseJson(text);
      if (account) request.account = account;
      await api.limits.countCall(request);
      const parsed = validate(deviceEventSchema, input);
      if ('error' in parsed) throw parsed.error;
      if (account) await act(connection, account, parsed.value);
      else await admit(connection, parsed.value);
    } catch (error) {
      if (!(error instanceof Refusal)) context.log.error(error);
      const refusal = error instanceof Refusal ? error : serverFault();
      connection.send({ type: 'refused', about: subjectOf(input), error: refusal.answer.error });
    }
  }

  api.get(
    '/socket',
    {
      websocket: true,
      config: PUBLIC,
      schema: { summary: 'A WebSocket for nudges and chat; its first event carries the token' },
    },
    (socket, request) => {
      const connection = new Connection(socket, error => context.log.error(error));
      const deadline = setTimeout(() => {
        if (!connection.account) socket.terminate();
      }, TIME_TO_AUTHENTICATE_MS);
      socket.on('message', (data: Buffer) =>
        connection.enqueue(() => receive(connection, request, data.toString())),
      );
      socket.on('close', () => {
        clearTimeout(deadline);
        hub.remove(connection);
      });
    },
  );
};
