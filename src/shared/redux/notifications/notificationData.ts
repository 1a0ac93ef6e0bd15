import type { NotificationTarget } from '../../../../contracts/notifications/models';
import type { NotificationData } from '../../../services/device/notifier';

/** Returns the data of a local notification. A press is ignored unless `userId` is signed in. */
export function createNotificationData(
  userId: string,
  target: NotificationTarget,
): NotificationData {
  return { userId, targetType: target.type, targetId: target.id };
}

export function getNotificationTarget({
  targetType,
  targetId,
}: NotificationData): NotificationTarget | null {
  return targetType && targetId
    ? { type: targetType as NotificationTarget['type'], id: targetId }
    : null;
}
