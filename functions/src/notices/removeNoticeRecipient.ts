import { findMember } from '../account/collections';
import { listData } from '../database/documents';
import type { Job } from '../jobs/job';
import { getActiveNoticesQuery, getNotices } from './collections';
import { getCompletionFields } from './getCompletionFields';

/** Stops counting a user who is no longer staff in each active notice, which may complete it. */
export const removeNoticeRecipientJob: Job<{ userId: string }> = {
  name: 'removeNoticeRecipient',
  run: ({ userId }, context) =>
    context.firestore.runTransaction(async transaction => {
      if ((await findMember(context, userId, transaction))?.role === 'staff') {
        return;
      }
      const notices = listData(await transaction.get(getActiveNoticesQuery(context)));
      for (const notice of notices.filter(({ recipientIds }) => recipientIds.includes(userId))) {
        const remaining = {
          recipientIds: notice.recipientIds.filter(id => id !== userId),
          ackUserIds: notice.ackUserIds.filter(id => id !== userId),
        };
        transaction.update(getNotices(context).doc(notice.id), {
          ...remaining,
          ...getCompletionFields(context.clock, remaining),
        });
      }
    }),
};
