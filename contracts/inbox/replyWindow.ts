import { DAY_MS } from '../durations';
import type { Channel } from './models';

export const REPLY_WINDOW_MS = DAY_MS;

/** Returns the time left in which free text may be sent: Infinity on the web channel, 0 once closed. */
export function getReplyWindowRemainingMs(
  channel: Channel,
  lastCustomerMessageAtMs: number | null,
  nowMs: number,
): number {
  if (channel === 'web') {
    return Infinity;
  }
  if (lastCustomerMessageAtMs === null) {
    return 0;
  }
  return Math.max(0, lastCustomerMessageAtMs + REPLY_WINDOW_MS - nowMs);
}
