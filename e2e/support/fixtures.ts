import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import type { ServerOptions } from '../../server/src/start';
import { type Person, signUp, signUpStylist } from '../../server/test/support/caller';
import { startTestServer, type TestServer } from '../../server/test/support/server';
import { Faults } from './faults';
import { holdBackgroundLoading } from './offline';
import { openSignedIn } from './phone';
import { steadyTheFinger } from './steady-finger';

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: Partial<ServerOptions>;
  /** A test has its server to itself, so its clock and its stylists are the test's own. */
  server: TestServer;
  client: Person;
  stylist: Person;
  faults: Faults;
  /** Opens the app in `page`, signed in as that person. */
  openAs: (person: Person, path?: string) => Promise<void>;
  /** Opens the app on another device; without a person it is signed out. */
  openDevice: (person?: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

async function prepare(context: BrowserContext, faults: Faults) {
  faults.watch(context);
  await holdBackgroundLoading(context);
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    server.app.server.closeAllConnections();
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),
  client: async ({ server }, use) => use(await signUp(server)),
  stylist: async ({ server }, use) => use(await signUpStylist(server)),

  faults: async ({}, use) => {
    const faults = new Faults();
    await use(faults);
    expect(faults.unexpected, 'console errors and calls to outside hosts').toEqual([]);
  },

  context: async ({ context, faults }, use) => {
    await prepare(context, faults);
    await use(context);
  },

  page: async ({ page }, use) => {
    steadyTheFinger(page);
    await use(page);
  },

  openAs: ({ page, server }, use) =>
    use((person, path = '/') => openSignedIn(page, server.url, person, path)),

  openDevice: async ({ browser, server, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepare(context, faults);
      const page = await context.newPage();
      steadyTheFinger(page);
      await (person ? openSignedIn(page, server.url, person, path) : page.goto(path));
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
