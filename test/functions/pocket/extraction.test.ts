import { MAX_PHOTO_BYTES } from '../../../contracts/media';
import { InvalidImageError } from '../../../functions/src/ports/textRecognizer';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { addStockItems } from '../../support/backend/pocket';
import { createTestShop, type TestShop } from '../../support/backend/testShop';
import { toPage } from '../../support/toPage';

const image = { imageBase64: Buffer.from('photo bytes').toString('base64') };
const deliveryNote = toPage(`
  Code       Description        Qty    Price    Total
  OAT-1L     Oat milk 1 L        24     1.15    27.60
  BUT-250    Butter 250 g        10     2.05    20.50`);
let shop: TestShop;

beforeAll(async () => {
  shop = await createTestShop();
  await addStockItems(shop);
});

beforeEach(() => {
  shop.textRecognizer.recognizeText.mockReset().mockResolvedValue(deliveryNote);
});

it('returns the values of each line as scaled integers', async () => {
  const { lines } = await shop.callAction(shop.staff, 'extractLineItems', image);
  expect(lines).toMatchObject([
    { sku: 'OAT-1L', quantityMilli: 24_000, unitCostMinor: 115 },
    { name: 'Butter 250 g', quantityMilli: 10_000, lineTotalMinor: 2050 },
  ]);
});

it('returns the match of each line', async () => {
  const { lines } = await shop.callAction(shop.staff, 'extractLineItems', image);
  expect(lines.map(line => line.match?.stockItemId)).toEqual(['oat', undefined]);
});

it('marks a low-confidence name only on a line without a match', async () => {
  const rows = deliveryNote.rows.map(row =>
    row.map(word => (['milk', 'Butter'].includes(word.text) ? { ...word, confidence: 0.2 } : word)),
  );
  shop.textRecognizer.recognizeText.mockResolvedValue({ ...deliveryNote, rows });
  const { lines } = await shop.callAction(shop.staff, 'extractLineItems', image);
  expect(lines.map(line => line.uncertainFields)).toEqual([[], ['name']]);
});

it('reports no_items_found for text without items', async () => {
  shop.textRecognizer.recognizeText.mockResolvedValue(toPage('Thank you'));
  await expectRefusal(shop.callAction(shop.staff, 'extractLineItems', image), {
    code: 'no_items_found',
  });
});

describe.each(['extractLineItems', 'extractHandwriting'] as const)('%s', action => {
  it('stores nothing', () => shop.expectNoWrites(() => shop.callAction(shop.staff, action, image)));

  it('reports no_text_found for a blank photo', async () => {
    shop.textRecognizer.recognizeText.mockResolvedValue({ rows: [] });
    await expectRefusal(shop.callAction(shop.staff, action, image), { code: 'no_text_found' });
  });

  it('reports invalid_image for a file that is no image', async () => {
    shop.textRecognizer.recognizeText.mockRejectedValue(new InvalidImageError('Unknown format'));
    await expectRefusal(shop.callAction(shop.staff, action, image), { code: 'invalid_image' });
  });

  it('rejects a photo over MAX_PHOTO_BYTES without running the recognizer', async () => {
    const imageBase64 = Buffer.alloc(MAX_PHOTO_BYTES + 3).toString('base64');
    await expectRefusal(shop.callAction(shop.staff, action, { imageBase64 }), {
      issues: [{ path: 'imageBase64', message: 'A photo can be up to 10 MB.' }],
    });
    expect(shop.textRecognizer.recognizeText).not.toHaveBeenCalled();
  });
});
