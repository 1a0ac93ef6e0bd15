import type { Timestamp } from 'firebase-admin/firestore';
import {
  getConversationsPath,
  getFaqsPath,
  getMessagesPath,
  type Conversation,
  type Faq,
  type Message,
} from '../../../contracts/inbox/models';
import { getCollection } from '../database/documents';
import type { BusinessContext } from '../dependencies';

export type StoredConversation = Conversation<Timestamp>;
export type StoredMessage = Message<Timestamp>;

export function getConversations({ firestore, businessId }: BusinessContext) {
  return getCollection<StoredConversation>(firestore, getConversationsPath(businessId));
}

export function getMessages({ firestore, businessId }: BusinessContext, conversationId: string) {
  return getCollection<StoredMessage>(firestore, getMessagesPath(businessId, conversationId));
}

export function getFaqs({ firestore, businessId }: BusinessContext) {
  return getCollection<Faq>(firestore, getFaqsPath(businessId));
}

export function getAttachmentKey(
  { businessId }: BusinessContext,
  conversationId: string,
  messageId: string,
): string {
  return `${getMessagesPath(businessId, conversationId)}/${messageId}/attachment`;
}
