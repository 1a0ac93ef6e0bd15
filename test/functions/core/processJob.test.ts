import * as logger from 'firebase-functions/logger';
import { HOUR_MS, SECOND_MS } from '../../../contracts/durations';
import { getTimestamp } from '../../../functions/src/database/documents';
import { enqueueJob, getJobs } from '../../../functions/src/jobs/job';
import { processJob } from '../../../functions/src/jobs/processJob';
import { sendPlatformEventJob } from '../../../functions/src/platform/sendPlatformEvent';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

jest.mock('firebase-functions/logger');

const event = { id: 'event-1', type: 'test.created', data: {} };
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

/** Resolves to the id of the new job. */
async function enqueueEvent(delayMs = 0): Promise<string> {
  const runAt = getTimestamp(shop.clock, delayMs);
  await shop.context.firestore.runTransaction(async transaction =>
    enqueueJob(shop.context, transaction, sendPlatformEventJob, event, runAt),
  );
  const [job] = await shop.listJobs();
  return String(job?.id);
}

it('runs a due job', async () => {
  await processJob(shop.context, await enqueueEvent());

  expect(shop.platformGateway.sentEvents).toEqual([{ ...event, businessId: shop.businessId }]);
});

it('deletes a finished job', async () => {
  await processJob(shop.context, await enqueueEvent());

  expect(await shop.listJobs()).toEqual([]);
});

it('ignores a repeated trigger of a finished job', async () => {
  const jobId = await enqueueEvent();
  await processJob(shop.context, jobId);

  await processJob(shop.context, jobId);

  expect(shop.platformGateway.sentEvents).toHaveLength(1);
});

it('schedules a job that is not due', async () => {
  const jobId = await enqueueEvent(HOUR_MS);

  await processJob(shop.context, jobId);

  expect(shop.taskScheduler.scheduleJob).toHaveBeenCalledWith(
    jobId,
    shop.clock.getTimeMs() + HOUR_MS,
  );
});

it('does not run a job that is not due', async () => {
  const jobId = await enqueueEvent(HOUR_MS);

  await processJob(shop.context, jobId);

  expect(shop.platformGateway.sentEvents).toEqual([]);
});

it.each([
  [0, SECOND_MS],
  [3, 8 * SECOND_MS],
  [40, HOUR_MS],
])(
  'schedules a failing job with %i earlier failures %i ms later',
  async (failedAttemptCount, delayMs) => {
    const jobId = await enqueueEvent();
    await getJobs(shop.context).doc(jobId).update({ failedAttemptCount });
    shop.platformGateway.isFailing = true;

    await processJob(shop.context, jobId);

    expect(shop.taskScheduler.scheduleJob).toHaveBeenCalledWith(
      jobId,
      shop.clock.getTimeMs() + delayMs,
    );
  },
);

it('completes a failed job on its retry', async () => {
  await enqueueEvent();
  shop.platformGateway.isFailing = true;
  await shop.runDueJobs();
  shop.platformGateway.isFailing = false;

  shop.clock.advanceTime(SECOND_MS);
  await shop.runDueJobs();

  expect(shop.platformGateway.sentEvents).toHaveLength(1);
});

it('logs a job that fails its last attempt', async () => {
  const jobId = await enqueueEvent();
  await getJobs(shop.context).doc(jobId).update({ failedAttemptCount: 83 });
  shop.platformGateway.isFailing = true;

  await processJob(shop.context, jobId);

  expect(logger.error).toHaveBeenCalledWith('Job abandoned', expect.objectContaining({ jobId }));
});

it('does not schedule a job that fails its last attempt', async () => {
  const jobId = await enqueueEvent();
  await getJobs(shop.context).doc(jobId).update({ failedAttemptCount: 83 });
  shop.platformGateway.isFailing = true;

  await processJob(shop.context, jobId);

  expect(shop.taskScheduler.scheduleJob).not.toHaveBeenCalled();
});
