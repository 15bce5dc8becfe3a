import { setTimeout as sleep } from 'node:timers/promises';
import type { BrowserContext, Locator, Page } from '@playwright/test';

/** A little more than the app allows a double tap. */
const DOUBLE_TAP = { ms: 340, reach: 30 };

type Watched = Window & { lastClick?: MouseEvent };

export const watchClicks = (context: BrowserContext) =>
  context.addInitScript(() =>
    addEventListener('click', click => ((window as Watched).lastClick = click), true),
  );

const isWhereLastClicked = (target: Locator) =>
  target.evaluate((element, reach) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const click = (window as Watched).lastClick;
    return !!click && Math.hypot(x + width / 2 - click.x, y + height / 2 - click.y) <= reach;
  }, DOUBLE_TAP.reach);

let isSteady = false;

/**
 * A test finds its next control faster than a person could, so two of its taps at one spot would
 * count as a double tap. From now on a locator waits that out. `doubleTap` makes a real one.
 */
export function steadyTheFinger(page: Page) {
  if (isSteady) return;
  isSteady = true;
  const locators: Locator = Object.getPrototypeOf(page.locator('body'));
  let restedAt = 0;
  for (const method of ['tap', 'click'] as const) {
    const press = locators[method];
    locators[method] = async function (this: Locator, options?: object) {
      const isEarly = () => performance.now() < restedAt;
      if (isEarly() && (await isWhereLastClicked(this)))
        await sleep(Math.max(0, restedAt - performance.now()));
      await press.call(this, options);
      restedAt = performance.now() + DOUBLE_TAP.ms;
    };
  }
}
