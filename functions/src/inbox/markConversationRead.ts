import { isAssignedToColleague } from '../../../contracts/inbox/permissions';
import type { ActionHandler } from '../actions/actionHandler';
import { updateThread } from './thread';

/** A colleague who reads an assigned conversation leaves it unread for its assignee. */
export const markConversationRead: ActionHandler<'markConversationRead'> = (
  { conversationId },
  context,
) =>
  updateThread(context, conversationId, ({ conversation }) => {
    if (!isAssignedToColleague(conversation, context.user.id)) {
      conversation.unreadCount = 0;
    }
  });
