import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Rules that only the browser preview can break, each with the reason. */
const DISABLED_RULES = {
  'scrollable-region-focusable':
    'A browser scrolls by keyboard only what has the focus. VoiceOver and TalkBack scroll any scroll view.',
};

/** Fails the test, without stopping it, on axe's serious and critical findings. */
export async function checkAccessibility(
  page: Page,
  stateName: string,
  ruleSet: 'all' | 'contrast',
): Promise<void> {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  // Parsing axe's source again, and the extra page of the default mode, would cost more than the analysis.
  const builder = new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false });
  if (ruleSet === 'contrast') {
    builder.withRules('color-contrast');
  } else {
    builder.disableRules(Object.keys(DISABLED_RULES));
  }
  const { violations } = await builder.analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`.replace(/\s+/g, ' '),
      ),
    );
  expect.soft(findings, `axe findings in ${stateName}`).toEqual([]);
}
