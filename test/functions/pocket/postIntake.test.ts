import type { ActionInput } from '../../../contracts/actions';
import { DAY_MS } from '../../../contracts/durations';
import { getStockIntakes } from '../../../functions/src/pocket/collections';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { START_TIME_MS } from '../../support/backend/fakes';
import { downloadFile, uploadFile } from '../../support/backend/media';
import { addStockItems, readQuantities } from '../../support/backend/pocket';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

type PostInput = ActionInput<'postIntake'>;

const intakeId = 'intake-1';
const oatLine = { stockItemId: 'oat', name: 'Oat milk 1 L', quantityMilli: 24_000 };
const newLine = { name: 'Butter', quantityMilli: 10_000 };
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  await addStockItems(shop);
});

function postLines(lines: PostInput['lines'], fields: Partial<PostInput> = {}) {
  return shop.callAction(shop.staff, 'postIntake', { intakeId, pageIds: [], lines, ...fields });
}

async function readIntake() {
  return (await getStockIntakes(shop.context).doc(intakeId).get()).data();
}

describe('quantities', () => {
  it('adds to a matched item', async () => {
    await postLines([oatLine, newLine]);
    expect(await readQuantities(shop)).toMatchObject({ 'Oat milk 1 L': 30_000 });
  });

  it('creates an unmatched item', async () => {
    await postLines([oatLine, newLine]);
    expect(await readQuantities(shop)).toMatchObject({ Butter: 10_000 });
  });

  it('gives 0.3 after posting 0.1 and 0.2', async () => {
    const syrupLine = { stockItemId: 'syrup', name: 'Syrup' };
    await postLines([{ ...syrupLine, quantityMilli: 100 }]);
    await postLines([{ ...syrupLine, quantityMilli: 200 }], { intakeId: 'intake-2' });
    const { 'Vanilla syrup 750 ml': quantityMilli = 0 } = await readQuantities(shop);
    expect(quantityMilli / 1000).toBe(0.3);
  });

  it('creates one item from two new lines with the same name', async () => {
    await postLines([newLine, { ...newLine, name: 'BUTTER' }]);
    expect(await readQuantities(shop)).toEqual({
      'Oat milk 1 L': 6000,
      'Vanilla syrup 750 ml': 0,
      Butter: 20_000,
    });
  });

  it('generates a SKU for a new item that has none', async () => {
    await postLines([newLine]);
    expect((await readIntake())?.lines[0]?.sku).toMatch(/^TS-\w{6}$/);
  });

  it.each([0, -1000, 0.5])('rejects a quantityMilli of %d', async quantityMilli => {
    await expectRefusal(postLines([{ ...oatLine, quantityMilli }]), { code: 'invalid_input' });
  });
});

describe('one transaction', () => {
  it('writes nothing if a new item has a taken SKU', () =>
    shop.expectNoWrites(() =>
      expectRefusal(postLines([oatLine, { ...newLine, sku: 'syr-van' }]), { code: 'sku_taken' }),
    ));

  it('writes nothing if a matched item does not exist', () =>
    shop.expectNoWrites(() =>
      expectRefusal(postLines([oatLine, { ...newLine, stockItemId: 'removed' }]), {
        code: 'stock_item_not_found',
        lineName: 'Butter',
      }),
    ));
});

