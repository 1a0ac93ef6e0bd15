import { SECOND_MS } from '../../../../contracts/durations';
import type { ErrorDetails } from '../../../../contracts/errors';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_SERVER_FAILURE_COUNT = 3;

/** The server was not reached. The message stays pending for as long as that lasts. */
const CONNECTION_ERROR_CODES: ErrorDetails['code'][] = [
  'offline',
  'unavailable',
  'unauthenticated',
];
/** These can be transient. If they persist, the message fails, so that it does not block later ones. */
const SERVER_ERROR_CODES: ErrorDetails['code'][] = ['internal', 'upload_failed'];

/**
 * `errors` holds the error of each attempt to send one message, oldest first. Returns the delay
 * before the next attempt, or undefined if the message has failed.
 */
export function getRetryDelayMs(errors: ErrorDetails[]): number | undefined {
  const otherErrors = errors.filter(({ code }) => !CONNECTION_ERROR_CODES.includes(code));
  const canRetry =
    otherErrors.length < MAX_SERVER_FAILURE_COUNT &&
    otherErrors.every(({ code }) => SERVER_ERROR_CODES.includes(code));
  return canRetry ? Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** (errors.length - 1)) : undefined;
}
