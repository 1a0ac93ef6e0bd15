import { getUserPath } from '../paths';

export const NOTIFICATION_KINDS = [
  'needs_person',
  'customer_reply',
  'call',
  'team_message',
  'notice',
  'till_request',
  'minutes',
  'assistant_task',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** A kind that is absent is enabled. */
export type NotificationPreferences = Partial<Record<NotificationKind, boolean>>;

/** The document that a tap on the notification opens. */
export interface NotificationTarget {
  type:
    | 'conversation'
    | 'call'
    | 'teamChannel'
    | 'notice'
    | 'tillApproval'
    | 'minutes'
    | 'assistantTask';
  id: string;
}

export interface NotificationContent {
  /** The event id. One event yields at most one notification per user. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
  /** The member whose name or text the notification contains, so that erasure can find it. */
  authorId?: string;
  isSilent?: boolean;
}

export interface UserNotification<Time = number> extends NotificationContent {
  createdAt: Time;
  expiresAt: Time;
}

export function isNotificationEnabled(
  preferences: NotificationPreferences,
  kind: NotificationKind,
): boolean {
  return preferences[kind] !== false;
}

export function getNotificationsPath(userId: string): string {
  return `${getUserPath(userId)}/notifications`;
}
