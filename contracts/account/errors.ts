export type AccountErrorDetails = { code: 'wrong_credentials' } | { code: 'too_many_attempts' };
