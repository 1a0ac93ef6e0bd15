import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { postSignedJson, type WebhookEndpoint } from '../../functions/src/adapters/signedWebhook';
import { parseEnvironment, webhookSecretSchema } from '../../functions/src/settings';

/** The function's own timeout. The first requests to a new deployment wait for a cold start. */
const REQUEST_TIMEOUT_MS = 60_000;

const environmentSchema = z.object({
  // Requests may carry passwords, so plain HTTP is accepted on loopback only.
  PLATFORM_API_URL: z
    .url()
    .regex(/^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)[:/])/, 'Expected an HTTPS URL'),
  PLATFORM_API_SECRET: webhookSecretSchema,
});

export function parsePlatformEndpoint(
  environment: Record<string, string | undefined>,
): WebhookEndpoint {
  const settings = parseEnvironment(environmentSchema, environment);
  return { url: settings.PLATFORM_API_URL, secret: settings.PLATFORM_API_SECRET };
}

/** Rejects unless `url` is a running platform API. */
export async function checkPlatformHealth({ url }: WebhookEndpoint): Promise<void> {
  const { status } = await fetch(url, {
    method: 'HEAD',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error: Error) => {
    throw new Error(`PLATFORM_API_URL ${url} is unreachable: ${error.cause ?? error}`);
  });
  if (status !== 204) {
    throw new Error(`PLATFORM_API_URL ${url} answered HEAD with status ${status}, expected 204`);
  }
}

/** Sends one signed request, and rejects with the response's status and body unless it succeeds. */
export async function callPlatform(
  endpoint: WebhookEndpoint,
  envelope: { type: string; businessId: string; data: object },
): Promise<void> {
  const response = await postSignedJson(endpoint, randomUUID(), envelope, REQUEST_TIMEOUT_MS);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}: ${body}`);
  }
}
