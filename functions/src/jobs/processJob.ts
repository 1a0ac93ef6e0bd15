import * as logger from 'firebase-functions/logger';
import { HOUR_MS, SECOND_MS } from '../../../contracts/durations';
import { getTimestamp } from '../database/documents';
import type { Dependencies } from '../dependencies';
import { allJobs } from './allJobs';
import { getJobs, type StoredJob } from './job';

/** With the delays below, a job is attempted for about three days. Its document then stays for inspection. */
const MAX_ATTEMPT_COUNT = 84;

function getRetryDelayMs(failedAttemptCount: number): number {
  return Math.min(HOUR_MS, SECOND_MS * 2 ** (failedAttemptCount - 1));
}

function runJob(
  dependencies: Dependencies,
  { name, businessId, payload, failedAttemptCount }: StoredJob,
) {
  const job = allJobs.find(candidate => candidate.name === name);
  if (!job) {
    throw new Error(`No job is named "${name}"`);
  }
  return job.run(payload, { ...dependencies, businessId, failedAttemptCount });
}

/** Runs a due job and deletes it. A job that is not due, or that throws, is scheduled for later. */
export async function processJob(dependencies: Dependencies, jobId: string): Promise<void> {
  const { clock, taskScheduler } = dependencies;
  const jobRef = getJobs(dependencies).doc(jobId);
  const job = (await jobRef.get()).data();
  if (!job) {
    return;
  }
  if (job.runAt.toMillis() > clock.getTimeMs()) {
    return taskScheduler.scheduleJob(jobId, job.runAt.toMillis());
  }

  try {
    await runJob(dependencies, job);
  } catch (error) {
    const failedAttemptCount = job.failedAttemptCount + 1;
    const fields = { jobId, jobName: job.name, failedAttemptCount, cause: String(error) };
    if (failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      return logger.error('Job abandoned', fields);
    }
    logger.warn('Job failed and will be retried', fields);
    const runAt = getTimestamp(clock, getRetryDelayMs(failedAttemptCount));
    await jobRef.update({ failedAttemptCount, runAt });
    return taskScheduler.scheduleJob(jobId, runAt.toMillis());
  }
  await jobRef.delete();
}
