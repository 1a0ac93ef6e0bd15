import { isAssignedToColleague } from '../../../contracts/inbox/permissions';
import type { ActionHandler } from '../actions/actionHandler';
import { rejectNonAssignee } from './guards';
import { updateThread } from './thread';

/** The first transaction to commit wins. Every later caller is told who has the conversation. */
export const takeOverConversation: ActionHandler<'takeOverConversation'> = (
  { conversationId },
  context,
) =>
  updateThread(context, conversationId, async thread => {
    const userId = context.user.id;
    if (isAssignedToColleague(thread.conversation, userId)) {
      await rejectNonAssignee(context, thread.conversation);
    }
    if (thread.conversation.assigneeId === null) {
      thread.setStatus('staff', userId);
      thread.addEvent('taken_over', userId);
      thread.conversation.unreadCount = 0;
    }
  });
