import sharp from 'sharp';
import { renderDocument, renderText, type SampleLine } from '../../../dev/samples/renderDocument';
import { readHandwriting } from '../../../functions/src/ai/handwriting/readHandwriting';
import { parseLineItems } from '../../../functions/src/ai/lineItems/parseLineItems';
import { createTextRecognizer } from '../../../functions/src/ai/ocr/createTextRecognizer';
import { InvalidImageError } from '../../../functions/src/ports/textRecognizer';

const recognizer = createTextRecognizer();
const lines: SampleLine[] = [
  { sku: 'MLK-204', name: 'Whole milk 4 x 2L', quantity: 6, unitCost: '6.40' },
  { sku: 'BNS-110', name: 'Espresso beans 1kg', quantity: 1, unitCost: '14.50' },
  { sku: 'CUP-812', name: 'Paper cups', quantity: 250, unitCost: '0.06' },
];

function renderNote(): Promise<Buffer> {
  return renderDocument({ kind: 'deliveryNote', supplierName: 'Harbour Foods', lines });
}

function renderBlankImage(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

async function scanLines(image: Buffer) {
  return parseLineItems(await recognizer.recognizeText(image)).lines;
}

describe('recognizeText', () => {
  it('reads the lines, supplier and subtotal of a delivery note', async () => {
    const document = parseLineItems(await recognizer.recognizeText(await renderNote()));
    expect(document).toMatchObject({ lines, supplierName: 'Harbour Foods', total: '67.90' });
  });

  it('reads the lines of a shop receipt', async () => {
    const image = await renderDocument({ kind: 'receipt', supplierName: 'Corner Shop', lines });
    expect(await scanLines(image)).toMatchObject(
      lines.map(({ name, quantity, unitCost }) => ({ name, quantity, unitCost })),
    );
  });

  it.each([6, -25, 90, 180, 270])('reads a note rotated by %d degrees', async degrees => {
    const image = await sharp(await renderNote())
      .rotate(degrees, { background: 'tan' })
      .toBuffer();
    expect(await scanLines(image)).toMatchObject(lines);
  });

  it('applies the EXIF orientation', async () => {
    const mirrored = sharp(await renderNote()).flop();
    const image = await mirrored.withMetadata({ orientation: 2 }).toBuffer();
    expect(await scanLines(image)).toMatchObject(lines);
  });

  it('reads a note that is half in shadow', async () => {
    const background = { r: 0, g: 0, b: 0, alpha: 0.65 };
    const shadow = { create: { width: 700, height: 500, channels: 4 as const, background } };
    const image = await sharp(await renderNote())
      .composite([{ input: shadow, gravity: 'east' }])
      .toBuffer();
    expect(await scanLines(image)).toMatchObject(lines);
  });

  it('reads a greyscale PNG', async () => {
    const image = await sharp(await renderText(['Order more oat milk']))
      .toColourspace('b-w')
      .png()
      .toBuffer();
    expect(readHandwriting(await recognizer.recognizeText(image)).text).toBe('Order more oat milk');
  });

  it.each([
    [600, 800],
    [1, 1],
    [9000, 2],
    [2, 9000],
  ])('returns no rows for a blank image of %d × %d pixels', async (width, height) => {
    expect(await recognizer.recognizeText(await renderBlankImage(width, height))).toEqual({
      rows: [],
    });
  });

  it.each([
    ['an empty buffer', ''],
    ['a PDF', '%PDF-1.7'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('rejects %s with InvalidImageError', async (_, content) => {
    await expect(recognizer.recognizeText(Buffer.from(content))).rejects.toThrow(InvalidImageError);
  });

  it('rejects a truncated JPEG with InvalidImageError', async () => {
    const image = (await renderNote()).subarray(0, 5000);
    await expect(recognizer.recognizeText(image)).rejects.toThrow(InvalidImageError);
  });

  it('rejects an image of 64 megapixels with InvalidImageError', async () => {
    const image = await renderBlankImage(8000, 8000);
    await expect(recognizer.recognizeText(image)).rejects.toThrow(InvalidImageError);
  });
});
