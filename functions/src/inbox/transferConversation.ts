import { AppError } from '../../../contracts/errors';
import { isManagerRole } from '../../../contracts/roles';
import { findMember } from '../account/collections';
import type { ActionHandler } from '../actions/actionHandler';
import { notifyUsers } from '../notifications/notifyUsers';
import { rejectNonAssignee } from './guards';
import { updateThread } from './thread';

export const transferConversation: ActionHandler<'transferConversation'> = (
  { conversationId, assigneeId },
  context,
) =>
  updateThread(context, conversationId, async thread => {
    const { conversation, transaction } = thread;
    const { user } = context;
    if (conversation.assigneeId === assigneeId) {
      return;
    }
    if (conversation.assigneeId !== user.id && !isManagerRole(user.role)) {
      await rejectNonAssignee(context, conversation);
    }
    if (!(await findMember(context, assigneeId, transaction))) {
      throw new AppError({ code: 'colleague_not_found' });
    }

    thread.setStatus('staff', assigneeId);
    thread.addEvent('transferred', assigneeId);
    if (assigneeId !== user.id) {
      notifyUsers(context, transaction, [assigneeId], {
        id: `transfer.${conversationId}.${conversation.statusChangedAt.toMillis()}`,
        kind: 'customer_reply',
        title: `${user.displayName} passed ${conversation.customerName} to you`,
        body: conversation.lastMessagePreview,
        target: { type: 'conversation', id: conversationId },
        authorId: user.id,
      });
    }
  });
