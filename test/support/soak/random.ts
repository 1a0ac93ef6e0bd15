import fc from 'fast-check';

const POOL_SIZE = 50_000;

export type Random = ReturnType<typeof createRandom>;

/** A seeded source of choices. The seed fixes their sequence, not how concurrent requests interleave. */
export function createRandom(seed: number) {
  const pool = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: POOL_SIZE });
  let index = 0;
  const getInteger = (exclusiveMax: number) => (pool[index++ % POOL_SIZE] ?? 0) % exclusiveMax;

  return {
    getInteger,
    hasChance: (percent: number) => getInteger(100) < percent,
    pick: <Item>(items: readonly Item[]) => items[getInteger(items.length)] as Item,
    shuffle: <Item>(items: readonly Item[]) =>
      items
        .map(item => ({ item, rank: getInteger(POOL_SIZE) }))
        .sort((first, second) => first.rank - second.rank)
        .map(({ item }) => item),
  };
}
