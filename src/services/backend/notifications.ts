import {
  getNotificationsPath,
  type UserNotification,
} from '../../../contracts/notifications/models';
import type { QuerySource } from './backend';

export const LATEST_NOTIFICATION_COUNT = 20;

/** Newest first. The limit bounds the reads of a launch. */
export function getLatestNotificationsSource(userId: string): QuerySource<UserNotification> {
  return {
    path: getNotificationsPath(userId),
    orderBy: [['createdAt', 'desc']],
    limit: LATEST_NOTIFICATION_COUNT,
  };
}
