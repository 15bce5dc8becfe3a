import { idParams } from '@lookbook/core/api/fields';
import {
  messagesQuery,
  messagesSchema,
  newMessageSchema,
  readMarkSchema,
  threadsQuery,
  threadsSchema,
} from '@lookbook/core/api/threads';
import { messageSchema } from '@lookbook/core/records/thread';
import { sql } from 'kysely';
import { reading } from '../context';
import { NO_CONTENT, type Routes } from '../http/routes';
import { listMessages, postMessage, postToService } from './messages';
import { listThreads, markRead } from './threads';

export const chatRoutes: Routes = (api, context) => {
  api.post(
    '/looks/:id/messages',
    {
      schema: {
        summary: 'Send a message about a Look, opening its thread; a replay answers 200',
        params: idParams,
        body: newMessageSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async ({ account, params, body }, reply) => {
      const { message, isNew } = await postMessage(context, account, params.id, body);
      return reply.code(isNew ? 201 : 200).send(message);
    },
  );

  api.post(
    '/services/:id/messages',
    {
      schema: {
        summary: "Send a message in a service's own thread; a replay answers 200",
        params: idParams,
        body: newMessageSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async ({ account, params, body }, reply) => {
      const { message, isNew } = await postToService(context, account, params.id, body);
      return reply.code(isNew ? 201 : 200).send(message);
    },
  );

  api.get(
    '/threads',
    {
      schema: {
        summary: "The caller's threads, most recent first",
        querystring: threadsQuery,
        response: { 200: threadsSchema },
      },
    },
    async ({ account, query: { lookId } }) => {
      const which = lookId ? sql<boolean>`"lookId" = ${lookId}` : undefined;
      return { threads: await listThreads(reading(context), account, which) };
    },
  );

  api.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: "A thread's messages, oldest first",
        params: idParams,
        querystring: messagesQuery,
        response: { 200: messagesSchema },
      },
    },
    async ({ account, params, query }) => ({
      messages: await listMessages(reading(context), account, params.id, query.since),
    }),
  );

  api.post(
    '/threads/:id/read',
    {
      schema: {
        summary: "Mark a thread read up to a message's time",
        params: idParams,
        body: readMarkSchema,
        response: NO_CONTENT,
      },
    },
    async ({ account, params, body }, reply) => {
      await markRead(context, account, params.id, body.upTo);
      return reply.code(204).send();
    },
  );
};
