import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Shop, ShopIdentity } from '../../dev/seed/account';
import { createAdminContext } from '../../dev/seed/admin';
import {
  callPlatform,
  listTraffic,
  queryPlatform,
  type RouteInput,
  type RouteType,
} from '../../dev/simulator/client';
import { selectWebhooks, type Push } from '../../dev/simulator/traffic';
import { getConversations } from '../../functions/src/inbox/collections';

type CustomerMessage = RouteInput<'customer_message.create'>;

const DEFAULT_CUSTOMER = {
  conversationId: 'hannah-webb',
  channel: 'messaging',
  customerName: 'Hannah Webb',
  customerHandle: '+44 7700 900141',
} as const;

export function createUniqueIdentity(): ShopIdentity {
  const uniqueId = randomUUID().slice(0, 8);
  return { businessId: `shop-${uniqueId}`, emailSuffix: `.${uniqueId}` };
}

/** Adds the platform's side of the business, and Admin access to its data, to `shop`. */
export function createTestShop(shop: Shop) {
  const { businessId } = shop;
  const context = createAdminContext(businessId);

  /** Returns the data of each outgoing event of `type` that the platform has accepted. */
  async function listEvents<Data>(type: string): Promise<Data[]> {
    return selectWebhooks<Data>(await listTraffic(businessId), type).map(({ data }) => data);
  }

  /** Sends `text` as DEFAULT_CUSTOMER, unless `fields` name another. Returns the conversation id. */
  async function sendCustomerMessage(text: string, fields: Partial<CustomerMessage> = {}) {
    const message = { ...DEFAULT_CUSTOMER, messageId: randomUUID(), text, ...fields };
    await callPlatform('customer_message.create', businessId, message);
    return message.conversationId;
  }

  async function getConversation(conversationId: string) {
    return (await getConversations(context).doc(conversationId).get()).data();
  }

  /** Asks for a person and waits for `needs_person`. Returns the conversation id. */
  async function requestPerson(fields: Partial<CustomerMessage> = {}) {
    const conversationId = await sendCustomerMessage('Can I talk to a person, please?', fields);
    await expect
      .poll(() => getConversation(conversationId))
      .toMatchObject({ status: 'needs_person' });
    return conversationId;
  }

  return {
    ...shop,
    /** For the functions' collection helpers, as in `getConversations(shop.context)`. */
    context,
    callPlatform: <Type extends RouteType>(type: Type, data: RouteInput<Type>) =>
      callPlatform(type, businessId, data),
    queryPlatform: <Type extends RouteType>(type: Type, data: RouteInput<Type>) =>
      queryPlatform(type, businessId, data),
    listEvents,
    listPushes: () => listEvents<Push>('push.send'),
    sendCustomerMessage,
    requestPerson,
    getConversation,
  };
}

export type TestShop = ReturnType<typeof createTestShop>;
