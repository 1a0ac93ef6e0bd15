import { getWallClock, listInstants } from '../../functions/src/timeZone';
import { CAFE } from './data/shops';

export function getCafeToday(): string {
  return getWallClock(Date.now(), CAFE.timeZone).date;
}

/** Returns the instant at which the cafe's clock shows `time` on `date`. */
export function getCafeTimeMs(date: string, time: string): number {
  const [timeMs] = listInstants({ date, time }, CAFE.timeZone);
  if (timeMs === undefined) {
    throw new RangeError(`${CAFE.timeZone} skips ${time} on ${date}`);
  }
  return timeMs;
}
