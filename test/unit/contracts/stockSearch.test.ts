import fc from 'fast-check';
import { createStockSearchFields, matchesStockSearch } from '../../../contracts/shop/stock';

const PARAMETERS = { seed: 1, numRuns: 500 };
const anyText = fc.string({ unit: 'grapheme', maxLength: 30 });

it.each(['name', 'sku'] as const)('finds every item by its own %s', field => {
  fc.assert(
    fc.property(fc.record({ name: anyText, sku: anyText }), item => {
      expect(matchesStockSearch(createStockSearchFields(item.name, item.sku), item[field])).toBe(
        true,
      );
    }),
    PARAMETERS,
  );
});

it('finds an item by any prefix of its name, in any case', () => {
  const name = fc.stringMatching(/^[a-zéøß0-9 '-]{1,40}$/);
  fc.assert(
    fc.property(name, fc.nat(40), (itemName, length) => {
      const searchText = itemName.slice(0, length).toUpperCase();
      expect(matchesStockSearch(createStockSearchFields(itemName, 'SKU'), searchText)).toBe(true);
    }),
    PARAMETERS,
  );
});
