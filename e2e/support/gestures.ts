import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 900;
const REST_MS = 200;

/** How many times a finger came down on the page while the work ran. */
export async function countTaps(page: Page, work: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const tally = { taps: 0 };
    addEventListener('pointerdown', () => tally.taps++, { capture: true });
    return tally;
  });
  await work();
  return counter.evaluate(tally => tally.taps);
}

export async function tap(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await page.getByTestId(testId).tap();
}

export const longPress = (target: Locator) => target.click({ delay: LONG_PRESS_MS });

/** Drags a finger sideways through the middle of the target; a negative distance is leftwards. */
export async function swipe(target: Locator, distance: number): Promise<void> {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to swipe.');
  const touch = await target.page().context().newCDPSession(target.page());
  const steps = 12;
  for (let step = 0; step <= steps; step++) {
    const x = box.x + box.width / 2 + distance * (step / steps - 0.5);
    const touchPoints = [{ x, y: box.y + box.height / 2 }];
    await touch.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  // A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it.
  await sleep(REST_MS);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await touch.detach();
}

/** The ids in test IDs that start with the prefix, in reading order. Lists reuse their nodes. */
export const idsOnScreen = (page: Page, prefix = 'look-tile-'): Promise<string[]> =>
  page.locator(`[data-testid^="${prefix}"]:visible`).evaluateAll(
    (elements, skipped) =>
      elements
        // A row that has left since it was found would count as lying at the very top.
        .filter(element => element.isConnected)
        .map(element => ({ id: element.dataset.testid ?? '', at: element.getBoundingClientRect() }))
        .sort((a, b) => (Math.abs(a.at.y - b.at.y) > 8 ? a.at.y - b.at.y : a.at.x - b.at.x))
        .map(({ id }) => id.slice(skipped)),
    prefix.length,
  );

/**
 * Two taps at one spot, by default the target's middle. The second waits until `answer` is there,
 * yet is stamped 180 ms after the first, so a slow machine tries the same thing as a fast one.
 */
export async function doubleTap(target: Locator, answer: Locator, spot?: { x: number; y: number }) {
  await target.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await sleep(2 * REST_MS);
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to tap.');
  const at = spot ?? { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const input = await target.page().context().newCDPSession(target.page());
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.18]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const click = { type, ...at, timestamp, button: 'left', clickCount: 1 } as const;
      await input.send('Input.dispatchMouseEvent', click);
    }
    await answer.waitFor();
    await sleep(REST_MS);
  }
  await input.detach();
}
