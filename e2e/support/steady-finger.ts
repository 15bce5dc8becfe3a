import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

/** A little more than the app allows a double tap. */
const DOUBLE_TAP_MS = 340;

let isSteady = false;

/**
 * A test finds its next control faster than a person could, and that may scroll or slide under the
 * last tap and count as a double tap. From now on a locator waits that out. `doubleTap` makes a real one.
 */
export function steadyTheFinger(page: Page) {
  if (isSteady) return;
  isSteady = true;
  const locators: Locator = Object.getPrototypeOf(page.locator('body'));
  let restedAt = 0;
  for (const method of ['tap', 'click'] as const) {
    const press = locators[method];
    locators[method] = async function (this: Locator, options?: object) {
      await sleep(Math.max(0, restedAt - performance.now()));
      await press.call(this, options);
      restedAt = performance.now() + DOUBLE_TAP_MS;
    };
  }
}
