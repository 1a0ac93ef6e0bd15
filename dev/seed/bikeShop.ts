import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '../../contracts/durations';
import { callPlatform, listTraffic } from '../simulator/client';
import { selectWebhooks } from '../simulator/traffic';
import { addMember, type Member } from './account';
import { BIKE_SHOP_FAQS } from './data/faqs';
import { BIKE_SHOP, BIKE_SHOP_ID } from './data/shops';
import { seedFaqs } from './inbox';

const REPLY_TIMEOUT_MS = 2 * MINUTE_MS;
const POLL_INTERVAL_MS = 200;

async function waitForReply(): Promise<void> {
  const deadlineMs = Date.now() + REPLY_TIMEOUT_MS;
  while (selectWebhooks(await listTraffic(BIKE_SHOP_ID), 'message.created').length === 0) {
    if (Date.now() > deadlineMs) {
      throw new Error(`The AI sent no reply within ${REPLY_TIMEOUT_MS} ms`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/**
 * Creates the second business and returns its owner. Its customer's question goes through the real
 * functions, so the FAQ matcher is loaded when this resolves.
 */
export async function seedBikeShop(): Promise<Member> {
  await callPlatform('business.upsert', BIKE_SHOP_ID, BIKE_SHOP);
  const owner = await addMember(
    { businessId: BIKE_SHOP_ID, emailSuffix: '' },
    'Finn Murphy',
    'owner',
  );
  await seedFaqs(BIKE_SHOP_ID, BIKE_SHOP_FAQS);
  await callPlatform('customer_message.create', BIKE_SHOP_ID, {
    conversationId: 'niamh-byrne',
    channel: 'web',
    customerName: 'Niamh Byrne',
    customerHandle: 'niamh.byrne@example.com',
    messageId: 'first-question',
    text: 'What time do you close today?',
  });
  await waitForReply();
  return owner;
}
