import { expect, type Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Returns the serious and critical violations that axe finds on the current screen. */
export async function findAccessibilityViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(require('axe-core/axe.min.js').source);
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.failureSummary} ${node.html}`,
      ),
    );
}

export async function expectAccessible(page: Page) {
  expect(await findAccessibilityViolations(page)).toEqual([]);
}
