import { idParams } from '@lookbook/core/api/fields';
import {
  clientSchema,
  clientsSchema,
  newServiceSchema,
  serviceSchema,
  servicesSchema,
} from '@lookbook/core/api/services';
import { SERVICE_STEPS, STEP_RULES } from '@lookbook/core/stylists/service-steps';
import { reading } from '../context';
import type { Routes } from '../http/routes';
import { getClient, listClients } from './clients';
import { listServices, requestService, takeStep } from './rules';

export const serviceRoutes: Routes = (api, context) => {
  api.get(
    '/services',
    { schema: { summary: "The caller's services", response: { 200: servicesSchema } } },
    ({ account }) => listServices(reading(context), account),
  );

  api.post(
    '/services',
    {
      schema: {
        summary: 'Request a stylist',
        body: newServiceSchema,
        response: { 201: serviceSchema },
      },
    },
    async ({ account, body }, reply) =>
      reply.code(201).send(await requestService(context, account, body)),
  );

  for (const step of SERVICE_STEPS) {
    api.post(
      `/services/:id/${step}`,
      {
        schema: {
          summary: `Move a service to ${STEP_RULES[step].to}`,
          params: idParams,
          response: { 200: serviceSchema },
        },
      },
      ({ account, params }) => takeStep(context, account, params.id, step),
    );
  }

  api.get(
    '/clients',
    { schema: { summary: "The stylist's clients", response: { 200: clientsSchema } } },
    async ({ account }) => ({ clients: await listClients(reading(context), account) }),
  );

  api.get(
    '/clients/:id',
    {
      schema: {
        summary: 'One client, with their quiz answers',
        params: idParams,
        response: { 200: clientSchema },
      },
    },
    ({ account, params }) => getClient(reading(context), account, params.id),
  );
};
