import type { FlightOption } from '../../../../contracts/assistant/models';
import { HOUR_MS, MINUTE_MS } from '../../../../contracts/durations';
import { formatCount } from '../../../shared/utils/formatText';

export type FlightDistinction = 'Fastest' | 'Cheapest';

function getDurationMs({ departAtMs, arriveAtMs }: FlightOption): number {
  return arriveAtMs - departAtMs;
}

/** Returns "2 h 05" or "50 min". */
export function formatFlightDuration(flight: FlightOption): string {
  const hours = Math.floor(getDurationMs(flight) / HOUR_MS);
  const minutes = Math.floor((getDurationMs(flight) % HOUR_MS) / MINUTE_MS);
  return hours === 0 ? `${minutes} min` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

export function formatStops({ stopCount }: FlightOption): string {
  return stopCount === 0 ? 'Direct' : formatCount(stopCount, 'stop');
}

/** Returns "+1 day" or "−1 day", and an empty string for an arrival on the day of departure. */
export function formatDayOffset(dayOffset: number): string {
  const sign = dayOffset > 0 ? '+' : '−';
  return dayOffset === 0 ? '' : `${sign}${formatCount(Math.abs(dayOffset), 'day')}`;
}

/** Lists the criteria by which `flight` ranks first in `flights`. Prices in different currencies are not compared. */
export function listDistinctions(
  flight: FlightOption,
  flights: FlightOption[],
): FlightDistinction[] {
  const isBest = (getCost: (option: FlightOption) => number) =>
    flights.every(other => getCost(other) >= getCost(flight)) &&
    flights.some(other => getCost(other) > getCost(flight));
  const isOneCurrency = flights.every(other => other.currency === flight.currency);
  return [
    ...(isBest(getDurationMs) ? ['Fastest' as const] : []),
    ...(isOneCurrency && isBest(option => option.priceMinor) ? ['Cheapest' as const] : []),
  ];
}
