import type { Transaction } from 'firebase-admin/firestore';
import { requireMember } from '../../account/requireMember';
import type { BusinessContext } from '../../dependencies';
import { PlatformError } from '../../platform/platformError';
import { getAssistantTasks, type StoredAssistantTask } from '../collections';
import type { TaskKey } from './schemas';

/** Reads the task's document, which may not exist. Throws `unknown_member`. */
export async function readTask(
  context: BusinessContext,
  transaction: Transaction,
  { memberId, taskId }: TaskKey,
) {
  await requireMember(context, memberId, transaction);
  const snapshot = await transaction.get(getAssistantTasks(context, memberId).doc(taskId));
  return { taskRef: snapshot.ref, task: snapshot.data() };
}

export function requireTask(task: StoredAssistantTask | undefined, { memberId, taskId }: TaskKey) {
  if (!task) {
    throw new PlatformError(404, 'unknown_task', `Member "${memberId}" has no task "${taskId}"`);
  }
  return task;
}
