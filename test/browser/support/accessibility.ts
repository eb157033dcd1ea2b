import { expect, type Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Fails if axe finds a serious or critical violation on the current screen. */
export async function expectAccessible(page: Page) {
  await page.evaluate(require('axe-core/axe.min.js').source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }),
  );
  const failures = violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.failureSummary} ${node.html}`,
      ),
    );
  expect(failures).toEqual([]);
}
