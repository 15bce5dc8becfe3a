import { imageKeyField, imageQuery, uploadedImageSchema } from '@lookbook/core/api/images';
import * as z from 'zod';
import { NO_CONTENT, type Routes } from '../http/routes';
import { discardUpload } from './attachments';
import { receivePhoto } from './receive';
import { IMAGE_FORMATS, readImage, storeImage } from './store';

export const imageRoutes: Routes = (api, context) => {
  api.post(
    '/images',
    {
      schema: {
        summary: 'Upload a photo',
        description: 'A multipart form whose field `file` holds a JPEG, PNG or WebP.',
        response: { 201: uploadedImageSchema },
      },
    },
    async (request, reply) => {
      const photo = await receivePhoto(request, context.incomingDir);
      const imageKey = await storeImage(context, request.account.id, photo);
      return reply.code(201).send({ imageKey });
    },
  );

  api.get(
    '/images/:imageKey',
    {
      config: { uncounted: true },
      schema: {
        summary: 'A photo as JPEG, or its thumbnail as WebP',
        params: z.object({ imageKey: imageKeyField }),
        querystring: imageQuery,
      },
    },
    async ({ account, params, query }, reply) => {
      const bytes = await readImage(context, account, params.imageKey, query.size);
      return reply.type(IMAGE_FORMATS[query.size].type).send(bytes);
    },
  );

  api.delete(
    '/images/:imageKey',
    {
      schema: {
        summary: "Erase one of the caller's uploads that has not been attached",
        params: z.object({ imageKey: imageKeyField }),
        response: NO_CONTENT,
      },
    },
    async ({ account, params }, reply) => {
      await discardUpload(context, account.id, params.imageKey);
      return reply.code(204).send();
    },
  );
};
