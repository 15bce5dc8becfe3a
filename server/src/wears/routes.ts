import { idParams, pageQuery } from '@lookbook/core/api/fields';
import {
  loggedWearSchema,
  newWearSchema,
  removeWearQuery,
  wearNoteSchema,
  wearsPageSchema,
  wornDayParams,
} from '@lookbook/core/api/wears';
import { wearSchema } from '@lookbook/core/records/wear';
import { reading } from '../context';
import { NO_CONTENT, type Routes } from '../http/routes';
import { actAtLook } from '../looks/locate';
import { listWears } from './list';
import { logWear, noteWear, removeWear } from './rules';

export const wearRoutes: Routes = (api, context) => {
  api.post(
    '/wears',
    {
      schema: {
        summary: 'Log a wear; a replay answers 200',
        body: newWearSchema,
        response: { 200: loggedWearSchema, 201: loggedWearSchema },
      },
    },
    async ({ account, body }, reply) => {
      const { isNew, ...logged } = await logWear(context, account, body);
      return reply.code(isNew ? 201 : 200).send(logged);
    },
  );

  api.get(
    '/wears',
    {
      schema: {
        summary: 'Wears, newest first',
        querystring: pageQuery,
        response: { 200: wearsPageSchema },
      },
    },
    ({ account, query }) => listWears(reading(context), account, query),
  );

  api.patch(
    '/looks/:id/wears/:wornOn',
    {
      schema: {
        summary: "Set the note on that day's wear",
        params: wornDayParams,
        body: wearNoteSchema,
        response: { 200: wearSchema },
      },
    },
    ({ account, params: { id, wornOn }, body }) =>
      actAtLook(context, account, id, act => noteWear(act, id, wornOn, body)),
  );

  api.delete(
    '/wears/:id',
    {
      schema: {
        summary: 'Remove a wear',
        params: idParams,
        querystring: removeWearQuery,
        response: NO_CONTENT,
      },
    },
    async ({ account, params, query }, reply) => {
      await removeWear(context, account, params.id, query.undo);
      return reply.code(204).send();
    },
  );
};
