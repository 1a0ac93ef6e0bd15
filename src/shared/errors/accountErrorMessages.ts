import type { AccountErrorDetails } from '../../../contracts/account/errors';
import type { ErrorMessages } from './errorMessages';

export const accountErrorMessages: ErrorMessages<AccountErrorDetails> = {
  wrong_credentials: "That password doesn't match the e-mail address.",
  too_many_attempts: 'Too many attempts. Wait a few minutes, or reset your password.',
  password_required: 'Enter your password again to continue.',
  grace_period_ended: 'The 14 days have ended, so the deletion can no longer be cancelled.',
};
