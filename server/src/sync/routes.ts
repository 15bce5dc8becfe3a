import { syncPageSchema, syncQuery } from '@lookbook/core/api/sync';
import { reading } from '../context';
import type { Routes } from '../http/routes';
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
};
