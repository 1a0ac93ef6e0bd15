export type AccountErrorDetails =
  | { code: 'wrong_credentials' }
  | { code: 'too_many_attempts' }
  | { code: 'password_required' }
  | { code: 'grace_period_ended' };
