import type { User } from '../../../../contracts/account/models';
import {
  isNotificationEnabled,
  NOTIFICATION_KINDS,
  type NotificationKind,
} from '../../../../contracts/notifications/models';
import { isManagerRole } from '../../../../contracts/roles';

export const NOTIFICATION_LABELS: Record<NotificationKind, { title: string; subtitle: string }> = {
  needs_person: { title: 'Waiting customers', subtitle: 'When a customer needs a person' },
  customer_reply: { title: 'My conversations', subtitle: 'Replies, and transfers to me' },
  call: { title: 'Call alerts', subtitle: 'Calls still ring while you are on duty' },
  team_message: { title: 'Team messages', subtitle: 'The whole shop and direct chats' },
  notice: { title: 'Notices', subtitle: 'When a manager posts one' },
  till_request: { title: 'Till requests', subtitle: 'Refunds and drawer openings' },
  minutes: { title: 'Meeting minutes', subtitle: 'When they are ready to check' },
  assistant_task: { title: 'Computer tasks', subtitle: 'When one needs your approval' },
};

/** Returns the kinds that `user` can receive. */
export function listNotificationKinds(user: User): NotificationKind[] {
  return NOTIFICATION_KINDS.filter(kind => kind !== 'till_request' || isManagerRole(user.role));
}

export function getNotificationSummary(user: User): string {
  const kinds = listNotificationKinds(user);
  const disabledCount = kinds.filter(
    kind => !isNotificationEnabled(user.notificationPreferences, kind),
  ).length;
  if (disabledCount === 0) {
    return 'All on';
  }
  return disabledCount === kinds.length ? 'All off' : `${disabledCount} off`;
}
