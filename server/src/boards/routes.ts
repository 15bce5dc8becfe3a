import { boardSchema, previewQuerySchema, previewSchema } from '@lookbook/core/api/boards';
import { uploadedImageSchema } from '@lookbook/core/api/images';
import type { Routes } from '../http/routes';
import { createBoard, previewItem } from './rules';

export const boardRoutes: Routes = (api, context) => {
  api.post(
    '/boards',
    {
      schema: {
        summary: "Draw parts of a lookbook's photos as one picture, which counts as an upload",
        description:
          'The board is 2 wide and 3 high. Later items lie on top, and what hangs below the ' +
          'board is cut off.',
        body: boardSchema,
        response: { 201: uploadedImageSchema },
      },
    },
    async ({ account, body }, reply) =>
      reply.code(201).send({ imageKey: await createBoard(context, account, body) }),
  );

  api.post(
    '/boards/preview',
    {
      schema: {
        summary: 'One item as a board would have it. Nothing is stored',
        body: previewQuerySchema,
        response: { 200: previewSchema },
      },
    },
    ({ account, body }) => previewItem(context, account, body),
  );
};
