import { idParams, ownerQuery } from '@lookbook/core/api/fields';
import { newPhotoSchema, splitSchema } from '@lookbook/core/api/looks';
import { lookSchema } from '@lookbook/core/records/look';
import { photoSchema } from '@lookbook/core/records/photo';
import { NO_CONTENT, type Routes } from '../http/routes';
import { actAtLook, actOnLookbook } from '../looks/locate';
import { addPhoto, removePhoto, splitPhoto } from './rules';

export const photoRoutes: Routes = (api, context) => {
  api.post(
    '/looks/:id/photos',
    {
      schema: {
        summary: 'Add a photo to a Look; a replay answers 200',
        params: idParams,
        body: newPhotoSchema,
        response: { 200: photoSchema, 201: photoSchema },
      },
    },
    async ({ account, params: { id }, body }, reply) => {
      const added = await actAtLook(context, account, id, act => addPhoto(act, id, body));
      return reply.code(added.isNew ? 201 : 200).send(added.photo);
    },
  );

  api.delete(
    '/photos/:id',
    {
      schema: {
        summary: "Remove one of a Look's photos, but not its last",
        params: idParams,
        querystring: ownerQuery,
        response: NO_CONTENT,
      },
    },
    async ({ account, params, query }, reply) => {
      await actOnLookbook(context, account, query.ownerId, act => removePhoto(act, params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/photos/:id/split',
    {
      schema: {
        summary: "Make a photo a Look of its own, with its day's wear; a replay answers 200",
        params: idParams,
        body: splitSchema,
        response: { 200: lookSchema, 201: lookSchema },
      },
    },
    async ({ account, params: { id }, body }, reply) => {
      const split = await actOnLookbook(context, account, null, act => splitPhoto(act, id, body));
      return reply.code(split.isNew ? 201 : 200).send(split.look);
    },
  );
};
