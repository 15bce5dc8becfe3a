import { pieceChangesSchema, pieceDeletionQuery, pieceParams } from '@lookbook/core/api/pieces';
import { pieceSchema } from '@lookbook/core/records/piece';
import { NO_CONTENT, type Routes } from '../http/routes';
import { changePiece, deletePiece } from './rules';

const schema = {
  summary: 'Add, rename, merge, price, picture or categorise a piece',
  body: pieceChangesSchema,
  response: { 200: pieceSchema },
};

export const pieceRoutes: Routes = (api, context) => {
  api.patch(
    '/pieces/:name',
    { schema: { ...schema, params: pieceParams } },
    ({ account, params, body }) => changePiece(context, account, params.name, body),
  );

  // The names "." and ".." cannot travel in a path.
  api.patch(
    '/pieces',
    { schema: { ...schema, querystring: pieceParams } },
    ({ account, query, body }) => changePiece(context, account, query.name, body),
  );

  api.delete(
    '/pieces',
    {
      schema: {
        summary: 'Delete a piece that is in no Look, with its price and photo',
        querystring: pieceDeletionQuery,
        response: NO_CONTENT,
      },
    },
    async ({ account, query }, reply) => {
      await deletePiece(context, account, query.name, query.editId);
      return reply.code(204).send();
    },
  );
};
