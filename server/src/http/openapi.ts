import swagger from '@fastify/swagger';
import { errorAnswerSchema } from '@lookbook/core/api/errors';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { PUBLIC } from './routes';

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Personal Style Lookbook', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: document => {
      const { schema = {}, route } = document;
      const response = { ...(schema.response as object), '4xx': errorAnswerSchema };
      const security = route.config?.public ? [] : [{ session: [] }];
      return jsonSchemaTransform({ ...document, schema: { ...schema, response, security } });
    },
  });
  app.get('/openapi.json', { config: PUBLIC, schema: { summary: 'This document' } }, () =>
    app.swagger(),
  );
}
