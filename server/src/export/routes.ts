import type { Routes } from '../http/routes';
import { accountArchive } from './archive';

export const exportRoutes: Routes = (api, context) => {
  api.get(
    '/me/export',
    {
      // A HEAD would build the whole archive only to drop it.
      exposeHeadRoute: false,
      schema: { summary: "A ZIP of the account's photos and records, as JSON and CSV" },
    },
    ({ account }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="lookbook.zip"')
        .send(accountArchive(context, account)),
  );
};
