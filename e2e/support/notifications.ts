import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../contracts/durations';
import {
  getNotificationsPath,
  type NotificationTarget,
  type UserNotification,
} from '../../contracts/notifications/models';
import type { Member } from '../../dev/seed/account';
import { localDependencies } from '../../dev/seed/admin';
import { captureLoadStates, captureWithText } from './captureScreen';
import { goBack } from './controls';

export function getNotificationButton(page: Page): Locator {
  return page.getByRole('region', { name: 'Notification' }).getByRole('button');
}

/** Notifies `member` of a document that does not exist, and waits until `page` shows the banner. */
export async function notifyOfMissingDocument(
  page: Page,
  member: Member,
  type: NotificationTarget['type'],
): Promise<void> {
  const notification: UserNotification<Timestamp> = {
    id: randomUUID(),
    kind: 'notice',
    title: 'Tillside',
    body: 'Something needs you',
    target: { type, id: randomUUID() },
    createdAt: Timestamp.now(),
    expiresAt: Timestamp.fromMillis(Date.now() + MINUTE_MS),
  };
  const path = `${getNotificationsPath(member.id)}/${notification.id}`;
  await localDependencies.firestore.doc(path).set(notification);
  await getNotificationButton(page).waitFor();
}

/** Captures `not-found` and the load states of the screen that a notification of `type` opens. */
export async function captureNotificationTarget(
  page: Page,
  member: Member,
  target: { type: NotificationTarget['type']; screen: string; collectionId: string },
): Promise<void> {
  await notifyOfMissingDocument(page, member, target.type);
  await getNotificationButton(page).click();
  await captureWithText(page, /not found$/, target.screen, 'not-found');
  await goBack(page);

  await notifyOfMissingDocument(page, member, target.type);
  await captureLoadStates(page, target, () => getNotificationButton(page).click());
}
