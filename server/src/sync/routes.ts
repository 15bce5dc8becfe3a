import { idParams, ownerQuery } from '@lookbook/core/api/fields';
import { syncPageSchema, syncQuery } from '@lookbook/core/api/sync';
import { reading } from '../context';
import { NO_CONTENT, type Routes } from '../http/routes';
import { actOnLookbook } from '../looks/locate';
import { syncPage } from './pages';

export const syncRoutes: Routes = (api, context) => {
  api.get(
    '/sync',
    {
      schema: {
        summary: "A lookbook's changes and deletions since a cursor",
        querystring: syncQuery,
        response: { 200: syncPageSchema },
      },
    },
    ({ account, query }) => syncPage(reading(context), account, query),
  );

  api.delete(
    '/edits/:id',
    {
      schema: {
        summary:
          'Withdraw an `editId`, so that a call with it that is still on its way changes nothing',
        params: idParams,
        querystring: ownerQuery,
        response: NO_CONTENT,
      },
    },
    async ({ account, params, query }, reply) => {
      await actOnLookbook(context, account, query.ownerId, act => act.isRepeat(params.id));
      return reply.code(204).send();
    },
  );
};
