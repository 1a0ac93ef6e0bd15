import { parseLineItems } from '../../../functions/src/ai/lineItems/parseLineItems';
import { toPage } from '../../support/toPage';
import { listLines } from './listLines';

describe('parseLineItems on a shop receipt', () => {
  it('counts one unit when no quantity is printed', () => {
    expect(
      listLines(`
      Tel 01632 960111
      EGGS 12              £2.40 A
      MILK 2 L             £1.65 A
      BALANCE DUE          £4.05`),
    ).toEqual(['1 × EGGS 12 @ 2.40', '1 × MILK 2 L @ 1.65']);
  });

  it('ignores the rows after the total', () => {
    expect(
      listLines(`
      EGGS 12              £2.40 A
      MILK 2 L             £1.65 A
      BALANCE DUE          £4.05
      CLUBCARD PLUS        £4.05`),
    ).toEqual(['1 × EGGS 12 @ 2.40', '1 × MILK 2 L @ 1.65']);
  });

  it.each([
    '3 Lemons',
    '3x Lemons',
    '3 x Lemons',
    '3xLemons',
    'Lemons x3',
    'Lemons x 3',
    'Lemons     3',
    'Lemons 3 @ 0.40',
    '3.000 Lemons  0.40',
  ])('reads the quantity in "%s"', label => {
    expect(listLines(`${label.padEnd(24)}1.20\n${'Total'.padEnd(24)}1.20`)).toEqual([
      '3 × Lemons @ 0.40',
    ]);
  });

  it('takes the name from the row above a weight', () => {
    expect(
      listLines(`
      BANANAS
      1.150 kg @ 2.00/kg       2.30
      SUGAR                    4.39`),
    ).toEqual(['1.15 × BANANAS @ 2.00', '1 × SUGAR @ 4.39']);
  });

  it('gives a multiplier row to the neighbor whose amount it explains', () => {
    expect(
      listLines(`
      BREAD                    1.10
        2 @ 0.80
      BUTTER                   1.60
      JAM                      6.00
        3 x 2.00`),
    ).toEqual(['1 × BREAD @ 1.10', '2 × BUTTER @ 0.80', '3 × JAM @ 2.00']);
  });

  it('reads a product code before or after the name', () => {
    expect(
      listLines(`
      E  482914 OAT MILK          8.99
      RYE BREAD 007874235 F       2.50 N`),
    ).toEqual(['1 × [482914] OAT MILK @ 8.99', '1 × [007874235] RYE BREAD @ 2.50']);
  });

  it('skips discounts and service charges', () => {
    expect(
      listLines(`
      Coffee                   3.00
      Meal deal               -0.50
      Staff price              0.30-
      Cake                     2.00
      Service charge 10%       0.42`),
    ).toEqual(['1 × Coffee @ 3.00', '1 × Cake @ 2.00']);
  });

  it('stops at a sum whose label is unknown', () => {
    expect(
      listLines(`
      Kaffe                   30,00
      Kage                    25,00
      I alt                   55,00
      Dankort                 55,00`),
    ).toEqual(['1 × Kaffe @ 30.00', '1 × Kage @ 25.00']);
  });

  it('keeps an item that happens to cost the sum of those above it', () => {
    expect(
      listLines(`
      Tea                      1.00
      Scone                    2.00
      Soup                     3.00
      Total                    6.00`),
    ).toHaveLength(3);
  });

  it('reads a "Price" column as line totals when they add up to the total', () => {
    expect(
      listLines(`
      Qty  Item               Price
      2    Tea                 3.00
      1    Scone               2.00
           Total               5.00`),
    ).toEqual(['2 × Tea @ 1.50', '1 × Scone @ 2.00']);
  });

  it('reads amounts that are split or joined to a dot leader', () => {
    expect(
      listLines(`
      Tea...............3.00
      Scone           12. 50`),
    ).toEqual(['1 × Tea @ 3.00', '1 × Scone @ 12.50']);
  });

  it('reads a currency without decimals', () => {
    expect(
      listLines(`
      2 Green tea            ¥1,200
      Rice cake                ¥350
      Total                  ¥1,550`),
    ).toEqual(['2 × Green tea @ 600.00', '1 × Rice cake @ 350.00']);
  });

  it('reports the printed sum even when a line was not read', () => {
    const page = toPage(`
      Tea                      1.00
      Subtotal                 3.00
      Tax                      0.60`);
    expect(parseLineItems(page).total).toBe('3.00');
  });
});
