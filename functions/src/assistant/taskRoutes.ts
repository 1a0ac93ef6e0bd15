import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema } from '../../../contracts/ids';
import { getUsers } from '../account/collections';
import { getTimestamp } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { notifyUsers } from '../notifications/notifyUsers';
import { PlatformError } from '../platform/platformError';
import { definePlatformRoute } from '../platform/platformRoute';
import { getAssistantTasks, type StoredAssistantTask } from './collections';

/** Control and bidirectional characters, which can make a text read as another. Allows line breaks and tabs. */
const HIDDEN_CHARACTER_PATTERN = /[^\P{Cc}\n\r\t]|[\u202a-\u202e\u2066-\u2069]/u;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      text => !HIDDEN_CHARACTER_PATTERN.test(text),
      'Expected no control or bidirectional formatting characters',
    );
}

const taskKeySchema = z.object({ memberId: idSchema, taskId: idSchema });
type TaskKey = z.output<typeof taskKeySchema>;

/** Reads the task's document, which may not exist, if `memberId` belongs to the business. */
async function readTask(
  context: BusinessContext,
  transaction: Transaction,
  { memberId, taskId }: TaskKey,
) {
  const member = await transaction.get(getUsers(context).doc(memberId));
  if (member.data()?.businessId !== context.businessId) {
    throw new PlatformError(404, 'unknown_member', `The business has no member "${memberId}"`);
  }
  const snapshot = await transaction.get(getAssistantTasks(context, memberId).doc(taskId));
  return { taskRef: snapshot.ref, task: snapshot.data() };
}

function requireTask(task: StoredAssistantTask | undefined, { memberId, taskId }: TaskKey) {
  if (!task) {
    throw new PlatformError(404, 'unknown_task', `Member "${memberId}" has no task "${taskId}"`);
  }
  return task;
}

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
