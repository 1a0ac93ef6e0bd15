import type { ErrorDetails } from '../../../contracts/errors';
import { getRetryDelayMs } from '../../../src/shared/redux/team/retryPolicy';

const repeatError = (error: ErrorDetails, count: number) => Array<ErrorDetails>(count).fill(error);

it('doubles the delay after each attempt', () => {
  const delays = [1, 2, 3].map(count =>
    getRetryDelayMs(repeatError({ code: 'unavailable' }, count)),
  );
  expect(delays).toEqual([1000, 2000, 4000]);
});

it('never fails a message for an unreachable server', () => {
  expect(getRetryDelayMs(repeatError({ code: 'unavailable' }, 5000))).toBe(30_000);
});

it('retries an upload that has failed twice', () => {
  expect(getRetryDelayMs(repeatError({ code: 'upload_failed' }, 2))).toBe(2000);
});

it('fails a message whose upload has failed three times', () => {
  expect(getRetryDelayMs(repeatError({ code: 'upload_failed' }, 3))).toBeUndefined();
});

it('fails a message at its first refusal', () => {
  expect(getRetryDelayMs([{ code: 'upload_refused' }])).toBeUndefined();
});
