import type { Page } from '@playwright/test';
import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { FONT_SCALE_EVENT } from '../../dev/preview/device/controls';

export const NARROW_VIEWPORT = { width: 320, height: 568 };
export const LONG_NAME = 'Alexandra Featherstonehaugh-Montgomery';

const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/**`;
const LISTEN_URL = `${FIRESTORE_URL}/Listen/channel*`;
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

/**
 * Makes the security rules refuse each listener on `collectionId` or on one of its documents, by
 * pointing it at another business or user. Reconnects, so that running listeners are refused too.
 */
export async function denyReads(page: Page, collectionId: string): Promise<void> {
  const collectionPattern = new RegExp(
    `"collectionId":"${collectionId}"|/documents/.*/${collectionId}/`,
  );
  await page.route(LISTEN_URL, route => {
    const fields = new URLSearchParams(route.request().postData() ?? '');
    const deniedFields = [...fields].filter(([, value]) => collectionPattern.test(value));
    for (const [name, value] of deniedFields) {
      fields.set(name, value.replace(/(documents\/(?:businesses|users)\/)[^/"]+/, '$1other'));
    }
    return route.fallback(deniedFields.length > 0 ? { postData: fields.toString() } : {});
  });
  await setOffline(page);
  await setOffline(page, false);
}

/** Makes every action fail as it does for a role without access. */
export async function denyActions(page: Page): Promise<void> {
  await page.route(CALLABLE_URL, route =>
    route.fulfill({
      status: 403,
      json: { error: { status: 'PERMISSION_DENIED', details: { code: 'forbidden' } } },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
}

export async function restoreBackend(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

export async function setOffline(page: Page, isOffline = true): Promise<void> {
  await page.context().setOffline(isOffline);
}

/** Sets the phone's text size, 2 for 200%. It applies to later screens too. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    ({ name, detail }) => window.dispatchEvent(new CustomEvent(name, { detail })),
    { name: FONT_SCALE_EVENT, detail: fontScale },
  );
}
