import { getTimestamp } from '../../database/documents';
import { notifyUsers } from '../../notifications/notifyUsers';
import { PlatformError } from '../../platform/platformError';
import { definePlatformRoute } from '../../platform/platformRoute';
import { readTask } from './readTask';
import { createTextSchema, taskKeySchema } from './schemas';

export const proposeTaskRoute = definePlatformRoute({
  schema: taskKeySchema.extend({
    computerName: createTextSchema(80),
    description: createTextSchema(200),
    action: createTextSchema(2000),
  }),
  handle: (proposal, context) =>
    context.firestore.runTransaction(async transaction => {
      const { memberId, taskId, computerName, description, action } = proposal;
      const { taskRef, task } = await readTask(context, transaction, proposal);
      if (task) {
        // Otherwise an approval of one action could be taken for an approval of another.
        if (task.action !== action || task.computerName !== computerName) {
          const message = `Task "${taskId}" exists with another action or computerName`;
          throw new PlatformError(409, 'task_conflict', message);
        }
        return;
      }
      transaction.create(taskRef, {
        id: taskId,
        userId: memberId,
        computerName,
        description,
        action,
        state: 'pending',
        result: null,
        createdAt: getTimestamp(context.clock),
        decidedAt: null,
        completedAt: null,
      });
      notifyUsers(context, transaction, [memberId], {
        id: `assistant_task.${taskId}`,
        kind: 'assistant_task',
        title: `${computerName} needs your approval`,
        body: description,
        target: { type: 'assistantTask', id: taskId },
      });
    }),
});
