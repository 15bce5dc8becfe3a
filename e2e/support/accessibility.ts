import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';
import type axe from 'axe-core';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const TARGET_SIZE = 44;
const CONTROLS = [
  'button, a[href], input, textarea',
  ...['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem'].map(
    role => `[role=${role}]`,
  ),
].join();

const isCutByWindow = (page: Page, { target }: axe.NodeResult) =>
  page.locator(target.join()).evaluateAll(elements =>
    elements.some(element => {
      const { top, bottom } = element.getBoundingClientRect();
      return [0, innerHeight].some(edge => top < edge && edge < bottom);
    }),
  );

async function seriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate('!window.axe')) await page.evaluate(`void function () { ${AXE} }()`);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'], preload: false })",
  );
  const found: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const node of nodes) {
      // axe reads only the words inside the window, and so misses some in a row of two columns.
      if (id === 'label-content-name-mismatch' && (await isCutByWindow(page, node))) continue;
      found.push(`${id}: ${node.html}\n${node.failureSummary}`);
    }
  }
  return found;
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
