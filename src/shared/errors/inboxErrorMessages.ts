import type { InboxErrorDetails } from '../../../contracts/inbox/errors';
import type { ErrorMessages } from './errorMessages';

export const inboxErrorMessages: ErrorMessages<InboxErrorDetails> = {
  conversation_taken: ({ assigneeName }) => `Taken by ${assigneeName ?? 'a colleague'}`,
  not_assignee: 'Take over the conversation first.',
  reply_window_closed:
    "Not sent: it's over 24 hours since the customer last wrote. Your draft is kept.",
  colleague_not_found: 'That colleague has left the shop.',
};
