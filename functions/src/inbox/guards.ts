import { AppError } from '../../../contracts/errors';
import { canManageConversation } from '../../../contracts/inbox/permissions';
import { getReplyWindowRemainingMs } from '../../../contracts/inbox/replyWindow';
import { getUsers } from '../account/collections';
import type { ActionContext } from '../actions/actionHandler';
import type { BusinessContext } from '../dependencies';
import type { StoredConversation } from './collections';

/** Throws `conversation_taken` with the assignee's name, or `not_assignee` if there is no assignee. */
export async function rejectNonAssignee(
  context: ActionContext,
  { assigneeId }: StoredConversation,
): Promise<never> {
  if (assigneeId === null) {
    throw new AppError({ code: 'not_assignee' });
  }
  const assignee = (await getUsers(context).doc(assigneeId).get()).data();
  throw new AppError({ code: 'conversation_taken', assigneeName: assignee?.displayName ?? null });
}

export async function assertCanManage(
  context: ActionContext,
  conversation: StoredConversation,
): Promise<void> {
  if (!canManageConversation(conversation, context.user)) {
    await rejectNonAssignee(context, conversation);
  }
}

export function isReplyWindowOpen(
  { clock }: BusinessContext,
  { channel, lastCustomerMessageAt }: StoredConversation,
): boolean {
  return (
    getReplyWindowRemainingMs(
      channel,
      lastCustomerMessageAt?.toMillis() ?? null,
      clock.getTimeMs(),
    ) > 0
  );
}

/** Throws unless the caller is the assignee and the reply window is open. */
export async function assertCanReply(
  context: ActionContext,
  conversation: StoredConversation,
): Promise<void> {
  if (conversation.assigneeId !== context.user.id) {
    await rejectNonAssignee(context, conversation);
  }
  if (!isReplyWindowOpen(context, conversation)) {
    throw new AppError({ code: 'reply_window_closed' });
  }
}
