import type { BrowserContext, Page } from '@playwright/test';

const WANTED = 'whole-app-wanted';
/** As in App.tsx. */
const PRELOAD_AFTER_MS = 2000;

/**
 * Soon after it starts the app fetches all its code twice: to preload its screens, and into its
 * service worker. That costs more than most tests do, so both wait until a test goes offline.
 */
export const holdBackgroundLoading = (context: BrowserContext) =>
  context.addInitScript(
    ({ event, preloadAfterMs }) => {
      if (!isSecureContext) return;
      const wanted = new Promise(release => addEventListener(event, release));
      const { register } = ServiceWorkerContainer.prototype;
      ServiceWorkerContainer.prototype.register = function (...args) {
        return wanted.then(() => register.apply(this, args));
      };
      window.setTimeout = new Proxy(setTimeout, {
        apply(setTimer, _this, [work, ms, ...args]) {
          const isPreload = ms === preloadAfterMs && work.constructor.name === 'AsyncFunction';
          return setTimer(isPreload ? () => wanted.then(work) : work, ms, ...args);
        },
      });
    },
    { event: WANTED, preloadAfterMs: PRELOAD_AFTER_MS },
  );

/** Resolves once the app can start, and open any screen, without a connection. */
export async function keepAppOnDevice(page: Page): Promise<void> {
  await page.evaluate(event => dispatchEvent(new Event(event)), WANTED);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { polling: 50 });
}

export async function goOffline(page: Page): Promise<void> {
  await keepAppOnDevice(page);
  await page.context().setOffline(true);
}
