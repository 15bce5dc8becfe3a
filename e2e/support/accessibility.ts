import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const TARGET_SIZE = 44;
const CONTROLS = [
  'button, a[href], input, textarea',
  ...['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem'].map(
    role => `[role=${role}]`,
  ),
].join();

async function seriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(`void (window.axe ?? (function () { ${axe.source} })())`);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'], preload: false })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

const smallTargets = (page: Page): Promise<string[]> =>
  page.locator(CONTROLS).evaluateAll(
    (controls: HTMLElement[], least) =>
      controls
        .filter(control => control.offsetWidth > 1 && !control.closest('[aria-hidden=true]'))
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < least)
        .map(
          ({ dataset, ariaLabel, offsetWidth, offsetHeight }) =>
            `target too small: ${dataset.testid ?? ariaLabel} is ${offsetWidth}x${offsetHeight}`,
        ),
    TARGET_SIZE,
  );

/** axe finds nothing serious, and every control is big enough for a thumb. */
export async function expectAccessible(page: Page): Promise<void> {
  // Polled, because text that is still fading in has too little contrast.
  await expect
    .poll(async () => [...(await seriousViolations(page)), ...(await smallTargets(page))])
    .toEqual([]);
}
