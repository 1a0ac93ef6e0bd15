import type { IncomingHttpHeaders } from 'node:http';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { MEGABYTE } from '../../../contracts/media';
import { PlatformError } from './platformError';

const MAX_BODY_BYTES = 8 * MEGABYTE;

export interface PlatformRequest {
  method: string;
  headers: IncomingHttpHeaders;
  rawBody?: Buffer;
}

/** Checks the size, signature and timestamp of `request`, and returns its id and JSON body. */
export function verifyRequest(
  secret: string,
  { headers, rawBody = Buffer.alloc(0) }: PlatformRequest,
): { eventId: string; payload: unknown } {
  if (rawBody.length > MAX_BODY_BYTES) {
    throw new PlatformError(
      413,
      'body_too_large',
      `The body has ${rawBody.length} bytes; the limit is ${MAX_BODY_BYTES}`,
    );
  }
  try {
    const payload = new Webhook(secret).verify(rawBody, headers as Record<string, string>);
    return { eventId: String(headers['webhook-id']), payload };
  } catch (error) {
    if (error instanceof WebhookVerificationError) {
      throw new PlatformError(401, 'verification_failed', error.message);
    }
    if (error instanceof SyntaxError) {
      throw new PlatformError(400, 'invalid_json', 'The body is not valid JSON');
    }
    throw error;
  }
}
