import { mock } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Browser, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { logPolicyRefusals } from './faults';
import { holdBackgroundLoading } from './offline';
import { RESTING_PAGE } from './phone';
import { steadyTheFinger } from './steady-finger';

/** Chromium has been seen never to answer about storage that it has just cleared. */
const WIPE_MS = 10_000;

const LISTENED_TO = ['console', 'page', 'request', 'weberror', 'websocket'];

/** Spies on the calls whose effect no wipe takes back. */
function spyOnLastingChanges(page: Page) {
  const spy = <Target extends object>(target: Target, methods: (keyof Target)[]) =>
    methods.map(
      method => mock.method(target as Record<keyof Target, () => void>, method as never).mock,
    );
  const spies = [
    ...spy(page, ['addInitScript', 'exposeFunction', 'routeWebSocket']),
    ...spy(page, ['emulateMedia', 'setViewportSize']),
    ...spy(page.context(), ['addInitScript', 'grantPermissions', 'setGeolocation']),
    ...spy(page.clock, ['install', 'setFixedTime', 'setSystemTime']),
  ];
  return () => spies.some(calls => calls.callCount() > 0);
}

async function startPhone(browser: Browser, options: BrowserContextOptions) {
  const context = await browser.newContext(options);
  await holdBackgroundLoading(context);
  await logPolicyRefusals(context);
  const page = await context.newPage();
  steadyTheFinger(page);
  const devtools = await context.newCDPSession(page);
  const isAltered = spyOnLastingChanges(page);
  const sessions = mock.method(context, 'newCDPSession').mock;
  await page.goto(RESTING_PAGE);

  /** Leaves only the browser's cache of the app's files, and their compiled code. */
  async function wipe() {
    // Whatever a session has emulated ends with it. Most have ended already.
    await Promise.allSettled(sessions.calls.map(async ({ result }) => (await result)?.detach()));
    sessions.resetCalls();
    for (const target of [page, context]) {
      for (const event of LISTENED_TO) target.removeAllListeners(event);
      await target.unrouteAll({ behavior: 'ignoreErrors' });
    }
    await context.setOffline(false);
    await page.goto(RESTING_PAGE);
    const { origin } = new URL(page.url());
    await page.evaluate(() => sessionStorage.clear());
    await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await devtools.send('Page.resetNavigationHistory');
    const left = await page.evaluate(async () => [
      ...Object.keys(localStorage),
      ...(await indexedDB.databases()),
      ...(await caches.keys()),
      ...(await navigator.serviceWorker.getRegistrations()),
    ]);
    expect(left, 'what the next test would find on its phone').toEqual([]);
  }

  const canBeWiped = () => !page.isClosed() && context.pages().length === 1 && !isAltered();
  return { page, options: JSON.stringify(options), wipe, canBeWiped };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/**
 * A new browser spends longer compiling the app than most tests spend using it, so a worker lends
 * the same few to test after test.
 */
export class Phones {
  private readonly idle: Phone[] = [];

  constructor(private readonly browser: Browser) {}

  async lend(options: BrowserContextOptions): Promise<Phone> {
    const index = this.idle.findIndex(phone => phone.options === JSON.stringify(options));
    return index < 0 ? startPhone(this.browser, options) : this.idle.splice(index, 1)[0]!;
  }

  async takeBack(phone: Phone): Promise<void> {
    const isWiped =
      phone.canBeWiped() &&
      (await Promise.race([phone.wipe().then(() => true), sleep(WIPE_MS, false, { ref: false })]));
    if (isWiped) this.idle.unshift(phone);
    else await phone.page.context().close();
  }
}
