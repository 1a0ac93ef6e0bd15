import type { NoticeErrorDetails } from '../../../contracts/notices/errors';
import { MAX_ACTIVE_NOTICE_COUNT } from '../../../contracts/notices/models';
import type { ErrorMessages } from './errorMessages';

export const noticeErrorMessages: ErrorMessages<NoticeErrorDetails> = {
  no_notice_recipients: 'Notices go to staff members, and this shop has none yet.',
  too_many_notices: `The tills show up to ${MAX_ACTIVE_NOTICE_COUNT} notices. Withdraw one first.`,
  not_notice_recipient: "This notice doesn't need an answer from you.",
  notice_withdrawn: 'This notice has been withdrawn.',
};
