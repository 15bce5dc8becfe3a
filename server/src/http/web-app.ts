import { extname, join, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound } from '../refusal';

export const DEFAULT_WEB_ROOT = fileURLToPath(new URL('../../../mobile/dist/web', import.meta.url));

/** Upgrading to HTTPS is left out: it breaks plain HTTP on a home network. */
const CONTENT_POLICY = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  upgradeInsecureRequests: null,
};

/** Any address that the app's navigation may own, as opposed to a missing file or call. */
function isScreenAddress({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  if (!['GET', 'HEAD'].includes(method) || /^\/(api|assets)(\/|$)/.test(path)) return false;
  return extname(path) === '' || (headers.accept ?? '').includes('text/html');
}

export async function registerWebApp(app: FastifyInstance, webRoot: string): Promise<void> {
  const root = resolve(webRoot);
  const hashedFiles = join(root, 'assets') + sep;
  await app.register(helmet, { contentSecurityPolicy: { directives: CONTENT_POLICY } });
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const lifetime = path.startsWith(hashedFiles) ? 'max-age=31536000, immutable' : 'no-cache';
      void reply.header('cache-control', `public, ${lifetime}`).header('vary', 'accept-encoding');
    },
  });

  // The fallback itself comes back here when there is no browser build.
  const fellBack = new WeakSet<FastifyRequest>();
  app.setNotFoundHandler(async (request, reply) => {
    if (!isScreenAddress(request) || fellBack.has(request)) throw notFound('page');
    fellBack.add(request);
    return reply.sendFile('index.html');
  });
}
