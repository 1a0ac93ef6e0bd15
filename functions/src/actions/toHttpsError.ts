import * as logger from 'firebase-functions/logger';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';
import { AppError, type ErrorDetails } from '../../../contracts/errors';

const STATUS_BY_CODE: Partial<Record<ErrorDetails['code'], FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  not_member: 'permission-denied',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  invalid_input: 'invalid-argument',
};

/** Passes an expected refusal to the phone with its details. Any other error is logged and hidden. */
export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_CODE[error.details.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, error.details);
  }
  logger.error('Action failed', error);
  return new HttpsError('internal', 'Internal error', { code: 'internal' } satisfies ErrorDetails);
}
