import { fromQuantityMilli } from '../../../../../contracts/quantity';
import type { Receipt } from '../../../../../contracts/shop/takings';

const DEFAULT_FIRST_HOUR = 8;
const DEFAULT_LAST_HOUR = 17;

export interface Comparison {
  direction: 'up' | 'down' | 'level';
  text: string;
}

/** Returns undefined if `previousMinor` is not positive, because no percentage exists. */
export function compareTakings(
  totalMinor: number,
  previousMinor: number,
  periodName: string,
): Comparison | undefined {
  if (previousMinor <= 0) {
    return undefined;
  }
  const percent = Math.round((Math.abs(totalMinor - previousMinor) / previousMinor) * 100);
  if (percent === 0) {
    return { direction: 'level', text: `Level with ${periodName}` };
  }
  const direction = totalMinor > previousMinor ? 'up' : 'down';
  return { direction, text: `${percent}% ${direction} on ${periodName}` };
}

/** Returns the consecutive hours that span a working day and every hour with takings. */
export function listChartHours(totalsByHour: readonly number[]): number[] {
  const activeHours = totalsByHour.flatMap((totalMinor, hour) => (totalMinor === 0 ? [] : [hour]));
  const firstHour = Math.min(DEFAULT_FIRST_HOUR, ...activeHours);
  const lastHour = Math.max(DEFAULT_LAST_HOUR, ...activeHours);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
}

/** Sums the quantities of `lines`. A fractional quantity is a weight or a volume, and counts as 1. */
export function countItems(lines: Receipt['lines']): number {
  return lines
    .map(({ quantityMilli }) => Math.abs(fromQuantityMilli(quantityMilli)))
    .reduce((sum, quantity) => sum + (Number.isInteger(quantity) ? quantity : 1), 0);
}
