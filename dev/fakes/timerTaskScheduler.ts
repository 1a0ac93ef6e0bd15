import { setTimeout } from 'node:timers/promises';
import type { TaskScheduler } from '../../functions/src/ports/taskScheduler';

/** The longest delay that setTimeout accepts. A job that runs too early schedules itself again. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Runs each job from a timer in this process. A pending timer does not keep the process alive. */
export function createTimerTaskScheduler(runJob: (jobId: string) => Promise<void>): TaskScheduler {
  return {
    async scheduleJob(jobId, runAtMs) {
      const delayMs = Math.min(MAX_DELAY_MS, Math.max(0, runAtMs - Date.now()));
      setTimeout(delayMs, jobId, { ref: false })
        .then(runJob)
        .catch(error => console.error(`Scheduled job "${jobId}" failed`, error));
    },
  };
}
