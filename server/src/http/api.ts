import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { aboutRoutes } from '../about/routes';
import { wasDeleted } from '../accounts/deletion';
import { accountRoutes } from '../accounts/routes';
import { authenticate } from '../accounts/sessions';
import { boardRoutes } from '../boards/routes';
import { chatRoutes } from '../chat/routes';
import type { Context } from '../context';
import { exportRoutes } from '../export/routes';
import { forecastRoutes } from '../forecast/routes';
import { imageRoutes } from '../images/routes';
import { lookRoutes } from '../looks/routes';
import { photoRoutes } from '../photos/routes';
import { pieceRoutes } from '../pieces/routes';
import { planRoutes } from '../plans/routes';
import { platformSignInRoutes } from '../platform-sign-in/routes';
import { recognitionRoutes } from '../recognition/routes';
import { invalid, notFound, signedOut } from '../refusal';
import { safetyRoutes } from '../safety/routes';
import { socketRoutes } from '../socket/routes';
import { serviceRoutes } from '../styling/routes';
import { stylistRoutes } from '../stylists/routes';
import { syncRoutes } from '../sync/routes';
import { wearRoutes } from '../wears/routes';
import { registerOpenApi } from './openapi';
import { createRateLimits, type Rates } from './rate-limits';
import { type FeatureOptions, NO_CONTENT, type Routes } from './routes';
import { validate } from './validation';

const healthRoutes: Routes = api =>
  api.get(
    '/health',
    {
      config: { public: true, uncounted: true },
      schema: { summary: 'Whether the server is up', response: NO_CONTENT },
    },
    (_request, reply) => reply.code(204).send(),
  );

const FEATURES = [
  healthRoutes,
  aboutRoutes,
  accountRoutes,
  platformSignInRoutes,
  imageRoutes,
  recognitionRoutes,
  boardRoutes,
  lookRoutes,
  photoRoutes,
  wearRoutes,
  planRoutes,
  pieceRoutes,
  syncRoutes,
  stylistRoutes,
  serviceRoutes,
  chatRoutes,
  safetyRoutes,
  socketRoutes,
  forecastRoutes,
  exportRoutes,
];

/** Only the headers that matter for data, since they ride on every small answer. */
const DATA_HEADERS = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** HTTP clients label an empty body in many ways, and a call that needs none takes them all. */
function parseBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const asText = { parseAs: 'string' } as const;
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', asText, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.addContentTypeParser<string>('*', asText, (_request, body, done) =>
    done(body === '' ? null : invalid('Send the request as application/json.')),
  );
}

function requireSignIn(app: FastifyInstance, context: Context) {
  app.decorateRequest('account');
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { config } = request.routeOptions;
    if (!config.public && !request.is404) {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const account = token && (await authenticate(context, token));
      if (!account) throw signedOut(!!token && (await wasDeleted(context.db, token)));
      request.account = account;
    }
    if (!config.uncounted) await app.limits.countCall(request, reply);
  });
}

export async function registerApi(
  app: FastifyInstance,
  context: Context,
  rates: Rates,
  options: FeatureOptions,
) {
  app.setValidatorCompiler<z.ZodType>(
    ({ schema }) =>
      input =>
        validate(schema, input),
  );
  // Answers are checked against their schemas by the compiler and the tests, not on each call.
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  parseBodies(app);
  await app.register(helmet, DATA_HEADERS);
  await app.register(multipart);
  app.decorate('limits', await createRateLimits(app, rates));
  requireSignIn(app, context);
  await registerOpenApi(app);
  app.setNotFoundHandler(() => Promise.reject(notFound('call')));
  for (const addRoutes of FEATURES)
    addRoutes(app.withTypeProvider<ZodTypeProvider>(), context, options);
}
