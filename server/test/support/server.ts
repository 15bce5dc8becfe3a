import { DAY_MS } from '@lookbook/core/dates';
import { runJobs } from '../../src/jobs';
import { type ServerOptions, startServer } from '../../src/start';
import { createStorage } from './storage';

export const UNLIMITED = { failedSignInsPerMinute: 1e9, signUpsPerHour: 1e9, callsPerMinute: 1e9 };

/** Runs with the real time until `set` stops it at a moment. */
export function createClock() {
  let stoppedAt: number | undefined;
  let offset = 0;
  const now = () => new Date((stoppedAt ?? Date.now()) + offset);
  return {
    now,
    today: () => now().toISOString().slice(0, 10),
    set(time: string) {
      stoppedAt = Date.parse(time);
      offset = 0;
    },
    advance({ days = 0, ms = 0 }) {
      offset += days * DAY_MS + ms;
    },
  };
}

/** The real server on a free port, with storage of its own and no rate limits. */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const ownStorage = options.dataDir ? undefined : await createStorage();
  const { dataDir, databaseUrl, s3 } = (ownStorage ?? options) as ServerOptions;
  const clock = createClock();
  const server = await startServer({
    now: clock.now,
    jobs: false,
    logger: { level: 'error' },
    ...options,
    dataDir,
    databaseUrl,
    s3,
    rates: { ...UNLIMITED, ...options.rates },
  });
  return {
    ...server,
    dataDir,
    clock,
    runJobs: () => runJobs(server.context),
    /** A data folder that the caller supplied is left in place. */
    async close() {
      await server.close();
      await ownStorage?.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
