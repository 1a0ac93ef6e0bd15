import { createStockItems } from '../../../functions/src/shop/stock/stockItems';
import { createTestShop, type RouteInput, type TestShop } from '../../support/backend/testShop';

type Item = RouteInput<'stock_items.upsert'>['items'][number];

const CREAM = {
  itemId: 'cream',
  sku: 'DAI-0042',
  name: 'Crème Fraîche',
  quantity: 0.1,
  unit: 'kg',
};
const OAT_MILK = { itemId: 'oat', sku: 'MLK-OAT', name: 'Oat milk' };
const WHOLE_MILK = { itemId: 'whole', sku: 'MLK-WHO', name: 'Whole milk' };

let shop: TestShop;

async function createStockedShop() {
  shop = await createTestShop();
  await upsertItems(CREAM, OAT_MILK, WHOLE_MILK);
}

const upsertItems = (...items: Item[]) => shop.callPlatform('stock_items.upsert', { items });
const searchStock = (text: string) => shop.callAction(shop.manager, 'searchStock', { text });
const listIds = async (text: string) => (await searchStock(text)).items.map(({ id }) => id);
const readCream = async () => (await searchStock(CREAM.sku)).items[0];

function adjustCream(quantityDelta: number, adjustmentId = 'sale-1') {
  return shop.callPlatform('stock.adjust', {
    adjustmentId,
    lines: [{ itemId: 'cream', quantityDelta }],
  });
}

describe('a search', () => {
  beforeAll(createStockedShop);

  it.each([
    ['mil', ['oat', 'whole']],
    ['  MILK   wh ', ['whole']],
    ['creme fraiche', ['cream']],
    ['FRAÎ', ['cream']],
    ['dai-0042', ['cream']],
    ['dai00', ['cream']],
    ['0042', ['cream']],
    ['ilk', []],
    ['constructor', []],
    ['.*', []],
  ])('for "%s" finds %j', async (text, expectedIds) => {
    expect(await listIds(text)).toEqual(expectedIds);
  });
});

describe('a search with more matches than a page', () => {
  beforeAll(async () => {
    shop = await createTestShop();
    const teas = Array.from({ length: 40 }, (_, index) => ({
      itemId: `a-${index}`,
      sku: `T-${index}`,
      name: `Black tea ${index}`,
    }));
    await upsertItems(
      ...teas,
      { itemId: 'y', sku: 'POT', name: 'Teapot' },
      { itemId: 'z', sku: 'TEA', name: 'Urn' },
    );
  });

  it('returns one page', async () => {
    expect(await listIds('tea')).toHaveLength(30);
  });

  it('sets hasMore', async () => {
    expect((await searchStock('tea')).hasMore).toBe(true);
  });

  it('starts with the exact SKU and then the names that start with the text', async () => {
    expect((await listIds('tea')).slice(0, 2)).toEqual(['z', 'y']);
  });
});

describe('a change', () => {
  beforeEach(createStockedShop);

  it('keeps the quantity of an existing item', async () => {
    await upsertItems({ ...CREAM, name: 'Sour cream', quantity: 99 });
    expect(await readCream()).toMatchObject({ name: 'Sour cream', quantityMilli: 100 });
  });

  it('removes the old name from the search', async () => {
    await upsertItems({ ...CREAM, name: 'Sour cream' });
    expect(await listIds('fraiche')).toEqual([]);
  });

  it("refuses another item's SKU, whatever its case", () =>
    shop.expectNoWrites(async () => {
      expect(await upsertItems({ itemId: 'new', sku: 'mlk-oat', name: 'Soya' })).toMatchObject({
        status: 409,
        body: { error: { code: 'sku_taken', itemName: 'Oat milk' } },
      });
    }));

  it('gives a SKU to one of two concurrent items', async () => {
    const responses = await Promise.all(
      ['a', 'b'].map(itemId => upsertItems({ itemId, sku: 'SOY', name: 'Soya' })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('generates a searchable SKU for an item without one', async () => {
    const [item] = await shop.context.firestore.runTransaction(transaction =>
      createStockItems(shop.context, transaction, [
        { name: 'Honey', quantityMilli: 0, unit: 'jars' },
      ]),
    );
    expect((await searchStock(item?.sku ?? '')).items).toEqual([item]);
  });

  it('adds 0.2 to 0.1 exactly', async () => {
    await adjustCream(0.2);
    expect(await readCream()).toMatchObject({ quantityMilli: 300 });
  });

  it('applies a repeated adjustment once', async () => {
    await adjustCream(-1);
    await adjustCream(-1);
    expect(await readCream()).toMatchObject({ quantityMilli: -900 });
  });

  it('refuses a fourth decimal', async () => {
    expect((await adjustCream(0.0001)).status).toBe(400);
  });

  it('refuses the whole adjustment if an item is unknown', () =>
    shop.expectNoWrites(async () => {
      const lines = ['cream', 'missing'].map(itemId => ({ itemId, quantityDelta: 1 }));
      expect((await shop.callPlatform('stock.adjust', { adjustmentId: 'a', lines })).status).toBe(
        404,
      );
    }));
});
