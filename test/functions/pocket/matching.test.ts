import { addStockItems } from '../../support/backend/pocket';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeAll(async () => {
  shop = await createTestShop();
  await addStockItems(shop);
});

async function findMatch(name: string, sku?: string) {
  return (await shop.callAction(shop.staff, 'findStockMatch', { name, sku })).match;
}

it('prefers the SKU to the name', async () => {
  expect(await findMatch('Vanilla syrup 750 ml', 'oat-1l')).toMatchObject({ stockItemId: 'oat' });
});

it('marks a SKU match as uncertain if the names are unrelated', async () => {
  expect(await findMatch('Bin bags', 'OAT-1L')).toMatchObject({ isUncertain: true });
});

it('matches by name if the SKU is unknown', async () => {
  expect(await findMatch('OAT MILK 1 L', 'VD-2201')).toMatchObject({
    stockItemId: 'oat',
    isUncertain: false,
  });
});

it('matches a name whose spaces were dropped', async () => {
  expect(await findMatch('Oatmilk1L')).toMatchObject({ stockItemId: 'oat', isUncertain: false });
});

it('marks the match of a misread name as uncertain', async () => {
  expect(await findMatch('Vanila syrup 750 ml')).toMatchObject({
    stockItemId: 'syrup',
    isUncertain: true,
  });
});

it.each(['Paper cups', '***'])('finds no match for %j', async name => {
  expect(await findMatch(name)).toBeUndefined();
});

it("matches a supplier's wording to the item that it was last posted to", async () => {
  await shop.callAction(shop.staff, 'postIntake', {
    intakeId: 'intake-1',
    pageIds: [],
    lines: [{ stockItemId: 'syrup', name: 'MONT VNLA 75CL', quantityMilli: 1000 }],
  });
  expect(await findMatch('Mont vnla 75cl')).toMatchObject({ stockItemId: 'syrup' });
});

it('gives staff search results without the quantity on hand', async () => {
  expect(await shop.callAction(shop.staff, 'searchStockMatches', { text: 'oat' })).toEqual([
    { stockItemId: 'oat', name: 'Oat milk 1 L', sku: 'OAT-1L' },
  ]);
});

it('gives staff a match without the quantity on hand', async () => {
  expect(await findMatch('Oat milk 1 L')).not.toHaveProperty('onHandMilli');
});

it('gives a manager the quantity on hand', async () => {
  expect(await shop.callAction(shop.manager, 'searchStockMatches', { text: 'oat' })).toMatchObject([
    { onHandMilli: 6000 },
  ]);
});
