import { getBusinesses } from '../../../functions/src/account/collections';
import { getTimestamp, requireData } from '../../../functions/src/database/documents';
import { BUSINESS_FIELDS, createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

async function readBusiness() {
  return requireData(await getBusinesses(shop.context).doc(shop.businessId).get());
}

it('creates a business with the defaults', async () => {
  expect(await readBusiness()).toEqual({
    ...BUSINESS_FIELDS,
    id: shop.businessId,
    bookingCapacity: 1,
    deletionRequestedAt: null,
  });
});

it('updates an existing business', async () => {
  await shop.callPlatform('business.upsert', { ...BUSINESS_FIELDS, currency: 'eur' });

  expect((await readBusiness()).currency).toBe('EUR');
});

it('keeps a deletion request that was made on a phone', async () => {
  const deletionRequestedAt = getTimestamp(shop.clock);
  await getBusinesses(shop.context).doc(shop.businessId).update({ deletionRequestedAt });

  await shop.callPlatform('business.upsert', { ...BUSINESS_FIELDS, name: 'New Cafe' });

  expect(await readBusiness()).toMatchObject({ name: 'New Cafe', deletionRequestedAt });
});

it.each([
  ['name', ' '],
  ['timeZone', 'London'],
  ['currency', 'pounds'],
  ['locale', 'en_GB'],
  ['bookingCapacity', 0],
])('names %s as invalid when it is "%s"', async (path, value) => {
  const response = await shop.callPlatform('business.upsert', {
    ...BUSINESS_FIELDS,
    [path]: value,
  });

  expect(response).toMatchObject({ status: 400, body: { error: { issues: [{ path }] } } });
});
