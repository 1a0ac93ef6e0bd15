import { MINUTE_MS } from '../../../../contracts/durations';

export interface Interval {
  /** Epoch milliseconds. */
  startAt: number;
  durationMin: number;
}

export function getEndMs({ startAt, durationMin }: Interval): number {
  return startAt + durationMin * MINUTE_MS;
}

/**
 * Returns the elements of `others` that cover the first moment of `candidate` at which `capacity`
 * is already reached, or none if `candidate` fits. Intervals exclude their end.
 */
export function findClash<Other extends Interval>(
  candidate: Interval,
  others: readonly Other[],
  capacity: number,
): Other[] {
  // The count of overlapping intervals rises only where one starts.
  const momentsMs = [candidate, ...others]
    .map(({ startAt }) => startAt)
    .filter(timeMs => timeMs >= candidate.startAt && timeMs < getEndMs(candidate))
    .sort((first, second) => first - second);
  const overlaps = momentsMs.map(timeMs =>
    others.filter(other => other.startAt <= timeMs && timeMs < getEndMs(other)),
  );
  return overlaps.find(overlap => overlap.length >= capacity) ?? [];
}
