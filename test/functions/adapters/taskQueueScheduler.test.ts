import { DAY_MS, HOUR_MS } from '../../../contracts/durations';
import { createTaskQueueScheduler } from '../../../functions/src/adapters/taskQueueScheduler';

const mockEnqueue = jest.fn();
jest.mock('firebase-admin/functions', () => ({
  getFunctions: () => ({ taskQueue: () => ({ enqueue: mockEnqueue }) }),
}));

jest.useFakeTimers({ now: 0 });

it.each([
  ['at its time', HOUR_MS, HOUR_MS],
  ["within Cloud Tasks' 30-day limit", 45 * DAY_MS, 29 * DAY_MS],
])('enqueues a job %s', async (_description, runAtMs, expectedTimeMs) => {
  await createTaskQueueScheduler('europe-west2').scheduleJob('job-1', runAtMs);

  expect(mockEnqueue).toHaveBeenLastCalledWith(
    { jobId: 'job-1' },
    { scheduleTime: new Date(expectedTimeMs) },
  );
});
