export interface TaskScheduler {
  /** Causes `processJob(jobId)` to be called at least once, at `runAtMs` or later. */
  scheduleJob(jobId: string, runAtMs: number): Promise<void>;
}
