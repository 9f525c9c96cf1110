import { source as axeSource, type AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

/** Returns axe's serious and critical violations, each as its rule id and the offending markup. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate<AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
