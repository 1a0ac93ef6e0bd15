import { expect, type Page } from '@playwright/test';
import { expectNoViolations } from './accessibility';
import { getVisibleText } from './controls';
import { setFontScale, setOffline } from './states';

const LARGE_FONT_SCALE = 2;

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

/** Writes build/screenshots/<screen>-<state>-<theme>.png for both themes and checks each with axe. */
export async function captureScreen(page: Page, screen: string, state: string): Promise<void> {
  // Dark comes first, so that the page ends in the light theme.
  for (const theme of ['dark', 'light'] as const) {
    const name = `${screen}-${state}-${theme}`;
    await page.emulateMedia({ colorScheme: theme });
    await takeStableScreenshot(page, `build/screenshots/${name}.png`);
    await expectNoViolations(page, name);
  }
}

/** Waits until the top screen shows `text`, then captures it. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  screen: string,
  state: string,
): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, screen, state);
}

/** Captures the current screen at 200% text, then restores the default size. */
export async function captureLargeText(page: Page, screen: string, state = 'large-text') {
  await setFontScale(page, LARGE_FONT_SCALE);
  await captureScreen(page, screen, state);
  await setFontScale(page, 1);
}

/** Captures the current screen with its offline banner, then reconnects. */
export async function captureOffline(page: Page, screen: string): Promise<void> {
  await setOffline(page);
  await captureWithText(page, /Last updated/, screen, 'offline');
  await setOffline(page, false);
}
