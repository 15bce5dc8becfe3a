import { pieceChangesSchema, pieceParams } from '@lookbook/core/api/pieces';
import { pieceSchema } from '@lookbook/core/records/piece';
import type { Routes } from '../http/routes';
import { changePiece } from './rules';

const schema = {
  summary: 'Rename, merge or price a piece',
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
};
