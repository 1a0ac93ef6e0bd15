import type { Figure } from './numbers';

export interface LineFigures {
  quantity?: Figure;
  unitCost?: Figure;
  lineTotal?: Figure;
  /** The share of quantity × unitCost that a line discount takes off, from 0 to 1. */
  discountRate?: number;
}

export interface ReconciledValues {
  quantity: number;
  unitCost?: number;
  lineTotal?: number;
  isQuantityCertain: boolean;
  isUnitCostCertain: boolean;
}

/** Allows for a total that is rounded or truncated to two decimals. */
const TOLERANCE = 0.0101;

export function isSameAmount(a: number, b: number): boolean {
  return Math.abs(a - b) < TOLERANCE / 2;
}

/** Returns the most probable values of figures for which quantity × unitCost is lineTotal. */
export function findConsistentValues(figures: LineFigures, listValues = listPrintedValues) {
  const factor = 1 - (figures.discountRate ?? 0);
  const combinations = listValues(figures.lineTotal).flatMap(lineTotal =>
    listValues(figures.unitCost).flatMap(unitCost =>
      listValues(figures.quantity).map(quantity => ({ quantity, unitCost, lineTotal })),
    ),
  );
  return combinations.find(({ quantity, unitCost, lineTotal }) => {
    const isExact = Number.isInteger(quantity) && factor === 1;
    const error = Math.abs(quantity * unitCost * factor - lineTotal);
    return error < (isExact ? TOLERANCE * 0.55 : TOLERANCE);
  });
}

/** Checks figures against each other, and repairs the one that is missing or was hard to read. */
export function reconcileFigures(figures: LineFigures): ReconciledValues {
  const consistent = findConsistentValues(figures) ?? findConsistentValues(figures, listAllValues);
  if (consistent) {
    return { ...consistent, isQuantityCertain: true, isUnitCostCertain: true };
  }
  const [quantity, unitCost, lineTotal] = [
    figures.quantity,
    figures.unitCost,
    figures.lineTotal,
  ].map(figure => figure?.values[0]);
  if (!unitCost || lineTotal === undefined) {
    return {
      quantity: quantity ?? 1,
      unitCost,
      lineTotal,
      isQuantityCertain: figures.quantity?.isCertain ?? false,
      isUnitCostCertain: figures.unitCost?.isCertain ?? true,
    };
  }
  const netCost = unitCost * (1 - (figures.discountRate ?? 0));
  const impliedQuantity = Math.round(lineTotal / netCost);
  const isImplied =
    !figures.quantity?.isCertain && isSameAmount(impliedQuantity * netCost, lineTotal);
  return {
    quantity: isImplied ? impliedQuantity : (quantity ?? 1),
    unitCost,
    lineTotal,
    isQuantityCertain: false,
    isUnitCostCertain: isImplied,
  };
}

function listPrintedValues(figure: Figure | undefined): number[] {
  return figure?.values ?? [];
}

function listAllValues(figure: Figure | undefined): number[] {
  return figure ? [...new Set([...figure.values, ...figure.alternativeValues])] : [];
}
