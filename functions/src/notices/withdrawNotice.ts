import type { ActionHandler } from '../actions/actionHandler';
import { getTimestamp, requireData } from '../database/documents';
import { getNotices } from './collections';

/** Does nothing to a notice that has already left the tills. */
export const withdrawNotice: ActionHandler<'withdrawNotice'> = ({ noticeId }, context) =>
  context.firestore.runTransaction(async transaction => {
    const noticeRef = getNotices(context).doc(noticeId);
    if (requireData(await transaction.get(noticeRef)).state === 'active') {
      transaction.update(noticeRef, {
        state: 'withdrawn',
        finishedAt: getTimestamp(context.clock),
      });
    }
  });
