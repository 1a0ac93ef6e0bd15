import { expect, type Page } from '@playwright/test';
import type { NotificationTarget } from '../../contracts/notifications/models';
import type { Member } from '../../dev/seed/account';
import { captureScreen, captureWithText } from './captureScreen';
import { getButton } from './controls';
import { getNotificationButton, notifyOfMissingDocument } from './notifications';
import { denyReads, expireListeners, restoreBackend, stallBackend } from './states';

/** Restarts the app with its session and no stored results, so that every list has to load. */
export async function restartWithoutMirror(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const request = indexedDB.open('tillside');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('entries', 'readwrite');
    transaction.objectStore('entries').delete(IDBKeyRange.bound('users/', 'users0'));
    await new Promise(resolve => (transaction.oncomplete = resolve));
  });
  await page.reload();
}

/** After `stallBackend`, captures the current screen's skeleton and then its error. */
export async function captureLoadingAndError(page: Page, screen: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, screen, 'loading');
  await expireListeners(page);
  await captureWithText(page, "Couldn't load this", screen, 'error');
}

/** Captures the current screen once the rules refuse `collectionId`, then restores access. */
export async function captureDenied(page: Page, screen: string, collectionId: string) {
  await denyReads(page, collectionId);
  await captureWithText(page, 'No access', screen, 'permission-denied');
  await restoreBackend(page);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Retry')).toBeHidden();
}

/** Captures the not-found, loading and error states of the screen that a notification of `type` opens. */
export async function captureNotificationTarget(
  page: Page,
  member: Member,
  type: NotificationTarget['type'],
  screen: string,
): Promise<void> {
  await notifyOfMissingDocument(page, member, type);
  await getNotificationButton(page).click();
  await captureWithText(page, /not found$/, screen, 'not-found');
  await getButton(page, 'Back').click();

  await notifyOfMissingDocument(page, member, type);
  await stallBackend(page);
  await getNotificationButton(page).click();
  await captureLoadingAndError(page, screen);
}
