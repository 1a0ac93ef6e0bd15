import fc from 'fast-check';
import { parseLineItems } from '../../../functions/src/ai/lineItems/parseLineItems';
import { toPage } from '../../support/toPage';

const PARAMETERS = { seed: 6, numRuns: 200 };
const HEADINGS = {
  sku: ['Code', 'SKU', 'Item No.', 'Ref', 'Product Code', 'Part #'],
  name: ['Description', 'Product', 'Item', 'Item Description', 'Goods'],
  quantity: ['Qty', 'Quantity', 'Delivered', 'Qty Supplied', 'Units'],
  unitCost: ['Price', 'Unit Price', 'Unit Cost', 'Each', 'Rate'],
  lineTotal: ['Total', 'Amount', 'Line Total', 'Net', 'Value'],
};
type Field = keyof typeof HEADINGS;

const item = fc.record({
  sku: fc.stringMatching(/^[A-H]{2}-[1-9][0-9]{3}$/),
  name: fc.constantFrom(
    'Whole milk 4 x 2L',
    'Tea',
    '7 Up 330ml',
    'Screws box of 200',
    'Flour 1.5kg',
  ),
  quantity: fc.integer({ min: 1, max: 2500 }),
  costInCents: fc.integer({ min: 1, max: 150_000 }),
});

const createColumnArbitrary = (field: Field) =>
  fc.record({
    field: fc.constant(field),
    heading: fc.constantFrom(...HEADINGS[field]),
    isRightAligned: field === 'name' ? fc.constant(false) : fc.boolean(),
  });

const columns = fc
  .subarray<Field>(['sku', 'unitCost', 'lineTotal'])
  .map((fields): Field[] => ['name', 'quantity', ...fields])
  .chain(fields => fc.shuffledSubarray(fields, { minLength: fields.length }))
  .chain(fields => fc.tuple(...fields.map(createColumnArbitrary)));

const items = fc.array(item, { minLength: 1, maxLength: 8 });
const locale = fc.constantFrom('en-GB', 'de-DE');

function formatCents(cents: number, localeName: string, useGrouping = true): string {
  return (cents / 100).toLocaleString(localeName, { minimumFractionDigits: 2, useGrouping });
}

describe('parseLineItems', () => {
  it('reads a table whatever the order, headings, alignment and number format of its columns', () => {
    const property = fc.property(items, columns, locale, (rows, layout, localeName) => {
      const hasField = (name: Field) => layout.some(({ field }) => field === name);
      // Only an amount shows whether "1.000" is one or a thousand.
      fc.pre(localeName === 'en-GB' || hasField('unitCost') || hasField('lineTotal'));
      const records = rows.map(({ sku, name, quantity, costInCents }) => ({
        sku,
        name,
        quantity: quantity.toLocaleString(localeName),
        unitCost: formatCents(costInCents, localeName),
        lineTotal: formatCents(quantity * costInCents, localeName),
      }));
      const printedColumns = layout.map(({ field, heading, isRightAligned }) => {
        const texts = [heading, ...records.map(record => record[field])];
        const width = Math.max(...texts.map(text => text.length));
        return texts.map(text => (isRightAligned ? text.padStart(width) : text.padEnd(width)));
      });
      const printout = Array.from({ length: rows.length + 1 }, (_, index) =>
        printedColumns.map(texts => texts[index]).join('  '),
      ).join('\n');

      expect(parseLineItems(toPage(printout)).lines).toEqual(
        rows.map(({ sku, name, quantity, costInCents }) => ({
          name,
          quantity,
          sku: hasField('sku') ? sku : undefined,
          unitCost: hasField('unitCost') ? formatCents(costInCents, 'en', false) : undefined,
          lineTotal: hasField('lineTotal')
            ? formatCents(quantity * costInCents, 'en', false)
            : undefined,
          uncertainFields: [],
        })),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('reads exactly the item rows of a receipt', () => {
    const property = fc.property(items, locale, (rows, localeName) => {
      const formatRow = (label: string, cents: number) =>
        label.padEnd(30) + formatCents(cents, localeName).padStart(14);
      const sum = rows.reduce((total, row) => total + row.quantity * row.costInCents, 0);
      const printout = [
        ...rows.map(row =>
          formatRow(`${row.quantity} x ${row.name}`, row.quantity * row.costInCents),
        ),
        ...['Total', 'Cash'].map(label => formatRow(label, sum)),
      ].join('\n');

      expect(parseLineItems(toPage(printout))).toMatchObject({
        lines: rows.map(({ name, quantity }) => ({ name, quantity })),
        total: formatCents(sum, 'en', false),
      });
    });
    fc.assert(property, PARAMETERS);
  });

  it('returns only well-formed lines for arbitrary text', () => {
    const token = fc.oneof(
      fc.constantFrom(...Object.values(HEADINGS).flat(), 'x', '@', '-', '0', 'Tea', '   '),
      fc.stringMatching(/^[-£]?[0-9]{0,25}[.,]?[0-9]{0,3}$/),
      fc.string({ maxLength: 6 }),
    );
    const row = fc.array(token, { maxLength: 7 }).map(tokens => tokens.join('  '));
    const property = fc.property(fc.array(row, { maxLength: 12 }), rows => {
      for (const line of parseLineItems(toPage(rows.join('\n'))).lines) {
        expect(line.name).not.toBe('');
        expect(line.quantity).toBeGreaterThan(0);
        expect(line.quantity).toBeLessThan(Infinity);
        expect(`${line.unitCost ?? '0.00'} ${line.lineTotal ?? '0.00'}`).toMatch(
          /^\d+\.\d{2,4} \d+\.\d{2,4}$/,
        );
      }
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 1000 });
  });
});
