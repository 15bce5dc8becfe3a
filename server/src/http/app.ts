import { LIMITS } from '@lookbook/core/limits';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { registerPages } from '../about/pages';
import type { Context } from '../context';
import { registerSockets } from '../socket/plugin';
import { registerApi } from './api';
import { errorHandler, sendError } from './errors';
import { DEFAULT_RATES, type Rates } from './rate-limits';
import { API_PREFIX, type FeatureOptions } from './routes';
import { DEFAULT_WEB_ROOT, registerWebApp } from './web-app';

export interface FastifyOptions {
  logger?: boolean | { level?: string; stream?: { write(line: string): void } };
  trustProxy?: boolean | string;
}

export interface AppOptions extends FeatureOptions {
  rates?: Partial<Rates>;
  /** The folder of the browser build. */
  webRoot?: string;
}

/** Nothing else of an error is logged: PostgreSQL's `detail`, for one, quotes a whole row. */
function describeError(error: Error & { code?: unknown }) {
  const { name, message, code, stack = '', cause } = error;
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [cause];
  const stacks = causes.filter(each => each instanceof Error).map(each => each.stack);
  return { type: name, message, code, stack: [stack, ...stacks].join('\ncaused by ') };
}

const serializers = {
  err: describeError,
  // The route's pattern and not the address, which can hold a position or a piece's name.
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
};

export const createFastify = ({ logger = false, trustProxy }: FastifyOptions): FastifyInstance =>
  Fastify({
    logger: logger && { ...(logger === true ? {} : logger), serializers },
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 5 * 60_000,
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: sendError,
  });

export async function buildApp(app: FastifyInstance, context: Context, options: AppOptions) {
  const rates = { ...DEFAULT_RATES, ...options.rates };
  app.setErrorHandler(errorHandler(context));
  await registerSockets(app);
  await app.register(api => registerApi(api, context, rates, options), { prefix: API_PREFIX });
  await app.register(pages => registerPages(pages, context.dataDir, options));
  await app.register(web => registerWebApp(web, options.webRoot ?? DEFAULT_WEB_ROOT));
}
