import { createLineFormSchema } from '../../../contracts/pocket/lineForm';

const form = { name: ' Oat milk ', sku: '', quantity: '2', unitCost: '' };

function parseForm(fields: Partial<typeof form>, currency = 'GBP') {
  return createLineFormSchema({ locale: 'en-GB', currency }).safeParse({ ...form, ...fields });
}

it('omits a blank SKU and a blank cost', () => {
  expect(parseForm({}).data).toEqual({ name: 'Oat milk', quantityMilli: 2000 });
});

it.each([
  ['GBP', '1,15', 115],
  ['JPY', '480', 480],
  ['KWD', '0.125', 125],
])('parses a %s cost of %s into minor units', (currency, unitCost, expectedMinor) => {
  expect(parseForm({ unitCost }, currency).data?.unitCostMinor).toBe(expectedMinor);
});

it.each([
  [{ name: ' ' }, "Enter the item's name."],
  [{ quantity: '' }, 'Enter the quantity.'],
  [{ quantity: '0' }, 'The quantity must be more than 0.'],
  [{ quantity: '-2' }, "This can't be negative."],
  [{ quantity: '1000001' }, 'The quantity can be up to 1 million.'],
  [
    { quantity: '1,500' },
    'Is 1,500 thousands or a decimal? Type 1500, or use a point for a decimal.',
  ],
  [{ unitCost: '0.125' }, 'Use up to 2 decimals.'],
  [{ unitCost: 'free' }, 'Enter a number, using digits only.'],
])('names the cause of refusing %j', (fields, expectedMessage) => {
  expect(parseForm(fields).error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});
