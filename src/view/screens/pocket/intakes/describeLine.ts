import type { LineValues } from '../../../../../contracts/pocket/models';

/** Returns "OAT-1L · £1.15 each", without the parts that the line lacks. */
export function describeLine(
  { sku, unitCostMinor }: LineValues,
  formatMoney: (amountMinor: number) => string,
): string {
  const cost = unitCostMinor === undefined ? undefined : `${formatMoney(unitCostMinor)} each`;
  return [sku, cost].filter(Boolean).join(' · ');
}
