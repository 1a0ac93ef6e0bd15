import { getTimestamp } from '../../database/documents';
import { PlatformError } from '../../platform/platformError';
import { definePlatformRoute } from '../../platform/platformRoute';
import { readTask, requireTask } from './readTask';
import { createTextSchema, taskKeySchema } from './schemas';

export const completeTaskRoute = definePlatformRoute({
  schema: taskKeySchema.extend({ result: createTextSchema(500).optional() }),
  handle: ({ result = null, ...key }, context) =>
    context.firestore.runTransaction(async transaction => {
      const { taskRef, task } = await readTask(context, transaction, key);
      const { state } = requireTask(task, key);
      if (state === 'approved') {
        transaction.update(taskRef, {
          state: 'done',
          result,
          completedAt: getTimestamp(context.clock),
        });
      } else if (state !== 'done') {
        throw new PlatformError(409, 'task_not_approved', `Task "${key.taskId}" is ${state}`);
      }
    }),
});
