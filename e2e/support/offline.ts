import type { BrowserContext, Page } from '@playwright/test';

const WANTED = 'service-worker-wanted';

/**
 * The service worker fetches every file of the app, which costs more than most tests do.
 * So the app's call to register it waits until a test says that it needs it.
 */
export const holdServiceWorker = (context: BrowserContext) =>
  context.addInitScript(event => {
    if (!isSecureContext) return;
    const wanted = new Promise(release => addEventListener(event, release));
    const { register } = ServiceWorkerContainer.prototype;
    ServiceWorkerContainer.prototype.register = function (...args) {
      return wanted.then(() => register.apply(this, args));
    };
  }, WANTED);

/** Resolves once the app can start, and open any screen, without a connection. */
export async function keepAppOnDevice(page: Page): Promise<void> {
  await page.evaluate(event => dispatchEvent(new Event(event)), WANTED);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { polling: 50 });
}

export async function goOffline(page: Page): Promise<void> {
  await keepAppOnDevice(page);
  await page.context().setOffline(true);
}
