import { randomUUID } from 'node:crypto';
import type { PushGateway } from '../ports/pushGateway';
import { deriveWebhookId, sendWebhook, type WebhookEndpoint } from './signedWebhook';

export function createWebhookPushGateway(endpoint: WebhookEndpoint): PushGateway {
  return {
    register: registration =>
      sendWebhook(endpoint, randomUUID(), { type: 'push.register', data: registration }),
    unregisterToken: token =>
      sendWebhook(endpoint, randomUUID(), { type: 'push.unregister', data: { token } }),
    send: (userId, payload) =>
      sendWebhook(endpoint, deriveWebhookId(userId, payload.id), {
        type: 'push.send',
        data: { userId, ...payload },
      }),
  };
}
