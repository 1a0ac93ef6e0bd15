import type { ActionHandler } from '../actions/actionHandler';
import { assertCanManage } from './guards';
import { updateThread } from './thread';

export const closeConversation: ActionHandler<'closeConversation'> = (
  { conversationId },
  context,
) =>
  updateThread(context, conversationId, async thread => {
    await assertCanManage(context, thread.conversation);
    if (thread.conversation.status !== 'closed') {
      thread.setStatus('closed');
      thread.addEvent('closed', context.user.id);
      thread.conversation.unreadCount = 0;
    }
  });
