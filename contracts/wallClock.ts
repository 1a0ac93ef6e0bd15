import { DAY_MS } from './durations';

/** A local date and time, without a time zone. */
export interface WallClock {
  /** YYYY-MM-DD. */
  date: string;
  /** HH:mm. */
  time: string;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function formatWallClock({ date, time }: WallClock): string {
  return `${date}T${time}`;
}
