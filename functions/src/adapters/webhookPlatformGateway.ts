import type { PlatformGateway } from '../ports/platformGateway';
import { deriveWebhookId, sendWebhook, type WebhookEndpoint } from './signedWebhook';

/** Makes one attempt per call. The job that sends an event repeats it after a failure. */
export function createWebhookPlatformGateway(endpoint: WebhookEndpoint): PlatformGateway {
  return {
    sendEvent: ({ id, ...payload }) =>
      sendWebhook(endpoint, deriveWebhookId(payload.businessId, id), payload),
  };
}
