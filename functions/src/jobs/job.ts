import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { getCollection, getTimestamp } from '../database/documents';
import type { BusinessContext, Dependencies } from '../dependencies';

/**
 * Work that follows a transaction. A job runs at least once, in any order relative to other jobs,
 * and again after it throws, so `run` must be safe to repeat.
 */
export interface Job<Payload> {
  name: string;
  run(payload: Payload, context: JobContext): Promise<void>;
}

export interface JobContext extends BusinessContext {
  failedAttemptCount: number;
}

export interface StoredJob {
  name: string;
  businessId: string;
  payload: unknown;
  runAt: Timestamp;
  failedAttemptCount: number;
}

export function getJobs({ firestore }: Dependencies) {
  return getCollection<StoredJob>(firestore, 'jobs');
}

/** Stores the job in `transaction`, so that it exists if and only if the transaction commits. */
export function enqueueJob<Payload>(
  context: BusinessContext,
  transaction: Transaction,
  job: Job<Payload>,
  payload: Payload,
  runAt: Timestamp = getTimestamp(context.clock),
): void {
  transaction.create(getJobs(context).doc(), {
    name: job.name,
    businessId: context.businessId,
    payload,
    runAt,
    failedAttemptCount: 0,
  });
}
