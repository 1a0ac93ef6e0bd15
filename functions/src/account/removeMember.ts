import { z } from 'zod';
import { idSchema } from '../../../contracts/ids';
import { releaseCallsJob } from '../calls/releaseCalls';
import type { BusinessContext } from '../dependencies';
import { releaseConversationsJob } from '../inbox/releaseConversations';
import { enqueueJob } from '../jobs/job';
import { removeNoticeRecipientJob } from '../notices/removeNoticeRecipient';
import { definePlatformRoute } from '../platform/platformRoute';
import { findMember, getPushTokens, getUsers } from './collections';
import { scheduleFormerMemberErasure } from './deletion/eraseFormerMemberData';
import { unregisterPushToken } from './syncPushToken';

/**
 * Ends the membership, deletes the sign-in and the user's subcollections, and schedules the erasure
 * of their minutes and documents. Does nothing if `userId` is not a member of the business.
 */
export async function removeMember(context: BusinessContext, userId: string): Promise<void> {
  const user = await findMember(context, userId);
  if (!user) {
    return;
  }
  const userRef = getUsers(context).doc(userId);
  // The Auth user is deleted first: while the membership exists, a repeated request completes the removal.
  await context.auth.deleteUsers([userId]);
  await context.firestore.runTransaction(async transaction => {
    const pushTokens = await transaction.get(getPushTokens(context).where('userId', '==', userId));
    await scheduleFormerMemberErasure(context, transaction, user);
    pushTokens.forEach(token => unregisterPushToken(context, transaction, token.id));
    transaction.delete(userRef);
    enqueueJob(context, transaction, releaseCallsJob, { userId });
    enqueueJob(context, transaction, releaseConversationsJob, { userId });
    enqueueJob(context, transaction, removeNoticeRecipientJob, { userId });
  });
  await context.firestore.recursiveDelete(userRef);
}

export const removeMemberRoute = definePlatformRoute({
  schema: z.object({ memberId: idSchema }),
  handle: ({ memberId }, context) => removeMember(context, memberId),
});
