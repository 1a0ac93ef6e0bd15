export type NoticeErrorDetails =
  | { code: 'no_notice_recipients' }
  | { code: 'too_many_notices' }
  | { code: 'not_notice_recipient' }
  | { code: 'notice_withdrawn' };
