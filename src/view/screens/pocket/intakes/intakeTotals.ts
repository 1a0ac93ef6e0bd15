import type { ScannedLine } from '../../../../../contracts/pocket/models';
import { fromQuantityMilli } from '../../../../../contracts/quantity';

/** Returns quantity × cost, or the printed line total if the two differ only by the cost's rounding. */
export function getLineAmountMinor({
  quantityMilli,
  unitCostMinor,
  lineTotalMinor,
}: Pick<ScannedLine, 'quantityMilli' | 'unitCostMinor' | 'lineTotalMinor'>): number | undefined {
  if (unitCostMinor === undefined) {
    return lineTotalMinor;
  }
  const quantity = fromQuantityMilli(quantityMilli);
  const amountMinor = quantity * unitCostMinor;
  const toleranceMinor = (quantity + 1) / 2;
  return lineTotalMinor !== undefined && Math.abs(amountMinor - lineTotalMinor) <= toleranceMinor
    ? lineTotalMinor
    : Math.round(amountMinor);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns undefined if no line has an amount. */
export function sumLineAmounts(
  lines: readonly Parameters<typeof getLineAmountMinor>[0][],
): number | undefined {
  const amountsMinor = lines.flatMap(line => getLineAmountMinor(line) ?? []);
  return amountsMinor.length > 0 ? sumValues(amountsMinor) : undefined;
}

/**
 * Returns the printed total to compare `sumMinor` with. Each page has its own total, or the last one
 * covers them all.
 */
export function getPrintedTotal(
  pages: readonly { totalMinor?: number }[],
  sumMinor: number,
): number | undefined {
  const totalsMinor = pages.flatMap(page => page.totalMinor ?? []);
  const lastTotalMinor = totalsMinor[totalsMinor.length - 1];
  return lastTotalMinor === undefined || lastTotalMinor === sumMinor
    ? lastTotalMinor
    : sumValues(totalsMinor);
}
