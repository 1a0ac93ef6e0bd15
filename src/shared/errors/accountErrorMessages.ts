import type { AccountErrorDetails } from '../../../contracts/account/errors';
import type { ErrorMessages } from './errorMessages';

export const accountErrorMessages: ErrorMessages<AccountErrorDetails> = {
  wrong_credentials: "That e-mail and password don't match.",
  too_many_attempts: 'Too many attempts. Wait a few minutes, or reset your password.',
};
