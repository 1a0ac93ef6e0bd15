import type { Channel } from '../../../../../contracts/inbox/models';
import type { Customer } from '../../../../../functions/src/inbox/thread';
import { CAFE_CONVERSATIONS } from '../../../../seed/data/conversations';
import { CAFE_ID } from '../../../../seed/data/shops';
import type { TrafficRecord } from '../../../models';
import {
  findMemberName,
  selectRequests,
  selectWebhooks,
  type CustomerReply,
} from '../../../traffic';

export const CHANNEL_LABELS: Record<Channel, string> = { web: 'Website', messaging: 'Messaging' };

export interface ChatMessage {
  id: string;
  sender: 'customer' | 'ai' | 'staff';
  staffName?: string;
  text: string;
  imageUrl?: string;
  /** Absent from a seeded message, which precedes all traffic. */
  recordedAtMs?: number;
}

function getSeededConversations(businessId: string) {
  return businessId === CAFE_ID ? CAFE_CONVERSATIONS : [];
}

/** Returns `newCustomers`, then each customer who has written, then the seeded ones, without duplicates. */
export function listCustomers(
  businessId: string,
  traffic: TrafficRecord[],
  newCustomers: Customer[],
): Customer[] {
  const senders = selectRequests(traffic, 'customer_message.create').map(({ data }) => data);
  const customers = [...newCustomers, ...senders.reverse(), ...getSeededConversations(businessId)];
  const entries = customers.map(
    ({ conversationId, channel, customerName, customerHandle }) =>
      [conversationId, { conversationId, channel, customerName, customerHandle }] as const,
  );
  return [...new Map(entries).values()];
}

function listSeededMessages(businessId: string, conversationId: string): ChatMessage[] {
  const conversation = getSeededConversations(businessId).find(
    candidate => candidate.conversationId === conversationId,
  );
  return (conversation?.entries ?? []).flatMap((entry, index) =>
    entry.sender === 'system' || (entry.sender === 'staff' && entry.hasFailed)
      ? []
      : [{ id: `seed-${index}`, sender: entry.sender, text: entry.text }],
  );
}

/** Returns the conversation as the customer sees it, oldest first. */
export function listChatMessages(
  businessId: string,
  traffic: TrafficRecord[],
  conversationId: string,
): ChatMessage[] {
  const sentMessages = selectRequests(traffic, 'customer_message.create')
    .filter(({ data }) => data.conversationId === conversationId)
    .map(({ id, recordedAtMs, data: { text = '', image } }) => ({
      id,
      sender: 'customer' as const,
      text,
      imageUrl: image && `data:${image.contentType};base64,${image.base64}`,
      recordedAtMs,
    }));
  const replies = selectWebhooks<CustomerReply>(traffic, 'message.created')
    .filter(({ data }) => data.conversationId === conversationId)
    .map(({ id, recordedAtMs, data }) => ({
      id,
      sender: data.sender,
      staffName: findMemberName(traffic, data.staffId),
      text: data.text,
      imageUrl: data.attachmentUrl,
      recordedAtMs,
    }));
  return [
    ...listSeededMessages(businessId, conversationId),
    ...[...sentMessages, ...replies].sort(
      (first, second) => first.recordedAtMs - second.recordedAtMs,
    ),
  ];
}
