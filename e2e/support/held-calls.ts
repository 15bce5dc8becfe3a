import type { BrowserContext, Page } from '@playwright/test';

/** Keeps those calls from the server. Resolves with the function that lets them go on. */
export async function holdCalls(
  from: Page | BrowserContext,
  url: string | RegExp,
): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await from.route(url, route => released.then(() => route.continue()));
  return release;
}
