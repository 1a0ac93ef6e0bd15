import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { MINUTE_MS } from '../../../contracts/durations';
import { PAYMENT_TYPES } from '../../../contracts/shop/takings';
import { addDays } from '../../../contracts/wallClock';
import { getReceipts } from '../../../functions/src/shop/takings/collections';
import {
  BUSINESS_FIELDS,
  createTestShop,
  type RouteInput,
  type TestShop,
} from '../../support/backend/testShop';
import { CLOCK_CHANGES } from '../../support/timeZones';

type ReceiptInput = RouteInput<'receipts.create'>['receipts'][number];

const TODAY = '2026-03-10';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

function createReceipt(totalMinor: number, fields: Partial<ReceiptInput> = {}): ReceiptInput {
  return {
    receiptId: randomUUID(),
    number: '1001',
    totalMinor,
    currency: 'GBP',
    paymentType: 'card',
    createdAt: `${TODAY}T09:15:00Z`,
    lines: [{ name: 'Cheddar', quantity: 0.125, priceMinor: totalMinor }],
    ...fields,
  };
}

const sendReceipts = (...receipts: ReceiptInput[]) =>
  shop.callPlatformOrThrow('receipts.create', { receipts });
const readTakings = (date = TODAY) => shop.callAction(shop.manager, 'getTakings', { date });

it('returns zeros for a day without receipts', async () => {
  expect(await readTakings()).toMatchObject({ totalMinor: 0, receiptCount: 0, currency: 'GBP' });
});

it('subtracts a refund from the total and from its payment type', async () => {
  await sendReceipts(
    createReceipt(2000),
    createReceipt(500, { paymentType: 'cash' }),
    createReceipt(-1200),
  );

  expect(await readTakings()).toMatchObject({
    totalMinor: 1300,
    receiptCount: 3,
    refundCount: 1,
    refundTotalMinor: -1200,
    totalsByPaymentType: { card: 800, cash: 500, other: 0 },
  });
});

it("totals each hour of the business's clock", async () => {
  await sendReceipts(createReceipt(700, { createdAt: '2026-07-01T23:30:00Z' }));

  expect((await readTakings('2026-07-02')).totalsByHour[0]).toBe(700);
});

it('stores the lines with exact quantities', async () => {
  await sendReceipts(createReceipt(250, { receiptId: 'r-1' }));

  expect((await getReceipts(shop.context).doc('r-1').get()).data()?.lines).toEqual([
    { name: 'Cheddar', quantityMilli: 125, priceMinor: 250 },
  ]);
});

describe('the comparison with the previous week', () => {
  beforeEach(() =>
    sendReceipts(
      createReceipt(100, { createdAt: '2026-03-03T12:00:00Z' }),
      createReceipt(900, { createdAt: '2026-03-03T12:01:00Z' }),
    ),
  );

  it('stops at the current minute for today', async () => {
    expect((await readTakings()).previousWeekTotalMinor).toBe(100);
  });

  it('covers the whole day for an earlier day', async () => {
    shop.clock.setTimeMs(Date.parse('2026-03-11T08:00:00Z'));

    expect((await readTakings()).previousWeekTotalMinor).toBe(1000);
  });
});

it('counts a repeated receipt once', async () => {
  const receipt = createReceipt(360);
  await sendReceipts(receipt);

  await sendReceipts(receipt, createReceipt(40));

  expect(await readTakings()).toMatchObject({ totalMinor: 400, receiptCount: 2 });
});

it('counts concurrent copies of a receipt once', async () => {
  const receipt = createReceipt(360);

  await Promise.all([sendReceipts(receipt), sendReceipts(receipt)]);

  expect(await readTakings()).toMatchObject({ totalMinor: 360, receiptCount: 1 });
});

it('counts every one of 20 concurrent receipts', async () => {
  await Promise.all(Array.from({ length: 20 }, () => sendReceipts(createReceipt(101))));

  expect(await readTakings()).toMatchObject({ totalMinor: 2020, receiptCount: 20 });
});

it.each([
  ['another currency', { currency: 'EUR' }, 409],
  ['a fractional amount', { totalMinor: 3.6 }, 400],
  ['a time without an offset', { createdAt: '2026-03-10T09:00:00' }, 400],
  ['the id of another receipt in the request', { receiptId: 'first' }, 400],
])('refuses the whole request if a receipt has %s', async (_, fields, expectedStatus) => {
  const receipts = [createReceipt(100, { receiptId: 'first' }), createReceipt(100, fields)];

  await shop.expectNoWrites(async () => {
    expect((await shop.callPlatform('receipts.create', { receipts })).status).toBe(expectedStatus);
  });
});

it.each(CLOCK_CHANGES)(
  "equals the sum of each day's receipts in $timeZone around $instant",
  async ({ timeZone, instant }) => {
    const sale = fc.record({
      offsetMin: fc.oneof(fc.integer({ min: -1440, max: 1440 }), fc.integer({ min: -90, max: 90 })),
      totalMinor: fc.integer({ min: -1_000_000, max: 1_000_000_000 }),
      paymentType: fc.constantFrom(...PAYMENT_TYPES),
    });
    const sales = fc.array(sale, { minLength: 20, maxLength: 40 });
    const getDate = (createdAt: string) =>
      new Date(createdAt).toLocaleDateString('en-CA', { timeZone });

    const property = fc.asyncProperty(
      fc.constantFrom('GBP', 'JPY', 'KWD'),
      sales,
      async (currency, values) => {
        shop = await createTestShop();
        await shop.callPlatformOrThrow('business.upsert', {
          ...BUSINESS_FIELDS,
          timeZone,
          currency,
        });
        const receipts = values.map(({ offsetMin, totalMinor, paymentType }) => {
          const createdAt = new Date(Date.parse(instant) + offsetMin * MINUTE_MS).toISOString();
          return createReceipt(totalMinor, { currency, paymentType, createdAt });
        });
        await sendReceipts(...receipts.slice(0, 15));
        await sendReceipts(...receipts.slice(10));

        for (const dayOffset of [-2, -1, 0, 1, 2]) {
          const date = addDays(getDate(instant), dayOffset);
          const dayReceipts = receipts.filter(({ createdAt }) => getDate(createdAt) === date);
          expect(await readTakings(date)).toMatchObject({
            currency,
            receiptCount: dayReceipts.length,
            totalMinor: dayReceipts.reduce((sum, { totalMinor }) => sum + totalMinor, 0),
          });
        }
      },
    );
    await fc.assert(property, { seed: Date.parse(instant) / MINUTE_MS, numRuns: 3 });
  },
);
