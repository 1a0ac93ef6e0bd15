import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../contracts/durations';
import type { ConversationEvent, ConversationStatus, Faq } from '../../contracts/inbox/models';
import { readOrStartThread, type Thread } from '../../functions/src/inbox/thread';
import { createSettableClock } from '../fakes/settableClock';
import { callPlatform } from '../simulator/client';
import type { Shop } from './account';
import { createAdminContext, localDependencies } from './admin';
import { CAFE_CONVERSATIONS, type SeedConversation, type SeedEntry } from './data/conversations';
import { CAFE_FAQS } from './data/faqs';

const STATUS_AFTER_EVENT: Partial<Record<ConversationEvent, ConversationStatus>> = {
  person_requested: 'needs_person',
  passed_to_team: 'needs_person',
  taken_over: 'staff',
  transferred: 'staff',
  handed_back: 'ai',
  closed: 'closed',
  call_answered: 'staff',
  call_missed: 'needs_person',
};

export async function seedFaqs(businessId: string, faqsById: Record<string, Omit<Faq, 'id'>>) {
  const faqs = Object.entries(faqsById).map(([id, faq]) => ({ id, ...faq }));
  await callPlatform('faqs.replace', businessId, { faqs });
}

function applyEntry(shop: Shop, thread: Thread, entry: SeedEntry): void {
  const staffId = 'memberKey' in entry && entry.memberKey ? shop[entry.memberKey].id : undefined;
  if (entry.sender === 'system' && entry.summary) {
    const { sender, event, summary: text } = entry;
    thread.addMessage({ id: randomUUID(), sender, event, text, deliveryState: 'sent' });
    return;
  }
  if (entry.sender === 'system') {
    const status = STATUS_AFTER_EVENT[entry.event];
    if (status) {
      thread.setStatus(status, status === 'staff' ? staffId : null);
    }
    thread.addEvent(entry.event, staffId);
    return;
  }
  const { sender, text } = entry;
  const deliveryState = entry.sender === 'staff' && entry.hasFailed ? 'failed' : 'sent';
  thread.addMessage({ id: randomUUID(), sender, staffId, text, deliveryState });
  if (sender === 'customer') {
    thread.conversation.lastCustomerMessageAt = thread.conversation.lastMessageAt;
  }
}

/** Writes a past conversation directly to Firestore. It causes no AI reply and no notification. */
async function seedConversation(shop: Shop, conversation: SeedConversation): Promise<void> {
  const nowMs = Date.now();
  const getTimeMs = (entry?: SeedEntry) => nowMs - (entry?.minutesAgo ?? 0) * MINUTE_MS;
  await localDependencies.firestore.runTransaction(async transaction => {
    const clock = createSettableClock(getTimeMs(conversation.entries[0]));
    const context = createAdminContext(shop.businessId, clock);
    const thread = await readOrStartThread(context, transaction, conversation);
    for (const entry of conversation.entries) {
      clock.setTimeMs(getTimeMs(entry));
      applyEntry(shop, thread, entry);
    }
    const lastCustomerEntry = conversation.entries.findLast(entry => entry.sender === 'customer');
    if (thread.conversation.status === 'needs_person' && lastCustomerEntry?.sender === 'customer') {
      thread.conversation.lastMessagePreview = lastCustomerEntry.text;
    }
    thread.conversation.unreadCount = conversation.unreadCount;
    thread.save();
  });
}

export async function seedInbox(shop: Shop): Promise<void> {
  await seedFaqs(shop.businessId, CAFE_FAQS);
  await Promise.all(CAFE_CONVERSATIONS.map(conversation => seedConversation(shop, conversation)));
}
