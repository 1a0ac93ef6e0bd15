import { definePlatformRoute } from '../../platform/platformRoute';
import { readTask, requireTask } from './readTask';
import { taskKeySchema } from './schemas';

export const getTaskRoute = definePlatformRoute({
  schema: taskKeySchema,
  isQuery: true,
  handle: (key, context) =>
    context.firestore.runTransaction(
      async transaction => {
        const { task } = await readTask(context, transaction, key);
        const { state, action } = requireTask(task, key);
        return { state, action };
      },
      { readOnly: true },
    ),
});
