import {
  getConversationsPath,
  getFaqsPath,
  getMessagesPath,
  type Conversation,
  type Faq,
  type Message,
} from '../../../contracts/inbox/models';
import type { DocumentSource, QuerySource } from './backend';

type Filters = QuerySource<Conversation>['where'];

export function getConversationsSource(
  businessId: string,
  where?: Filters,
): QuerySource<Conversation> {
  return { path: getConversationsPath(businessId), where, orderBy: [['lastMessageAt', 'desc']] };
}

export function getWaitingConversationsSource(businessId: string): QuerySource<Conversation> {
  return getConversationsSource(businessId, [['status', '==', 'needs_person']]);
}

export function getAssignedConversationsSource(
  businessId: string,
  userId: string,
): QuerySource<Conversation> {
  return getConversationsSource(businessId, [['assigneeId', '==', userId]]);
}

export function getCustomerSearchSource(
  businessId: string,
  token: string,
): QuerySource<Conversation> {
  return getConversationsSource(businessId, [['searchTokens', 'array-contains', token]]);
}

export function getConversationSource(
  businessId: string,
  conversationId: string,
): DocumentSource<Conversation> {
  return { path: `${getConversationsPath(businessId)}/${conversationId}` };
}

/** Newest first, so that a growing limit adds older messages. */
export function getMessagesSource(
  businessId: string,
  conversationId: string,
): QuerySource<Message> {
  return { path: getMessagesPath(businessId, conversationId), orderBy: [['sentAt', 'desc']] };
}

export function getFaqsSource(businessId: string): QuerySource<Faq> {
  return { path: getFaqsPath(businessId), orderBy: [['question', 'asc']] };
}
