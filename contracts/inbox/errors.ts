export type InboxErrorDetails =
  | { code: 'conversation_taken'; assigneeName: string | null }
  | { code: 'not_assignee' }
  | { code: 'reply_window_closed' }
  | { code: 'colleague_not_found' };
