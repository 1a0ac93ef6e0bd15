import type { noticeActions } from '../../../contracts/notices/actions';
import type { ActionHandlers } from '../actions/actionHandler';
import { acknowledgeNotice } from './acknowledgeNotice';
import { createNotice } from './createNotice';
import { listTillNoticesRoute } from './listTillNotices';
import { removeNoticeRecipientJob } from './removeNoticeRecipient';
import { withdrawNotice } from './withdrawNotice';

export const noticeHandlers: ActionHandlers<typeof noticeActions> = {
  acknowledgeNotice,
  createNotice,
  withdrawNotice,
};

export const noticeRoutes = { 'notices.list': listTillNoticesRoute };

export const noticeJobs = [removeNoticeRecipientJob];
