import type { AccountErrorDetails } from './account/errors';
import type { AssistantErrorDetails } from './assistant/errors';
import type { CallsErrorDetails } from './calls/errors';
import type { InboxErrorDetails } from './inbox/errors';
import type { NoticeErrorDetails } from './notices/errors';
import type { PocketErrorDetails } from './pocket/errors';
import type { MinutesErrorDetails } from './pocket/minutes/errors';
import type { ShopErrorDetails } from './shop/errors';
import type { TeamErrorDetails } from './team/errors';

export interface InputIssue {
  path: string;
  message: string;
}

export type CommonErrorDetails =
  | { code: 'offline' }
  | { code: 'unavailable' }
  | { code: 'internal' }
  | { code: 'unauthenticated' }
  | { code: 'not_member' }
  | { code: 'forbidden' }
  | { code: 'not_found' }
  | { code: 'invalid_input'; issues: InputIssue[] }
  | { code: 'already_attached' }
  | { code: 'upload_refused' }
  | { code: 'upload_failed' };

/** An expected failure: a code and its data. The app turns it into the user's words. */
export type ErrorDetails =
  | CommonErrorDetails
  | AccountErrorDetails
  | CallsErrorDetails
  | InboxErrorDetails
  | TeamErrorDetails
  | PocketErrorDetails
  | MinutesErrorDetails
  | ShopErrorDetails
  | NoticeErrorDetails
  | AssistantErrorDetails;

export class AppError extends Error {
  constructor(readonly details: ErrorDetails) {
    super(`Request failed with code "${details.code}"`);
    this.name = 'AppError';
  }
}

export function hasErrorCode<Code extends ErrorDetails['code']>(
  error: unknown,
  code: Code,
): error is AppError & { details: { code: Code } } {
  return error instanceof AppError && error.details.code === code;
}
