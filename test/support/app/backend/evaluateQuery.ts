import type {
  FilterOperator,
  FilterValue,
  QuerySource,
} from '../../../../src/services/backend/backend';

export type Fields = Record<string, unknown>;

function compareValues(left: unknown, right: unknown): number {
  if (left === right) {
    return 0;
  }
  return (left as number) < (right as number) ? -1 : 1;
}

function matchesFilter(
  actual: unknown,
  operator: FilterOperator,
  filterValue: FilterValue,
): boolean {
  const isTime = filterValue !== null && typeof filterValue === 'object' && 'timeMs' in filterValue;
  const expected = isTime ? filterValue.timeMs : filterValue;
  switch (operator) {
    case '==':
      return actual === expected;
    case '<':
      return compareValues(actual, expected) < 0;
    case '<=':
      return compareValues(actual, expected) <= 0;
    case '>':
      return compareValues(actual, expected) > 0;
    case '>=':
      return compareValues(actual, expected) >= 0;
    case 'in':
      return (expected as unknown[]).includes(actual);
    case 'array-contains':
      return (actual as unknown[]).includes(expected);
  }
}

export function evaluateQuery(
  documentsByPath: Map<string, Fields>,
  { path, where = [], orderBy = [], limit }: QuerySource<unknown>,
): Fields[] {
  function compareDocuments(left: Fields, right: Fields): number {
    const comparisons = orderBy.map(
      ([field, direction]) =>
        compareValues(left[field], right[field]) * (direction === 'asc' ? 1 : -1),
    );
    return comparisons.find(comparison => comparison !== 0) ?? 0;
  }

  return [...documentsByPath]
    .filter(([documentPath]) => documentPath.slice(0, documentPath.lastIndexOf('/')) === path)
    .map(([, fields]) => fields)
    .filter(fields =>
      where.every(([field, operator, value]) => matchesFilter(fields[field], operator, value)),
    )
    .sort(compareDocuments)
    .slice(0, limit);
}
