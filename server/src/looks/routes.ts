import { idParams, ownerQuery } from '@lookbook/core/api/fields';
import {
  lookBatchSchema,
  lookChangesSchema,
  looksPageSchema,
  looksQuery,
  mergeSchema,
  newLookSchema,
} from '@lookbook/core/api/looks';
import { lookSchema } from '@lookbook/core/records/look';
import { reading } from '../context';
import { NO_CONTENT, type Routes } from '../http/routes';
import { listLooksAsJson } from './list';
import { type Act, actAtLook, actOnLookbook, getLook } from './locate';
import { mergeLooks } from './merge-rules';
import { addLook, deleteLooks, editLook } from './rules';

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
      const { look, isNew } = await actOnLookbook(context, account, body.ownerId, act =>
        addLook(act, body),
      );
      return reply.code(isNew ? 201 : 200).send(look);
    },
  );

  api.get(
    '/looks',
    {
      schema: {
        summary: 'Looks, least recently worn first',
        querystring: looksQuery,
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
    ({ account, params: { id }, body }) =>
      actAtLook(context, account, id, act => editLook(act, id, body)),
  );

  api.post(
    '/looks/:id/merge',
    {
      schema: {
        summary: "Merge other Looks into this one, or into the stylist's Look among them",
        params: idParams,
        body: mergeSchema,
        response: { 200: lookSchema },
      },
    },
    ({ account, params: { id }, body }) =>
      actAtLook(context, account, id, act => mergeLooks(act, id, body)),
  );

  api.post(
    '/looks/batch',
    {
      schema: {
        summary: 'Edit, then merge, then delete many Looks of one lookbook: all of it or none',
        body: lookBatchSchema,
        response: NO_CONTENT,
      },
    },
    async ({ account, body }, reply) => {
      await actOnLookbook(context, account, body.ownerId, async act => {
        for (const edit of body.edits) await editLook(act, edit.id, edit);
        for (const merge of body.merges) await mergeLooks(act, merge.id, merge);
        await deleteLooks(act, body.deletions);
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/looks/:id',
    {
      schema: {
        summary: 'Delete a Look with its wears and photos',
        params: idParams,
        querystring: ownerQuery,
        response: NO_CONTENT,
      },
    },
    async ({ account, params, query }, reply) => {
      const remove = (act: Act) => deleteLooks(act, [params]);
      if (query.ownerId) await actOnLookbook(context, account, query.ownerId, remove);
      else await actAtLook(context, account, params.id, remove);
      return reply.code(204).send();
    },
  );
};
