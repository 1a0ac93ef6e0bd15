import { randomUUID } from 'node:crypto';
import { listData, requireData } from '../../../functions/src/database/documents';
import { getConversations, getMessages } from '../../../functions/src/inbox/collections';
import type { RouteInput, TestMember, TestShop } from './testShop';

type CustomerMessage = RouteInput<'customer_message.create'>;

/** Every shop is new, so each test can use the same conversation id. */
export const conversationId = 'conversation-1';

export const HOURS_FAQ = {
  id: 'hours',
  question: 'What are your opening hours?',
  answer: 'We open from 8 to 5.',
};

export function buildCustomerMessage(fields: Partial<CustomerMessage> = {}): CustomerMessage {
  return {
    conversationId,
    messageId: randomUUID(),
    channel: 'web',
    customerName: 'Zoë Clark',
    customerHandle: 'zoe@example.com',
    text: 'Hello',
    ...fields,
  };
}

/** Delivers a customer's message without running the jobs that follow it. */
export async function sendCustomerMessage(shop: TestShop, fields?: Partial<CustomerMessage>) {
  await shop.callPlatformOrThrow('customer_message.create', buildCustomerMessage(fields));
}

/** Starts a conversation with one customer message and no AI reply, assigned to `assignee`. */
export async function startAssignedConversation(
  shop: TestShop,
  assignee: TestMember,
  fields?: Partial<CustomerMessage>,
) {
  await sendCustomerMessage(shop, fields);
  await shop.callAction(assignee, 'takeOverConversation', { conversationId });
  await shop.runDueJobs();
}

export async function readConversation(shop: TestShop) {
  return requireData(await getConversations(shop.context).doc(conversationId).get());
}

/** Returns the thread's entries from `sender`, oldest first. */
export async function listMessages(shop: TestShop, sender: 'customer' | 'ai' | 'staff' | 'system') {
  const messages = listData(
    await getMessages(shop.context, conversationId).orderBy('sentAt').get(),
  );
  return messages.filter(message => message.sender === sender);
}
