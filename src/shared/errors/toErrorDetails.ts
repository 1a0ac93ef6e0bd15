import { AppError, type ErrorDetails } from '../../../contracts/errors';
import { FileTransferError } from '../../services/device/files';

/** Classifies anything thrown. An unexpected error is logged and becomes `internal`. */
export function toErrorDetails(error: unknown): ErrorDetails {
  if (error instanceof AppError) {
    return error.details;
  }
  if (error instanceof FileTransferError) {
    return { code: error.reason === 'refused' ? 'upload_refused' : 'upload_failed' };
  }
  console.error(error);
  return { code: 'internal' };
}
