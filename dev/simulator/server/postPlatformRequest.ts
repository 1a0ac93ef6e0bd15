import { postSignedJson } from '../../../functions/src/adapters/signedWebhook';
import { PLATFORM_API_SECRET, PLATFORM_API_URL } from '../../environment';

const MAX_ATTEMPT_COUNT = 3;

/** Signs and sends one request. Like the platform, it repeats the same id after a timeout. */
export async function postPlatformRequest(
  requestId: string,
  envelope: { type: string; businessId: string; data: unknown },
): Promise<Response> {
  const endpoint = { url: PLATFORM_API_URL, secret: PLATFORM_API_SECRET };
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await postSignedJson(endpoint, requestId, envelope);
    } catch (error) {
      const isTimeout = error instanceof DOMException && error.name === 'TimeoutError';
      if (!isTimeout || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
