import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../contracts/errors';
import type { ActionHandler } from '../actions/actionHandler';
import { requireData } from '../database/documents';
import { getNotices } from './collections';
import { getCompletionFields } from './getCompletionFields';

/** Acknowledges for the caller only. The last acknowledgement takes the notice off the tills. */
export const acknowledgeNotice: ActionHandler<'acknowledgeNotice'> = ({ noticeId }, context) =>
  context.firestore.runTransaction(async transaction => {
    const userId = context.user.id;
    const noticeRef = getNotices(context).doc(noticeId);
    const { state, recipientIds, ackUserIds } = requireData(await transaction.get(noticeRef));
    if (ackUserIds.includes(userId)) {
      return;
    }
    if (!recipientIds.includes(userId)) {
      throw new AppError({ code: 'not_notice_recipient' });
    }
    if (state === 'withdrawn') {
      throw new AppError({ code: 'notice_withdrawn' });
    }
    transaction.update(noticeRef, {
      ackUserIds: FieldValue.arrayUnion(userId),
      ...getCompletionFields(context.clock, { recipientIds, ackUserIds: [...ackUserIds, userId] }),
    });
  });
