import { imageKeyField } from '@lookbook/core/api/images';
import {
  alikeQuerySchema,
  duplicatesSchema,
  notTheSameSchema,
  photoRegionsSchema,
  rankedLooksSchema,
  regionsQuerySchema,
  similarLooksSchema,
} from '@lookbook/core/api/recognition';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { NO_CONTENT, type Routes } from '../http/routes';
import { alikeLooks, findDuplicates, markNotTheSame, photoRegions, similarLooks } from './rules';

const wholeOrSoFar = <Schema extends z.ZodType>(schema: Schema) => ({ 200: schema, 202: schema });

/** 202 asks the caller to come back, since some of the photos have not been read. */
function withStatus<Answer extends { waiting: number }>(reply: FastifyReply, answer: Answer) {
  void reply.code(answer.waiting > 0 ? 202 : 200);
  return answer;
}

export const recognitionRoutes: Routes = (api, context) => {
  api.get(
    '/images/:imageKey/similar',
    {
      schema: {
        summary: "The caller's other Looks that are likeliest to be this photo's outfit",
        description: 'With 202, the ranking is of the photos that have been read so far.',
        params: z.object({ imageKey: imageKeyField }),
        response: wholeOrSoFar(similarLooksSchema),
      },
    },
    async ({ account, params }, reply) =>
      withStatus(reply, await similarLooks(context, account, params.imageKey)),
  );

  api.get(
    '/duplicates',
    {
      schema: {
        summary: "The caller's Looks that seem to be one outfit",
        description: 'With 202, the lists are empty.',
        response: wholeOrSoFar(duplicatesSchema),
      },
    },
    async ({ account }, reply) => withStatus(reply, await findDuplicates(context, account)),
  );

  api.post(
    '/duplicates/not-the-same',
    {
      schema: {
        summary: 'Never stack the Looks that hold these photos again',
        body: notTheSameSchema,
        response: NO_CONTENT,
      },
    },
    async ({ account, body }, reply) => {
      await markNotTheSame(context, account, body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/images/regions',
    {
      schema: {
        summary: 'Whether photos have a person, and where the parts of the body are',
        description:
          "Takes the lookbook's photos and the caller's new uploads. Any other photo, and one " +
          'that has not been read, is left out of the answer.',
        body: regionsQuerySchema,
        response: wholeOrSoFar(photoRegionsSchema),
      },
    },
    async ({ account, body }, reply) =>
      withStatus(reply, await photoRegions(context, account, body)),
  );

  api.post(
    '/looks/alike',
    {
      schema: {
        summary: 'Looks ranked by how like these photos one part of the body is',
        description: 'A Look whose photos do not show that part is left out.',
        body: alikeQuerySchema,
        response: wholeOrSoFar(rankedLooksSchema),
      },
    },
    async ({ account, body }, reply) => withStatus(reply, await alikeLooks(context, account, body)),
  );
};
