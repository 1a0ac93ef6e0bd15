import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { Channel, Conversation } from '../../../../contracts/inbox/models';
import { getReplyWindowRemainingMs } from '../../../../contracts/inbox/replyWindow';
import { formatDuration } from '../../../shared/utils/formatText';

/** How often waiting times and the reply window are recomputed. */
export const CLOCK_INTERVAL_MS = 20_000;

export const CHANNEL_DISPLAY: Record<Channel, { label: string; icon: LucideIcon }> = {
  web: { label: 'Website', icon: Globe },
  messaging: { label: 'Messaging', icon: MessageCircle },
};

export function getWaitingTime({ statusChangedAt }: Conversation, nowMs: number): string {
  return formatDuration(nowMs - statusChangedAt);
}

export function getConversationSubtitle(
  { channel, customerHandle, lastCustomerMessageAt }: Conversation,
  nowMs: number,
): string {
  const { label } = CHANNEL_DISPLAY[channel];
  const remainingMs = getReplyWindowRemainingMs(channel, lastCustomerMessageAt, nowMs);
  if (remainingMs === Infinity) {
    return `${label} · ${customerHandle}`;
  }
  // Subtracting 1 ms shows a full window as "23 h" instead of "1 day".
  const windowState = remainingMs > 0 ? `closes in ${formatDuration(remainingMs - 1)}` : 'closed';
  return `${label} · reply window ${windowState}`;
}
