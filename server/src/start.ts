import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { Context, Policy } from './context';
import { type AppOptions, buildApp, createFastify, type FastifyOptions } from './http/app';
import { scheduleJobs } from './jobs';
import { closeContext, openContext } from './open-context';
import type { StorageOptions } from './storage';

export interface ServerOptions extends AppOptions, FastifyOptions, Policy, StorageOptions {
  host?: string;
  /** 0 takes any free port. */
  port?: number;
  now?: () => Date;
  /** False leaves the periodic jobs to whoever calls `runJobs`. */
  jobs?: boolean;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  close: () => Promise<void>;
}

const SHUTDOWN_GRACE_MS = 10_000;

/** Lets calls in flight finish. A connection that falls idle after that would be kept alive. */
async function shutDown(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 20);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(cutOff);
  }
}

/** A call whose caller has hung up holds no connection open, and may still need the database. */
function awaitHandlersOnClose(app: FastifyInstance): void {
  const running = new Set<unknown>();
  app.addHook('onRoute', route => {
    const { handler } = route;
    route.handler = function (...call) {
      const work: unknown = handler.apply(this, call);
      if (work instanceof Promise) {
        const forget = () => running.delete(work);
        running.add(work);
        work.then(forget, forget);
      }
      return work;
    };
  });
  app.addHook('onClose', async () => {
    const graceOver = sleep(SHUTDOWN_GRACE_MS, null, { ref: false });
    await Promise.race([Promise.allSettled(running), graceOver]);
  });
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host = '127.0.0.1', port = 0, jobs = true } = options;
  const app = createFastify(options);
  const context = await openContext({ ...options, log: app.log });
  app.addHook('onClose', () => closeContext(context));
  awaitHandlersOnClose(app);
  try {
    await buildApp(app, context, options);
    if (jobs) app.addHook('onClose', scheduleJobs(context));
    const url = await app.listen({ host, port });
    return { url, app, context, close: () => shutDown(app) };
  } catch (error) {
    await app.close();
    throw error;
  }
}
