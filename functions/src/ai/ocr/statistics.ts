export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN if values is empty. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** Returns the upper median, or NaN if values is empty. */
export function getMedian(values: readonly number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}

/** Returns the first entry of items with the highest score. */
export function findMaximum<Item>(
  items: Iterable<Item>,
  getScore: (item: Item) => number,
): Item | undefined {
  let maximum: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!maximum || score > maximum.score) {
      maximum = { item, score };
    }
  }
  return maximum?.item;
}
