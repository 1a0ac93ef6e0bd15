import type { Page } from '@playwright/test';

/** Restarts the app with its session but without any user's stored data, so that every list has to load. */
export async function restartWithoutMirror(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const request = indexedDB.open('tillside');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('entries', 'readwrite');
    // '0' follows '/', so this range holds each key that starts with "users/".
    transaction.objectStore('entries').delete(IDBKeyRange.bound('users/', 'users0'));
    await new Promise(resolve => (transaction.oncomplete = resolve));
  });
  await page.reload();
}
