import type { User } from '../account/models';
import { isManagerRole } from '../roles';
import type { Conversation } from './models';

/** Returns true if `user` may close, hand back or transfer `conversation`. */
export function canManageConversation(
  conversation: Pick<Conversation, 'assigneeId'>,
  user: Pick<User, 'id' | 'role'>,
): boolean {
  return !isAssignedToColleague(conversation, user.id) || isManagerRole(user.role);
}

export function isAssignedToColleague(
  { assigneeId }: Pick<Conversation, 'assigneeId'>,
  userId: string,
): boolean {
  return assigneeId !== null && assigneeId !== userId;
}
