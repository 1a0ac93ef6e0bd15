import { getFunctions } from 'firebase-admin/functions';
import type { TaskScheduler } from '../ports/taskScheduler';

/** Schedules jobs on the Cloud Tasks queue of the `runScheduledJob` function. */
export function createTaskQueueScheduler(region: string): TaskScheduler {
  const queue = getFunctions().taskQueue(`locations/${region}/functions/runScheduledJob`);
  return {
    scheduleJob: (jobId, runAtMs) => queue.enqueue({ jobId }, { scheduleTime: new Date(runAtMs) }),
  };
}
