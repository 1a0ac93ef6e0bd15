import {
  createShopWithEveryRecord,
  RECORD_IDS,
  RECORD_TEXT,
} from '../../support/backend/everyRecord';
import { listRequests, type RequestResult } from '../../support/backend/everyRequest';
import { createTestShop, type TestShop } from '../../support/backend/testShop';
import { toPage } from '../../support/toPage';

type StoredData = Awaited<ReturnType<TestShop['readStoredData']>>;

const SUCCESS_OUTCOMES = ['no_write', 'own_write'];
const resultsByName = new Map<string, RequestResult>();
let otherShop: TestShop;
let ownData: { before: StoredData; after: StoredData };
let otherData: { before: StoredData; after: StoredData };

/** A success of the platform API also stores its own result, which holds no record of the business. */
async function readRecords(shop: TestShop): Promise<StoredData> {
  const { documentsByPath, mediaKeys } = await shop.readStoredData();
  const entries = Object.entries(documentsByPath).filter(
    ([path]) => !path.startsWith('platformEvents/'),
  );
  return { documentsByPath: Object.fromEntries(entries), mediaKeys };
}

// Reading all stored data is slow, so the requests run once and the tests share their results.
beforeAll(async () => {
  const [shop, other] = await Promise.all([createTestShop(), createShopWithEveryRecord()]);
  otherShop = other.shop;
  shop.textRecognizer.recognizeText.mockResolvedValue(
    toPage(`Code    Description   Qty\n${RECORD_IDS.sku}   Oat milk        2`),
  );
  const requests = listRequests(other.generatedIds);
  async function sendRequests(isOwnWrite: boolean) {
    for (const { name, input, outcome, send } of requests) {
      if ((outcome === 'own_write') === isOwnWrite) {
        resultsByName.set(name, await send(shop, { ...input, businessId: otherShop.businessId }));
      }
    }
  }

  const [ownBefore, otherBefore] = await Promise.all([
    readRecords(shop),
    otherShop.readStoredData(),
  ]);
  await sendRequests(false);
  ownData = { before: ownBefore, after: await readRecords(shop) };
  await sendRequests(true);
  await shop.runDueJobs();
  otherData = { before: otherBefore, after: await otherShop.readStoredData() };
});

describe.each(listRequests())("$name with another business's ids", ({ name, outcome }) => {
  const isSuccess = SUCCESS_OUTCOMES.includes(outcome);

  it(isSuccess ? 'succeeds' : `is refused with ${outcome}`, () => {
    const result = resultsByName.get(name);
    expect(result && 'error' in result ? result.error.code : 'success').toBe(
      isSuccess ? 'success' : outcome,
    );
  });

  it('returns nothing of that business', () => {
    expect(JSON.stringify(resultsByName.get(name))).not.toMatch(
      new RegExp(`${RECORD_TEXT}|${otherShop.businessId}`),
    );
  });
});

it("counts none of the other business's receipts", () => {
  expect(resultsByName.get('getTakings')).toMatchObject({ output: { receiptCount: 0 } });
});

it('changes nothing in the other business', () => {
  expect(otherData.after).toEqual(otherData.before);
});

it("changes nothing in the caller's business unless the outcome is own_write", () => {
  expect(ownData.after).toEqual(ownData.before);
});
