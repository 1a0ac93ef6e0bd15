import type { ActionHandler } from '../actions/actionHandler';
import { assertCanManage } from './guards';
import { updateThread } from './thread';

export const handBackConversation: ActionHandler<'handBackConversation'> = (
  { conversationId },
  context,
) =>
  updateThread(context, conversationId, async thread => {
    await assertCanManage(context, thread.conversation);
    if (thread.conversation.status === 'staff') {
      thread.setStatus('ai');
      thread.addEvent('handed_back', context.user.id);
    }
  });
