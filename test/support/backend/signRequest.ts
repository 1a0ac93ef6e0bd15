import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { PLATFORM_API_SECRET } from '../../../dev/environment';
import type { PlatformRequest } from '../../../functions/src/platform/verifyRequest';

export interface SigningOptions {
  eventId?: string;
  secret?: string;
  signedAt?: Date;
}

/** Returns the request that the platform would send with `body`. */
export function signRequest(
  body: string,
  {
    eventId = randomUUID(),
    secret = PLATFORM_API_SECRET,
    signedAt = new Date(),
  }: SigningOptions = {},
): PlatformRequest {
  return {
    method: 'POST',
    rawBody: Buffer.from(body),
    headers: {
      'webhook-id': eventId,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(eventId, signedAt, body),
    },
  };
}
