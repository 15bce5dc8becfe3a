import { idParams, ownerQuery } from '@lookbook/core/api/fields';
import { lookChangesSchema, looksPageSchema, newLookSchema } from '@lookbook/core/api/looks';
import { lookSchema } from '@lookbook/core/records/look';
import { reading } from '../context';
import { NO_CONTENT, type Routes } from '../http/routes';
import { listLooksAsJson, listQuery } from './list';
import { getLook } from './locate';
import { addLook, deleteLook, editLook } from './rules';

export const lookRoutes: Routes = (api, context) => {
  api.post(
    '/looks',
    {
      schema: {
        summary: 'Add a Look; a replay answers 200',
        body: newLookSchema,
        response: { 200: lookSchema, 201: lookSchema },
      },
    },
    async ({ account, body }, reply) => {
      const { look, isNew } = await addLook(context, account, body);
      return reply.code(isNew ? 201 : 200).send(look);
    },
  );

  api.get(
    '/looks',
    {
      schema: {
        summary: 'Looks, least recently worn first',
        querystring: listQuery,
        response: { 200: looksPageSchema },
      },
    },
    async ({ account, query }, reply) => {
      const json = await listLooksAsJson(reading(context), account, query);
      // Fastify sends text as it is, though its types expect the object.
      return reply.type('application/json').send(json as never);
    },
  );

  api.get(
    '/looks/:id',
    { schema: { summary: 'One Look', params: idParams, response: { 200: lookSchema } } },
    ({ account, params }) => getLook(reading(context), account, params.id),
  );

  api.patch(
    '/looks/:id',
    {
      schema: {
        summary: "Change some of a Look's fields",
        params: idParams,
        body: lookChangesSchema,
        response: { 200: lookSchema },
      },
    },
    ({ account, params, body }) => editLook(context, account, params.id, body),
  );

  api.delete(
    '/looks/:id',
    {
      schema: {
        summary: 'Delete a Look with its wears and photo',
        params: idParams,
        querystring: ownerQuery,
        response: NO_CONTENT,
      },
    },
    async ({ account, params, query }, reply) => {
      await deleteLook(context, account, params.id, query.ownerId);
      return reply.code(204).send();
    },
  );
};
