import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Writes screenshots to `path` until two consecutive ones are equal. A spinner never settles. */
async function takeStableScreenshot(page: Page, path: string): Promise<void> {
  const maxAttemptCount = 6;
  let previousImage: Buffer | undefined;
  for (let attemptCount = 0; attemptCount < maxAttemptCount; attemptCount++) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`),
  );
}

/**
 * Writes build/screenshots/<screen>-<state>-<theme>.png for both themes and checks each with axe.
 * A violation fails the test at its end, so that the remaining screenshots are still written.
 */
export async function captureScreen(page: Page, screen: string, state: string): Promise<void> {
  for (const theme of ['light', 'dark'] as const) {
    const name = `${screen}-${state}-${theme}`;
    await page.emulateMedia({ colorScheme: theme });
    await takeStableScreenshot(page, `build/screenshots/${name}.png`);
    expect.soft(await listViolations(page), `accessibility violations in ${name}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
