export interface TaskScheduler {
  /** Causes `processJob(jobId)` to be called at least once: at `runAtMs`, or earlier if that is weeks away. */
  scheduleJob(jobId: string, runAtMs: number): Promise<void>;
}
