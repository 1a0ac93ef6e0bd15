import type { Transaction } from 'firebase-admin/firestore';
import { SECOND_MS } from '../../../../contracts/durations';
import { getTimestamp } from '../../database/documents';
import type { BusinessContext, Dependencies } from '../../dependencies';
import { getTranscriptionTasks, type TranscriptionTask } from './collections';

/** The longest timeout that a Firestore trigger allows. */
export const TRANSCRIPTION_TIMEOUT_SEC = 540;

export function enqueueTranscription(
  context: BusinessContext,
  transaction: Transaction,
  minutesId: string,
  partIndex: number,
): void {
  transaction.create(getTranscriptionTasks(context).doc(), {
    businessId: context.businessId,
    minutesId,
    partIndex,
    attemptCount: 0,
    leaseExpiresAt: null,
  });
}

/**
 * Leases the task for one function timeout and counts the attempt. Resolves to undefined if the
 * task is finished. Rejects during another lease, so that the event is delivered again later.
 */
export function claimTranscription(
  dependencies: Dependencies,
  taskId: string,
): Promise<TranscriptionTask | undefined> {
  const { clock, firestore } = dependencies;
  const taskRef = getTranscriptionTasks(dependencies).doc(taskId);
  return firestore.runTransaction(async transaction => {
    const task = (await transaction.get(taskRef)).data();
    if (!task) {
      return undefined;
    }
    if (task.leaseExpiresAt && task.leaseExpiresAt.toMillis() > clock.getTimeMs()) {
      throw new Error(`Transcription task "${taskId}" is leased by another run`);
    }
    const claimedTask = {
      ...task,
      attemptCount: task.attemptCount + 1,
      leaseExpiresAt: getTimestamp(clock, TRANSCRIPTION_TIMEOUT_SEC * SECOND_MS),
    };
    transaction.set(taskRef, claimedTask);
    return claimedTask;
  });
}
