import { randomUUID } from 'node:crypto';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { createCustomerSearchTokens } from '../../../contracts/inbox/customerSearch';
import type {
  Channel,
  ConversationEvent,
  ConversationStatus,
} from '../../../contracts/inbox/models';
import { getTimestamp, requireData } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { notifyUsers } from '../notifications/notifyUsers';
import { truncateText } from '../text/truncateText';
import {
  getConversations,
  getMessages,
  type StoredConversation,
  type StoredMessage,
} from './collections';

const MAX_PREVIEW_LENGTH = 120;

export type NewMessage = Omit<StoredMessage, 'conversationId' | 'sentAt'>;

export interface Customer {
  conversationId: string;
  channel: Channel;
  customerName: string;
  customerHandle: string;
}

/** A conversation inside one transaction. The methods keep its summary fields consistent with its messages. */
export class Thread {
  constructor(
    private readonly context: BusinessContext,
    readonly transaction: Transaction,
    readonly conversation: StoredConversation,
  ) {}

  addMessage(message: NewMessage): void {
    const sentAt = this.appendEntry(message);
    this.conversation.lastMessageAt = sentAt;
    this.conversation.lastMessagePreview =
      truncateText(message.text, MAX_PREVIEW_LENGTH) || 'Photo';
    this.conversation.lastMessageStaffId = message.staffId ?? null;
  }

  addEvent(event: ConversationEvent, staffId?: string): void {
    this.appendEntry({
      id: randomUUID(),
      sender: 'system',
      event,
      staffId,
      text: '',
      deliveryState: 'sent',
    });
  }

  setStatus(status: ConversationStatus, assigneeId: string | null = null): void {
    this.conversation.status = status;
    this.conversation.assigneeId = assigneeId;
    this.conversation.statusChangedAt = this.getNextEntryTime();
  }

  /** Sets `needs_person` and notifies the users on duty, or the managers if there are none. */
  requestPerson(event: ConversationEvent, notificationBody: string): void {
    this.setStatus('needs_person');
    this.addEvent(event);
    const { id, customerName, statusChangedAt } = this.conversation;
    notifyUsers(this.context, this.transaction, 'onDutyOrManagers', {
      id: `needs_person.${id}.${statusChangedAt.toMillis()}`,
      kind: 'needs_person',
      title: `${customerName} needs a person`,
      body: notificationBody,
      target: { type: 'conversation', id },
    });
  }

  save(): void {
    this.transaction.set(
      getConversations(this.context).doc(this.conversation.id),
      this.conversation,
    );
  }

  private getNextEntryTime(): Timestamp {
    return Timestamp.fromMillis(
      Math.max(this.context.clock.getTimeMs(), this.conversation.lastEntryAt.toMillis() + 1),
    );
  }

  private appendEntry(message: NewMessage): Timestamp {
    const conversationId = this.conversation.id;
    const sentAt = this.getNextEntryTime();
    this.transaction.create(getMessages(this.context, conversationId).doc(message.id), {
      ...message,
      conversationId,
      sentAt,
    });
    this.conversation.lastEntryAt = sentAt;
    return sentAt;
  }
}

/** Reads an existing conversation, or throws `not_found`. */
export async function readThread(
  context: BusinessContext,
  transaction: Transaction,
  conversationId: string,
): Promise<Thread> {
  const snapshot = await transaction.get(getConversations(context).doc(conversationId));
  return new Thread(context, transaction, requireData(snapshot));
}

/** Reads the customer's conversation, or starts one, and applies their current name and handle. */
export async function readOrStartThread(
  context: BusinessContext,
  transaction: Transaction,
  { conversationId, channel, customerName, customerHandle }: Customer,
): Promise<Thread> {
  const snapshot = await transaction.get(getConversations(context).doc(conversationId));
  const now = getTimestamp(context.clock);
  return new Thread(context, transaction, {
    id: conversationId,
    businessId: context.businessId,
    channel,
    status: 'ai',
    statusChangedAt: now,
    assigneeId: null,
    unreadCount: 0,
    lastMessageAt: now,
    lastMessagePreview: '',
    lastMessageStaffId: null,
    lastCustomerMessageAt: null,
    lastEntryAt: now,
    ...snapshot.data(),
    customerName,
    customerHandle,
    searchTokens: createCustomerSearchTokens(customerName, customerHandle),
  });
}

/** Runs `update` on the conversation in a transaction, then saves the conversation. */
export function updateThread(
  context: BusinessContext,
  conversationId: string,
  update: (thread: Thread) => Promise<void> | void,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const thread = await readThread(context, transaction, conversationId);
    await update(thread);
    thread.save();
  });
}
