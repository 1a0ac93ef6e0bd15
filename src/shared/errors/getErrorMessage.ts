import type { ErrorDetails } from '../../../contracts/errors';
import { accountErrorMessages } from './accountErrorMessages';
import { assistantErrorMessages } from './assistantErrorMessages';
import { callsErrorMessages } from './callsErrorMessages';
import type { ErrorMessages } from './errorMessages';
import { inboxErrorMessages } from './inboxErrorMessages';
import { minutesErrorMessages } from './minutesErrorMessages';
import { noticeErrorMessages } from './noticeErrorMessages';
import { pocketErrorMessages } from './pocketErrorMessages';
import { shopErrorMessages } from './shopErrorMessages';
import { teamErrorMessages } from './teamErrorMessages';

const errorMessages: ErrorMessages<ErrorDetails> = {
  offline: "You're offline",
  unavailable: "Tillside can't be reached. Check your connection and try again.",
  internal: 'Something went wrong. Please try again.',
  unauthenticated: 'Please sign in again.',
  not_member: 'This app needs a business account',
  forbidden: "Your role doesn't have access to this.",
  not_found: "That's no longer there.",
  invalid_input: ({ issues }) => issues[0]?.message ?? 'Check what you entered.',
  already_attached: 'That has already been sent.',
  upload_refused: 'The upload was refused. Try again, or choose another file.',
  upload_failed: "The upload didn't finish. Try again.",
  ...accountErrorMessages,
  ...callsErrorMessages,
  ...inboxErrorMessages,
  ...teamErrorMessages,
  ...pocketErrorMessages,
  ...minutesErrorMessages,
  ...shopErrorMessages,
  ...noticeErrorMessages,
  ...assistantErrorMessages,
};

type UntypedMessage = string | ((details: ErrorDetails) => string) | undefined;

export function getErrorMessage(details: ErrorDetails): string {
  // A newer server can send a code that this version does not have.
  const message =
    (errorMessages[details.code] as UntypedMessage) ?? getErrorMessage({ code: 'internal' });
  return typeof message === 'string' ? message : message(details);
}
