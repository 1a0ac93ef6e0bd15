import { MINUTE_MS } from '../../../contracts/durations';
import { createCustomerSearchTokens } from '../../../contracts/inbox/customerSearch';
import {
  getConversationsPath,
  getMessagesPath,
  type Conversation,
  type Message,
} from '../../../contracts/inbox/models';
import { business, staff } from './members';
import { createTestApp, pressControl, type TestApp } from './testApp';

export const CONVERSATIONS_PATH = getConversationsPath(business.id);
export const MESSAGES_PATH = getMessagesPath(business.id, 'hannah');
export const ASSIGNED_TO_STAFF = { status: 'staff', assigneeId: staff.id } as const;

export function createConversation(fields: Partial<Conversation> = {}): Conversation {
  const timeMs = Date.now() - 4 * MINUTE_MS;
  const { customerName = 'Hannah Webb', customerHandle = '+44 7700 900123' } = fields;
  return {
    id: 'hannah',
    businessId: business.id,
    channel: 'messaging',
    customerName,
    customerHandle,
    searchTokens: createCustomerSearchTokens(customerName, customerHandle),
    status: 'needs_person',
    statusChangedAt: timeMs,
    assigneeId: null,
    unreadCount: 0,
    lastMessageAt: timeMs,
    lastMessagePreview: 'Can I talk to someone?',
    lastMessageStaffId: null,
    lastCustomerMessageAt: timeMs,
    lastEntryAt: timeMs,
    ...fields,
  };
}

export function createMessage(fields: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    conversationId: 'hannah',
    sender: 'customer',
    text: 'Are you open?',
    sentAt: Date.now(),
    deliveryState: 'sent',
    ...fields,
  };
}

/** Launches the app as `user` and opens Hannah Webb's conversation. */
export async function openConversation(
  fields: Partial<Conversation> = {},
  user = staff,
): Promise<TestApp> {
  const app = createTestApp();
  app.backend.putDocuments(CONVERSATIONS_PATH, createConversation(fields));
  await app.launchAppAs(user);
  await pressControl(/Hannah Webb/);
  return app;
}
