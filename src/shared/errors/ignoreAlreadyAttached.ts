import { hasErrorCode } from '../../../contracts/errors';

/**
 * Rethrows any upload error but `already_attached`, which means that an earlier attempt created the
 * message and its response was lost.
 */
export function ignoreAlreadyAttached(error: unknown): void {
  if (!hasErrorCode(error, 'already_attached')) {
    throw error;
  }
}
