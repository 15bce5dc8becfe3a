import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './server';

/** One server for a file or a `describe` block. The object is filled in before the first test. */
export function useServer(options?: Parameters<typeof startTestServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}
