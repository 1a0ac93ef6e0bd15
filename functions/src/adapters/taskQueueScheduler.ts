import { getFunctions } from 'firebase-admin/functions';
import { DAY_MS } from '../../../contracts/durations';
import type { TaskScheduler } from '../ports/taskScheduler';

/** Cloud Tasks refuses a time over 30 days ahead. A job that runs too early schedules itself again. */
const MAX_DELAY_MS = 29 * DAY_MS;

/** Schedules jobs on the Cloud Tasks queue of the `runScheduledJob` function. */
export function createTaskQueueScheduler(region: string): TaskScheduler {
  const queue = getFunctions().taskQueue(`locations/${region}/functions/runScheduledJob`);
  return {
    scheduleJob(jobId, runAtMs) {
      const scheduleTime = new Date(Math.min(runAtMs, Date.now() + MAX_DELAY_MS));
      return queue.enqueue({ jobId }, { scheduleTime });
    },
  };
}
