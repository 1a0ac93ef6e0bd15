import { HOUR_MS, MINUTE_MS } from '../../../../contracts/durations';

/** A notification that reaches the phone later than this belongs to the backlog. */
const MAX_LIVE_AGE_MS = MINUTE_MS;
const MAX_BACKLOG_AGE_MS = HOUR_MS;
const MAX_BACKLOG_COUNT = 3;

/**
 * Keeps every live notification and the newest few of the backlog, so that a launch or a reconnect
 * displays few at once. `notifications` and the result are ordered newest first.
 */
export function limitBacklog<Notification extends { createdAt: number }>(
  notifications: Notification[],
  nowMs: number,
): Notification[] {
  const isLive = ({ createdAt }: Notification) => nowMs - createdAt <= MAX_LIVE_AGE_MS;
  const backlog = notifications.filter(
    notification => !isLive(notification) && nowMs - notification.createdAt <= MAX_BACKLOG_AGE_MS,
  );
  return [...notifications.filter(isLive), ...backlog.slice(0, MAX_BACKLOG_COUNT)];
}
