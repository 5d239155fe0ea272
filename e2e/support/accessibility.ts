import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Returns one line for each element that axe-core rates as a serious or critical violation. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The only frame is a publisher's page in the in-app browser. Legacy mode skips frames.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    // This rule is about scrolling with a browser's arrow keys, which a native list doesn't need.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`.replace(/\s+/g, ' ')),
    );
}
