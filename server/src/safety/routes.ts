import { idParams } from '@lookbook/core/api/fields';
import { blockParams, blocksSchema, newReportSchema } from '@lookbook/core/api/safety';
import { NO_CONTENT, type Routes } from '../http/routes';
import { blocksBy } from './queries';
import { block, report, unblock } from './rules';

export const safetyRoutes: Routes = (api, context) => {
  api.post(
    '/reports',
    {
      schema: {
        summary: 'Report somebody to the operator',
        body: newReportSchema,
        response: { 200: idParams, 201: idParams },
      },
    },
    async ({ account, body }, reply) =>
      reply.code((await report(context, account, body)) ? 201 : 200).send({ id: body.id }),
  );

  api.get(
    '/blocks',
    { schema: { summary: 'Whom the caller has blocked', response: { 200: blocksSchema } } },
    async ({ account }) => ({ blocks: await blocksBy(context.db, account.id) }),
  );

  api.put(
    '/blocks/:userId',
    { schema: { summary: 'Block somebody', params: blockParams, response: NO_CONTENT } },
    async ({ account, params }, reply) => {
      await block(context, account, params.userId);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/blocks/:userId',
    { schema: { summary: 'Lift a block', params: blockParams, response: NO_CONTENT } },
    async ({ account, params }, reply) => {
      await unblock(context, account, params.userId);
      return reply.code(204).send();
    },
  );
};