describe('idempotency', () => {
  it('writes nothing when a posted intake is posted again with other lines', async () => {
    await postLines([oatLine]);
    await shop.expectNoWrites(async () => {
      expect(await postLines([newLine])).toEqual({ wasAlreadyPosted: true });
    });
  });

  it.each([
    ['matched items', [oatLine], { 'Oat milk 1 L': 30_000 }],
    [
      'a new item',
      [oatLine, { ...newLine, sku: 'BUT-250' }],
      { 'Oat milk 1 L': 30_000, Butter: 10_000 },
    ],
  ])(
    'adds the quantities once for 20 concurrent posts of one intake with %s',
    async (_, lines, expectedQuantities) => {
      const results = await Promise.all(Array.from({ length: 20 }, () => postLines(lines)));
      expect(results.filter(result => !result.wasAlreadyPosted)).toHaveLength(1);
      expect(await readQuantities(shop)).toMatchObject(expectedQuantities);
    },
  );

  it('sends one stock_intake.posted event', async () => {
    await postLines([{ ...oatLine, unitCostMinor: 115 }], { supplierName: 'Valley Dairy' });
    await postLines([oatLine]);
    await shop.runDueJobs();
    expect(shop.platformGateway.sentEvents).toMatchObject([
      {
        type: 'stock_intake.posted',
        data: {
          intakeId,
          supplierName: 'Valley Dairy',
          postedBy: shop.staff.id,
          lines: [{ itemId: 'oat', sku: 'OAT-1L', quantity: 24, unitCostMinor: 115 }],
        },
      },
    ]);
  });
});

describe('the same lines in a second intake', () => {
  const second = { intakeId: 'intake-2' };
  beforeEach(() => postLines([oatLine, newLine]));

  it('is refused within 7 days, in any order', async () => {
    shop.clock.advanceTime(7 * DAY_MS - 1);
    await expectRefusal(postLines([newLine, oatLine], second), {
      code: 'duplicate_intake',
      postedBy: shop.staff.id,
      postedAtMs: START_TIME_MS,
    });
  });

  it('is posted once the user confirms', async () => {
    await postLines([oatLine, newLine], { ...second, isDuplicateConfirmed: true });
    expect(await readQuantities(shop)).toMatchObject({ 'Oat milk 1 L': 54_000 });
  });

  it('is posted after 7 days', async () => {
    shop.clock.advanceTime(7 * DAY_MS);
    expect(await postLines([oatLine, newLine], second)).toEqual({ wasAlreadyPosted: false });
  });

  it('is posted if a quantity differs', async () => {
    const lines = [{ ...oatLine, quantityMilli: 12_000 }, newLine];
    expect(await postLines(lines, second)).toEqual({ wasAlreadyPosted: false });
  });
});

it('refuses one of two concurrent intakes with the same lines', async () => {
  const results = await Promise.allSettled([
    postLines([oatLine]),
    postLines([oatLine], { intakeId: 'intake-2' }),
  ]);
  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    { reason: { details: { code: 'duplicate_intake' } } },
  ]);
});

describe('photos', () => {
  const photo = Buffer.from('photo bytes');
  const withPhoto = { pageIds: ['page-1'] };

  function createUpload() {
    return shop.callAction(shop.staff, 'createIntakePhotoUpload', {
      intakeId,
      pageId: 'page-1',
      contentType: 'image/jpeg',
      byteCount: photo.length,
    });
  }

  async function uploadPhoto() {
    const { target } = await createUpload();
    expect(target && (await uploadFile(target, photo))).toBe(200);
  }

  async function runCleanup() {
    shop.clock.advanceTime(DAY_MS);
    await shop.runDueJobs();
  }

  it('keeps the photo of a posted intake for any member', async () => {
    await uploadPhoto();
    await postLines([oatLine], withPhoto);
    await runCleanup();
    const { urls } = await shop.callAction(shop.secondStaff, 'getIntakePhotoUrls', { intakeId });
    expect(await Promise.all(urls.map(downloadFile))).toEqual([photo]);
  });

  it('removes the photo of an intake that is not posted within a day', async () => {
    await uploadPhoto();
    await runCleanup();
    expect((await shop.readStoredData()).mediaKeys).toEqual([]);
  });

  it('rejects a page that was not uploaded', () =>
    expectRefusal(postLines([oatLine], withPhoto), { code: 'upload_failed' }));

  it('signs no upload for a posted intake', async () => {
    await postLines([oatLine]);
    expect(await createUpload()).toEqual({});
  });
});
