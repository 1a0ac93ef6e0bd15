import type { Page } from '@playwright/test';
import { LOOPBACK_HOST, PORTS } from '../../dev/environment';

export const NARROW_VIEWPORT = { width: 320, height: 568 };

const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/**`;
const CALLABLE_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/**`;
/** Longer than the time after which a listener without data reports an error. */
const LISTENER_TIMEOUT = '00:20';

/** Refuses new Firestore requests and leaves new actions unanswered, so that screens keep loading. */
export async function stallBackend(page: Page): Promise<void> {
  await page.clock.install();
  await page.route(FIRESTORE_URL, route => route.abort());
  await page.route(CALLABLE_URL, () => {});
}

/** After `stallBackend`, moves each loading list to its error state. */
export async function expireListeners(page: Page): Promise<void> {
  await page.clock.fastForward(LISTENER_TIMEOUT);
}

/** Makes every action fail as an unreachable server does. */
export async function failActions(page: Page): Promise<void> {
  await page.route(CALLABLE_URL, route => route.abort());
}

export async function restoreBackend(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

export async function setOffline(page: Page, isOffline = true): Promise<void> {
  await page.context().setOffline(isOffline);
}
