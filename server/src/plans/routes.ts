import { idParams, ownerQuery } from '@lookbook/core/api/fields';
import { newPlanSchema, plansSchema } from '@lookbook/core/api/plans';
import { planSchema } from '@lookbook/core/records/plan';
import { reading } from '../context';
import { NO_CONTENT, type Routes } from '../http/routes';
import { actAtLook, actOnLookbook } from '../looks/locate';
import { addPlan, listPlans, removePlan } from './rules';

export const planRoutes: Routes = (api, context) => {
  api.post(
    '/plans',
    {
      schema: {
        summary: 'Plan a Look for a day; 200 if it is planned already',
        body: newPlanSchema,
        response: { 200: planSchema, 201: planSchema },
      },
    },
    async ({ account, body }, reply) => {
      const added = await actAtLook(context, account, body.lookId, act => addPlan(act, body));
      return reply.code(added.isNew ? 201 : 200).send(added.plan);
    },
  );

  api.get(
    '/plans',
    {
      schema: {
        summary: 'Your plans, earliest day first',
        querystring: ownerQuery,
        response: { 200: plansSchema },
      },
    },
    ({ account, query }) => listPlans(reading(context), account, query.ownerId),
  );

  api.delete(
    '/plans/:id',
    { schema: { summary: 'Remove a plan', params: idParams, response: NO_CONTENT } },
    async ({ account, params }, reply) => {
      await actOnLookbook(context, account, account.id, act => removePlan(act, params.id));
      return reply.code(204).send();
    },
  );
};
