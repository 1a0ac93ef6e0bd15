import { AppError } from '../../../contracts/errors';
import type { ActionHandler } from '../actions/actionHandler';
import { getTimestamp, requireData } from '../database/documents';
import { sendPlatformEvent } from '../platform/sendPlatformEvent';
import { getAssistantTasks } from './collections';

/** The task is looked up under the caller, so no role can reach another user's. */
export const decideAssistantTask: ActionHandler<'decideAssistantTask'> = (
  { taskId, decision },
  context,
) =>
  context.firestore.runTransaction(async transaction => {
    const memberId = context.user.id;
    const taskRef = getAssistantTasks(context, memberId).doc(taskId);
    const { state } = requireData(await transaction.get(taskRef));
    if (state !== 'pending') {
      const earlierDecision = state === 'done' ? 'approved' : state;
      if (earlierDecision !== decision) {
        throw new AppError({ code: 'task_already_decided' });
      }
      return;
    }
    transaction.update(taskRef, { state: decision, decidedAt: getTimestamp(context.clock) });
    sendPlatformEvent(context, transaction, {
      id: `assistant_task.decided.${memberId}.${taskId}`,
      type: 'assistant_task.decided',
      data: { memberId, taskId, state: decision },
    });
  });
