import { AppError } from '../../../contracts/errors';
import { MAX_ACTIVE_NOTICE_COUNT } from '../../../contracts/notices/models';
import { getMembersQuery } from '../account/collections';
import type { ActionHandler } from '../actions/actionHandler';
import { getTimestamp } from '../database/documents';
import { notifyUsers } from '../notifications/notifyUsers';
import { getActiveNoticesQuery, getNotices } from './collections';

export const createNotice: ActionHandler<'createNotice'> = ({ noticeId, title, body }, context) =>
  context.firestore.runTransaction(async transaction => {
    const noticeRef = getNotices(context).doc(noticeId);
    const [existing, staff, activeNotices] = await Promise.all([
      transaction.get(noticeRef),
      transaction.get(getMembersQuery(context).where('role', '==', 'staff')),
      transaction.get(getActiveNoticesQuery(context)),
    ]);
    if (existing.exists) {
      return;
    }
    if (staff.empty) {
      throw new AppError({ code: 'no_notice_recipients' });
    }
    if (activeNotices.size >= MAX_ACTIVE_NOTICE_COUNT) {
      throw new AppError({ code: 'too_many_notices' });
    }

    const authorId = context.user.id;
    const recipientIds = staff.docs.map(member => member.id);
    transaction.create(noticeRef, {
      id: noticeId,
      authorId,
      title,
      body,
      state: 'active',
      recipientIds,
      ackUserIds: [],
      createdAt: getTimestamp(context.clock),
      finishedAt: null,
    });
    notifyUsers(context, transaction, recipientIds, {
      id: `notice.${noticeId}`,
      kind: 'notice',
      title: `Notice: ${title}`,
      body,
      target: { type: 'notice', id: noticeId },
      authorId,
    });
  });
