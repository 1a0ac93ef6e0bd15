import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { AppError, type ErrorDetails } from '../../../../contracts/errors';

const DETAILS_BY_FIREBASE_CODE: Record<string, ErrorDetails> = {
  'auth/invalid-credential': { code: 'wrong_credentials' },
  'auth/invalid-email': { code: 'wrong_credentials' },
  'auth/user-not-found': { code: 'wrong_credentials' },
  'auth/wrong-password': { code: 'wrong_credentials' },
  'auth/user-disabled': { code: 'not_member' },
  'auth/too-many-requests': { code: 'too_many_attempts' },
  'functions/unauthenticated': { code: 'unauthenticated' },
  'permission-denied': { code: 'forbidden' },
  'failed-precondition': { code: 'internal' },
  unauthenticated: { code: 'unauthenticated' },
};

/** A Firebase error that is neither a refusal by our server nor listed above is a transport failure. */
export function getFirebaseErrorDetails(error: FirebaseError): ErrorDetails {
  if (error instanceof FunctionsError && error.details) {
    return error.details as ErrorDetails;
  }
  return DETAILS_BY_FIREBASE_CODE[error.code] ?? { code: 'unavailable' };
}

export function rethrowAsAppError(error: unknown): never {
  throw error instanceof FirebaseError ? new AppError(getFirebaseErrorDetails(error)) : error;
}
