import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';
import type { ServerOptions } from '../../server/src/start';
import { type Person, signUp, signUpStylist } from '../../server/test/support/caller';
import { startTestServer, type TestServer } from '../../server/test/support/server';
import { Faults } from './faults';
import { storeSession } from './phone';
import { type Phone, Phones } from './phones';
import { openSteadyAddress } from './steady-address';

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: Partial<ServerOptions>;
  /** A test has its server to itself, so its clock and its stylists are the test's own. */
  server: TestServer;
  client: Person;
  stylist: Person;
  faults: Faults;
  /** An empty phone for the test. Of `test.use`, it follows only the settings that it names. */
  borrowPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Opens the app in `page`, signed in as that person. */
  openAs: (person: Person, path?: string) => Promise<void>;
  /** Opens the app on another device; without a person it is signed out. */
  openDevice: (person?: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  address: Awaited<ReturnType<typeof openSteadyAddress>>;
  phones: Phones;
}

async function open(page: Page, { url }: TestServer, person: Person | undefined, path: string) {
  if (person) await storeSession(page, url, person);
  await page.goto(path);
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  address: [
    async ({}, use) => {
      const address = await openSteadyAddress();
      await use(address);
      address.close();
    },
    { scope: 'worker' },
  ],
  phones: [({ browser }, use) => use(new Phones(browser)), { scope: 'worker' }],

  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions, address }, use) => {
    const server = await startTestServer(serverOptions);
    address.leadTo(server.app.server);
    await use({ ...server, url: address.url });
    address.leadTo(undefined);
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

  borrowPhone: async (
    { phones, faults, baseURL, viewport, timezoneId, geolocation, permissions },
    use,
  ) => {
    const lent: Phone[] = [];
    await use(async options => {
      const settings = { baseURL, viewport, timezoneId, geolocation, permissions, ...options };
      const phone = await phones.lend(settings);
      lent.push(phone);
      faults.watch(phone.page.context());
      return phone.page;
    });
    await Promise.all(lent.map(phone => phones.takeBack(phone)));
  },

  page: async ({ borrowPhone }, use) => use(await borrowPhone()),
  context: ({ page }, use) => use(page.context()),

  openAs: ({ page, server }, use) => use((person, path = '/') => open(page, server, person, path)),

  openDevice: ({ borrowPhone, server }, use) =>
    use(async (person, path = '/', options) => {
      const page = await borrowPhone(options);
      await open(page, server, person, path);
      return page;
    }),
});
