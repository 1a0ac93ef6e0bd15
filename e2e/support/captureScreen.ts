import { expect, type Page } from '@playwright/test';
import { expectNoViolations } from './accessibility';
import { getVisibleText } from './controls';
import {
  denyReads,
  expireListeners,
  NARROW_VIEWPORT,
  restoreBackend,
  setFontScale,
  setOffline,
  stallBackend,
} from './states';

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

/** Captures the current screen at NARROW_VIEWPORT, then restores the viewport. */
export async function captureNarrow(page: Page, screen: string, state = 'narrow'): Promise<void> {
  const viewport = page.viewportSize() ?? NARROW_VIEWPORT;
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, screen, state);
  await page.setViewportSize(viewport);
}

/** Waits for `text`, then captures the `content` and `large-text` states. */
export async function captureContent(
  page: Page,
  text: string | RegExp,
  screen: string,
): Promise<void> {
  await captureWithText(page, text, screen, 'content');
  await captureLargeText(page, screen);
}

/**
 * Captures the states of a screen that has no data: `loading`, `error`, `offline-empty` and
 * `permission-denied`. `openScreen` must start the phone's first listener on that data.
 */
export async function captureLoadStates(
  page: Page,
  { screen, collectionId }: { screen: string; collectionId: string },
  openScreen: () => Promise<void>,
): Promise<void> {
  await stallBackend(page);
  await openScreen();
  await captureScreen(page, screen, 'loading');
  await expireListeners(page);
  await captureWithText(page, "Couldn't load this", screen, 'error');
  await setOffline(page);
  await captureWithText(page, /as soon as you're back online/, screen, 'offline-empty');
  await restoreBackend(page);
  await denyReads(page, collectionId);
  await captureWithText(page, 'No access', screen, 'permission-denied');
  await restoreBackend(page);
}
