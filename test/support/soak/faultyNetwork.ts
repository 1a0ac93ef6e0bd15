import { AppError } from '../../../contracts/errors';
import type { Random } from './random';

const MAX_ATTEMPT_COUNT = 30;

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;

/** Returns true if the server has answered with an expected error, which a repeat would not change. */
export function isRefusal(error: unknown): boolean {
  return error instanceof AppError && error.details.code !== 'unavailable';
}

/** Drops, delays and duplicates requests, and loses responses. */
export function createFaultyNetwork(random: Random) {
  /** Requests that timed out for their senders and have yet to reach the server. */
  let delayedRequests: (() => Promise<unknown>)[] = [];

  /** Delivers the delayed requests in random order. Nobody awaits their responses any more. */
  async function deliverDelayedRequests(): Promise<void> {
    const requests = random.shuffle(delayedRequests);
    delayedRequests = [];
    for (const request of requests) {
      await Promise.allSettled([request()]);
    }
  }

  /** Makes one attempt. */
  async function sendOnce<Result>(request: () => Promise<Result>): Promise<Result> {
    if (random.hasChance(15)) {
      if (random.hasChance(60)) {
        delayedRequests.push(request);
      }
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
  async function sendUntilAnswered<Result>(request: () => Promise<Result>): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await sendOnce(request);
      } catch (error) {
        if (isRefusal(error) || attemptCount === MAX_ATTEMPT_COUNT) {
          throw error;
        }
      }
    }
  }

  return { deliverDelayedRequests, sendOnce, sendUntilAnswered };
}
