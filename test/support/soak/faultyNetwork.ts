import { AppError } from '../../../contracts/errors';
import type { Random } from './random';

const MAX_ATTEMPT_COUNT = 30;

/** Makes one attempt, in which the request may be dropped or duplicated, or its response lost. */
export async function sendOnce<Result>(
  random: Random,
  request: () => Promise<Result>,
): Promise<Result> {
  if (random.hasChance(15)) {
    throw new AppError({ code: 'unavailable' });
  }
  const response = request();
  await Promise.allSettled(random.hasChance(10) ? [response, request()] : [response]);
  if (random.hasChance(20)) {
    throw new AppError({ code: 'unavailable' });
  }
  return response;
}

/** Repeats `request` as a user or the platform would, until a result or a refusal arrives. */
export async function sendUntilAnswered<Result>(
  random: Random,
  request: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendOnce(random, request);
    } catch (error) {
      const isRefusal = error instanceof AppError && error.details.code !== 'unavailable';
      if (isRefusal || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
