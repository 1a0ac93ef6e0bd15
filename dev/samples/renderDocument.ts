import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

export interface SampleLine {
  name: string;
  sku?: string;
  quantity: number;
  /** A decimal string, such as "6.40". A receipt needs it. */
  unitCost?: string;
}

export interface SampleDocument {
  kind: 'deliveryNote' | 'receipt';
  supplierName: string;
  lines: SampleLine[];
}

/** Text whose left edge, or right edge if isRightAligned, is at x. */
interface Cell {
  text: string;
  x: number;
  isRightAligned?: boolean;
  isBold?: boolean;
}

const FONT_DIRECTORY = path.resolve('assets/fonts');
const FONT_SIZE = 26;
const ROW_HEIGHT = 54;
const MARGIN = 70;
const NOTE_WIDTH = 1400;
const RECEIPT_WIDTH = 820;
const TAX_RATE = 0.2;

/** Draws document as a JPEG, in the app's own font. Run from the project's root directory. */
export function renderDocument(document: SampleDocument): Promise<Buffer> {
  return document.kind === 'receipt'
    ? renderRows(layOutReceipt(document), RECEIPT_WIDTH)
    : renderRows(layOutDeliveryNote(document), NOTE_WIDTH);
}

/** Draws each entry of lines as one row of a JPEG. No lines give a blank page. */
export function renderText(lines: string[]): Promise<Buffer> {
  return renderRows(
    lines.map(text => [{ text, x: MARGIN }]),
    RECEIPT_WIDTH,
  );
}

function layOutDeliveryNote({ supplierName, lines }: SampleDocument): Cell[][] {
  const hasSkus = lines.some(({ sku }) => sku);
  const hasCosts = lines.some(({ unitCost }) => unitCost);
  const toRow = (sku: string, name: string, quantity: string, cost: string, total: string) => [
    { text: hasSkus ? sku : '', x: MARGIN },
    { text: name, x: hasSkus ? 290 : MARGIN },
    { text: quantity, x: 950, isRightAligned: true },
    { text: hasCosts ? cost : '', x: 1150, isRightAligned: true },
    { text: hasCosts ? total : '', x: NOTE_WIDTH - MARGIN, isRightAligned: true },
  ];
  return [
    [
      { text: supplierName, x: MARGIN, isBold: true },
      { text: 'Delivery note', x: NOTE_WIDTH - MARGIN, isRightAligned: true },
    ],
    [{ text: '14 Mill Lane, Harnby', x: MARGIN }],
    [],
    toRow('Code', 'Description', 'Qty', 'Unit price', 'Amount').map(cell => ({
      ...cell,
      isBold: true,
    })),
    ...lines.map(line => {
      const total = line.unitCost ? sumLines([line]).toFixed(2) : '';
      return toRow(line.sku ?? '', line.name, `${line.quantity}`, line.unitCost ?? '', total);
    }),
    [],
    ...(hasCosts
      ? listTotals(lines).map(([label, amount]) => toRow('', '', '', label, amount))
      : []),
  ];
}

function layOutReceipt({ supplierName, lines }: SampleDocument): Cell[][] {
  const toRow = (label: string, amount: string) => [
    { text: label, x: MARGIN },
    { text: amount, x: RECEIPT_WIDTH - MARGIN, isRightAligned: true },
  ];
  return [
    [{ text: supplierName, x: MARGIN, isBold: true }],
    [{ text: '3 Market Street, Harnby', x: MARGIN }],
    [],
    ...lines.map(line => toRow(`${line.quantity} x ${line.name}`, sumLines([line]).toFixed(2))),
    [],
    ...listTotals(lines).map(([label, amount]) => toRow(label, amount)),
    [{ text: 'Thank you for shopping with us', x: MARGIN }],
  ];
}

function sumLines(lines: SampleLine[]): number {
  return lines.reduce((sum, { quantity, unitCost }) => sum + quantity * Number(unitCost), 0);
}

function listTotals(lines: SampleLine[]): [label: string, amount: string][] {
  const subtotal = sumLines(lines);
  return [
    ['Subtotal', subtotal.toFixed(2)],
    ['VAT 20%', (subtotal * TAX_RATE).toFixed(2)],
    ['Total', (subtotal * (1 + TAX_RATE)).toFixed(2)],
  ];
}

async function renderRows(rows: Cell[][], width: number): Promise<Buffer> {
  const overlays = await Promise.all(
    rows.flatMap((cells, index) =>
      cells
        .filter(({ text }) => text !== '')
        .map(cell => renderCell(cell, MARGIN + index * ROW_HEIGHT)),
    ),
  );
  const height = 2 * MARGIN + rows.length * ROW_HEIGHT;
  return sharp({ create: { width, height, channels: 3, background: '#faf8f2' } })
    .composite(overlays)
    .jpeg({ quality: 90 })
    .toBuffer();
}

async function renderCell(cell: Cell, top: number): Promise<OverlayOptions> {
  const style = cell.isBold ? 'Bold' : 'Regular';
  const markup = cell.text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const { data, info } = await sharp({
    text: {
      // sharp crops text to its ink, so an invisible bar gives every cell the same baseline.
      text: `${markup}<span alpha="1%">|</span>`,
      font: `DM Sans ${style} ${FONT_SIZE}`,
      fontfile: path.join(FONT_DIRECTORY, `DMSans-${style}.ttf`),
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, top, left: cell.isRightAligned ? cell.x - info.width : cell.x };
}
