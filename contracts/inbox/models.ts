import { getBusinessPath } from '../paths';

export const CHANNELS = ['web', 'messaging'] as const;
export const MAX_MESSAGE_LENGTH = 4000;

export type Channel = (typeof CHANNELS)[number];
export type ConversationStatus = 'ai' | 'needs_person' | 'staff' | 'closed';
export type DeliveryState = 'pending' | 'sent' | 'failed';

export interface Conversation<Time = number> {
  id: string;
  businessId: string;
  channel: Channel;
  customerName: string;
  customerHandle: string;
  searchTokens: string[];
  status: ConversationStatus;
  statusChangedAt: Time;
  /** Set if and only if `status` is `staff`. */
  assigneeId: string | null;
  unreadCount: number;
  lastMessageAt: Time;
  lastMessagePreview: string;
  lastMessageStaffId: string | null;
  lastCustomerMessageAt: Time | null;
  /** The `sentAt` of the newest message or event. The next one is strictly later. */
  lastEntryAt: Time;
}

export type ConversationEvent =
  | 'person_requested'
  | 'passed_to_team'
  | 'taken_over'
  | 'transferred'
  | 'handed_back'
  | 'closed'
  | 'call_escalated'
  | 'call_answered'
  | 'call_ended'
  | 'call_missed'
  | 'call_dropped';

/** One entry of a thread. An entry whose `sender` is `system` has an `event` and is never delivered. */
export interface Message<Time = number> {
  id: string;
  conversationId: string;
  sender: 'customer' | 'ai' | 'staff' | 'system';
  /** The author of a staff message, or the member whom an event concerns. */
  staffId?: string;
  event?: ConversationEvent;
  text: string;
  attachmentKey?: string;
  sentAt: Time;
  deliveryState: DeliveryState;
}

export interface Faq {
  id: string;
  question: string;
  answer: string;
}

export function getConversationsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/conversations`;
}

export function getMessagesPath(businessId: string, conversationId: string): string {
  return `${getConversationsPath(businessId)}/${conversationId}/messages`;
}

export function getFaqsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/faqs`;
}
