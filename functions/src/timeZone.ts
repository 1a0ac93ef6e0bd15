import { DAY_MS } from '../../contracts/durations';
import { formatWallClock, type WallClock } from '../../contracts/wallClock';

// This module uses Intl directly. The timezone plugin of dayjs parses through the host's zone, so
// its results are wrong by an hour around the host's own clock changes.

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getWallClock(timeMs: number, timeZone: string): WallClock {
  // The Swedish short format is "YYYY-MM-DD HH:mm".
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  formatsByTimeZone.set(timeZone, format);
  const text = format.format(timeMs);
  return { date: text.slice(0, 10), time: text.slice(11) };
}

function parseAsUtc(wallClock: WallClock): number {
  return Date.parse(`${formatWallClock(wallClock)}:00Z`);
}

/**
 * Returns, in ascending order, the instants at which `timeZone` shows `wallClock`: none if a clock
 * change skips it, and two if a clock change repeats it.
 */
export function listInstants(wallClock: WallClock, timeZone: string): number[] {
  const wallClockMs = parseAsUtc(wallClock);
  const getOffsetMs = (timeMs: number) => parseAsUtc(getWallClock(timeMs, timeZone)) - timeMs;
  const offsetsMs = new Set([getOffsetMs(wallClockMs - DAY_MS), getOffsetMs(wallClockMs + DAY_MS)]);
  return [...offsetsMs]
    .filter(offsetMs => getOffsetMs(wallClockMs - offsetMs) === offsetMs)
    .map(offsetMs => wallClockMs - offsetMs);
}
