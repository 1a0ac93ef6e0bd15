import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../contracts/durations';

export const FORMER_COLLEAGUE_NAME = 'Former colleague';

/** Returns "1 receipt" or "3 receipts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns the duration in its largest whole unit, and at least "1 min". */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  }
  return durationMs < DAY_MS
    ? `${Math.floor(durationMs / HOUR_MS)} h`
    : formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

/** Returns "0:24", "12:05" or "1:02:03". */
export function formatTimer(durationMs: number): string {
  const clampedMs = Math.max(0, durationMs);
  const hours = Math.floor(clampedMs / HOUR_MS);
  const minutes = Math.floor((clampedMs % HOUR_MS) / MINUTE_MS);
  const seconds = String(Math.floor((clampedMs % MINUTE_MS) / SECOND_MS)).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns the first word of `displayName`, or all of FORMER_COLLEAGUE_NAME. */
export function getFirstName(displayName: string): string {
  if (displayName === FORMER_COLLEAGUE_NAME) {
    return displayName;
  }
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}
