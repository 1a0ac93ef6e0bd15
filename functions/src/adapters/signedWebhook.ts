import { createHash } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

const REQUEST_TIMEOUT_MS = 10_000;

export interface WebhookEndpoint {
  url: string;
  secret: string;
}

/**
 * Returns a webhook id for `eventId`, which is unique only within the business or user `scopeId`.
 * It is a hash because a dot, which `eventId` may contain, separates the parts of the signed content.
 */
export function deriveWebhookId(scopeId: string, eventId: string): string {
  return createHash('sha256').update(`${scopeId}/${eventId}`).digest('hex');
}

/** Posts `payload` as JSON with the headers that Standard Webhooks specifies. */
export function postSignedJson(
  { url, secret }: WebhookEndpoint,
  webhookId: string,
  payload: object,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  const body = JSON.stringify(payload);
  const now = new Date();
  return fetch(url, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': webhookId,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(webhookId, now, body),
    },
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
}

/** Sends one webhook and rejects unless the response status is 2xx. */
export async function sendWebhook(
  endpoint: WebhookEndpoint,
  webhookId: string,
  payload: { type: string; businessId?: string; data: object },
): Promise<void> {
  const response = await postSignedJson(endpoint, webhookId, payload);
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`Webhook "${payload.type}" failed with HTTP status ${response.status}`);
  }
}
