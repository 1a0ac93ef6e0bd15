import type { Clock } from '../../functions/src/ports/clock';

export interface SettableClock extends Clock {
  setTimeMs(timeMs: number): void;
  advanceTime(durationMs: number): void;
}

/** Returns a clock that changes only when it is set or advanced. */
export function createSettableClock(initialTimeMs: number): SettableClock {
  let currentTimeMs = initialTimeMs;
  return {
    getTimeMs: () => currentTimeMs,
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
    },
    advanceTime(durationMs) {
      currentTimeMs += durationMs;
    },
  };
}
