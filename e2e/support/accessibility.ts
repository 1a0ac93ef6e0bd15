import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs axe on `page`. A violation fails the test at its end, so that later screens are still checked. */
export async function expectNoViolations(page: Page, screenName: string): Promise<void> {
  // The app has no frames, so the legacy mode, which opens no second page, checks all of it.
  const axe = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS);
  const violations = (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`),
  );
  expect.soft(violations, `accessibility violations in ${screenName}`).toEqual([]);
}
