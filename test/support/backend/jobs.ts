import type { BusinessContext } from '../../../functions/src/dependencies';
import { getJobs } from '../../../functions/src/jobs/job';
import { processJob } from '../../../functions/src/jobs/processJob';
import type { TestShop } from './testShop';

/** Returns the business's stored jobs, earliest first. */
export async function listJobs(context: BusinessContext) {
  const { docs } = await getJobs(context).where('businessId', '==', context.businessId).get();
  return docs
    .sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis())
    .map(document => ({ id: document.id, ...document.data() }))
    .sort((first, second) => first.runAt.toMillis() - second.runAt.toMillis());
}

/** Attempts each due job once, including the jobs that those jobs enqueue. */
export async function runDueJobs(context: BusinessContext): Promise<void> {
  const attemptedJobIds = new Set<string>();
  for (;;) {
    const dueJob = (await listJobs(context)).find(
      job => job.runAt.toMillis() <= context.clock.getTimeMs() && !attemptedJobIds.has(job.id),
    );
    if (!dueJob) {
      return;
    }
    attemptedJobIds.add(dueJob.id);
    await processJob(context, dueJob.id);
  }
}

export async function advanceTimeAndRunJobs(shop: TestShop, durationMs: number): Promise<void> {
  shop.clock.advanceTime(durationMs);
  await shop.runDueJobs();
}
