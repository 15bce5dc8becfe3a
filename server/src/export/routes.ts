import { MISSING_PHOTOS_HEADER } from '@lookbook/core/photos';
import type { Routes } from '../http/routes';
import { accountArchive } from './archive';
import { countLostPhotos } from './photos';

export const exportRoutes: Routes = (api, context) => {
  api.get(
    '/me/export',
    {
      // A HEAD would build the whole archive only to drop it.
      exposeHeadRoute: false,
      schema: {
        summary: "A ZIP of the account's photos and records, as JSON and CSV",
        description: `The header \`${MISSING_PHOTOS_HEADER}\` counts the photos that the server has lost.`,
      },
    },
    async ({ account }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="lookbook.zip"')
        .header(MISSING_PHOTOS_HEADER, await countLostPhotos(context, account))
        .send(accountArchive(context, account)),
  );
};
