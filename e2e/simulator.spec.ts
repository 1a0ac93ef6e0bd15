import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { PLATFORM_API_SECRET, PLATFORM_WEBHOOK_SECRET, SIMULATOR_URL } from '../dev/environment';
import { CAFE_FAQS } from '../dev/seed/data/faqs';
import { seedInbox } from '../dev/seed/inbox';
import { postSignedJson } from '../functions/src/adapters/signedWebhook';
import { getMessages } from '../functions/src/inbox/collections';
import { expect, test } from './support/fixtures';

const WEBHOOK_ENDPOINT = { url: `${SIMULATOR_URL}/webhooks`, secret: PLATFORM_WEBHOOK_SECRET };

async function sendChatMessage(simulator: Page, text: string): Promise<void> {
  await simulator.getByRole('textbox', { name: 'Message' }).fill(text);
  await simulator.getByRole('button', { name: 'Send' }).click();
}

test('shows the FAQ answer to the customer', async ({ shop, openSimulator }) => {
  const simulator = await openSimulator(shop);
  await sendChatMessage(simulator, 'Are dogs allowed?');
  await expect(simulator.getByRole('log')).toContainText(CAFE_FAQS.dogs.answer);
});

test('logs the push that a request for a person causes', async ({ shop, openSimulator }) => {
  const simulator = await openSimulator(shop);
  await shop.requestPerson();
  await expect(simulator.getByRole('region', { name: 'Push log' })).toContainText(
    'Hannah Webb needs a person',
  );
});

test('renders markup in a customer message as text', async ({ shop, openSimulator }) => {
  const simulator = await openSimulator(shop);
  await sendChatMessage(simulator, '<b>Hello</b>');
  await expect(simulator.getByRole('log')).toContainText('<b>Hello</b>');
});

test('sends a customer photo to the backend', async ({ shop, openSimulator }) => {
  const simulator = await openSimulator(shop);
  const buffer = await sharp('assets/logo.svg').png().toBuffer();
  await simulator
    .getByLabel('Photo')
    .setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(simulator.getByRole('log')).toContainText('Thanks for the photo');
});

test('fails a delivery while the platform is down', async ({ shop, openSimulator }) => {
  const simulator = await openSimulator(shop);
  await simulator.getByRole('button', { name: 'Down' }).click();
  await expect(simulator.getByRole('button', { name: 'Down', pressed: true })).toBeVisible();
  const conversationId = await shop.sendCustomerMessage('Hello');
  const failedMessages = getMessages(shop.context, conversationId).where(
    'deliveryState',
    '==',
    'failed',
  );
  await expect.poll(async () => (await failedMessages.get()).size).toBe(1);
});

test('records a repeated webhook once', async ({ shop }) => {
  const webhookId = randomUUID();
  const event = { type: 'example.created', businessId: shop.businessId, data: { count: 1 } };
  await postSignedJson(WEBHOOK_ENDPOINT, webhookId, event);
  await postSignedJson(WEBHOOK_ENDPOINT, webhookId, event);
  expect(await shop.listEvents(event.type)).toEqual([event.data]);
});

test('rejects a webhook that is signed with another secret', async () => {
  const endpoint = { ...WEBHOOK_ENDPOINT, secret: PLATFORM_API_SECRET };
  const response = await postSignedJson(endpoint, randomUUID(), {
    type: 'example.created',
    data: {},
  });
  expect(response.status).toBe(401);
});

test('seeds the inbox with each outcome of a call', async ({ shop }) => {
  await seedInbox(shop);
  async function listEvents(conversationId: string) {
    const { docs } = await getMessages(shop.context, conversationId).orderBy('sentAt').get();
    return docs.flatMap(message => message.data().event ?? []);
  }
  expect(await Promise.all(['grace-miller', 'dan-hughes'].map(listEvents))).toEqual([
    ['call_escalated', 'call_answered', 'call_ended'],
    ['call_escalated', 'call_missed'],
  ]);
});
