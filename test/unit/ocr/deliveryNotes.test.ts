import { parseLineItems } from '../../../functions/src/ai/lineItems/parseLineItems';
import { toPage } from '../../support/toPage';
import { listLines } from './listLines';

describe('parseLineItems on the columns of a delivery note', () => {
  it('reads a note without SKUs or prices', () => {
    expect(
      listLines(`
      Qty Description
       12 Whole milk 4 x 2L
    1,000 Paper cup 8oz
    1,012 Total items`),
    ).toEqual(['12 × Whole milk 4 x 2L', '1000 × Paper cup 8oz']);
  });

  it('skips a title and an order summary above the header', () => {
    expect(
      listLines(`
      Goods delivered: items and quantity
      Order no     Delivery date    Total items
      55120        04/03/2027       2

      Product          Quantity
      Rye flour               2`),
    ).toEqual(['2 × Rye flour']);
  });

  it('takes the delivered quantity', () => {
    expect(
      listLines(`
      Item     Description    Qty Ordered   Qty Delivered   To follow
      A-101    Rye flour               10               6           4`),
    ).toEqual(['6 × [A-101] Rye flour']);
  });

  it('drops a line with no delivered quantity', () => {
    expect(
      listLines(`
      Item     Description    Qty Ordered   Qty Delivered   To follow
      A-101    Rye flour               10               6           4
      A-102    Oat milk                 5               0           5
      A-103    Brown sugar              2               -           2`),
    ).toEqual(['6 × [A-101] Rye flour']);
  });

  it('takes the ordered quantity when the delivered column is left for a pen', () => {
    expect(
      listLines(`
      Description    Ordered   Received
      Rye flour           10
      Oat milk             5`),
    ).toEqual(['10 × Rye flour', '5 × Oat milk']);
  });

  it('reads headings that wrap onto a second row', () => {
    expect(
      listLines(`
      Product                   Qty       Qty     Unit     Line
      code     Description  ordered   shipped    price    total
      77120    Rye flour         10         6     1.50     9.00`),
    ).toEqual(['6 × [77120] Rye flour @ 1.50']);
  });

  it('ignores columns for row number, pack size, unit and tax', () => {
    expect(
      listLines(`
      #   SKU     Product      Pack size   Qty   Unit   Price   VAT %   Total
      1   RF-10   Rye flour    6 x 1kg       2   case    9.00      20   18.00
      2   OM-22   Oat milk     12            3   case   14.40       0   43.20`),
    ).toEqual(['2 × [RF-10] Rye flour @ 9.00', '3 × [OM-22] Oat milk @ 14.40']);
  });

  it('ignores row numbers that have no heading', () => {
    expect(
      listLines(`
          Code    Product     Qty
      1   RF-10   Rye flour     2
      2   OM-22   Oat milk      3`),
    ).toEqual(['2 × [RF-10] Rye flour', '3 × [OM-22] Oat milk']);
  });

  it('finds by arithmetic which price was charged', () => {
    expect(
      listLines(`
      Description   Qty   List price   Net price     Net    VAT   Gross
      Rye flour       2        10.00        9.00   18.00   3.60   21.60`),
    ).toEqual(['2 × Rye flour @ 9.00']);
  });

  it('takes a labelled SKU out of the name', () => {
    expect(
      listLines(`
      Item                      Qty
      Rye flour (SKU: RF-10)      2`),
    ).toEqual(['2 × [RF-10] Rye flour']);
  });

  it('reads quantities that carry a unit', () => {
    expect(
      listLines(`
      Item          Qty        Price
      Bananas       2.5 kg     1.10/kg
      Lemons        3cs        12.00
      Limes         x4         0.30`),
    ).toEqual(['2.5 × Bananas @ 1.10', '3 × Lemons @ 12.00', '4 × Limes @ 0.30']);
  });

  it('reads German headings, decimal commas and thousands', () => {
    expect(
      listLines(`
      Pos   Art.-Nr.   Bezeichnung     Menge   Einzelpreis       Gesamt
      1     40012      Papiertüte      1.500          0,07       105,00
      2     40020      Bergkäse        1,250         18,00        22,50
      3     40031      Mühle               1      1 249,00     1 249,00`),
    ).toEqual([
      '1500 × [40012] Papiertüte @ 0.07',
      '1.25 × [40020] Bergkäse @ 18.00',
      '1 × [40031] Mühle @ 1249.00',
    ]);
  });

  it('reads a priced table without a header', () => {
    expect(
      listLines(`
      RF-100   Rye flour 6 x 1kg      2    9.00   18.00
      OM-220   Oat milk             120    1.40  168.00`),
    ).toEqual(['2 × [RF-100] Rye flour 6 x 1kg @ 9.00', '120 × [OM-220] Oat milk @ 1.40']);
  });

  it('reads a list without a header or prices', () => {
    expect(
      listLines(`
      14 Mill Lane
      2 x Rye flour
      12 x Oat milk 1L`),
    ).toEqual(['2 × Rye flour', '12 × Oat milk 1L']);
  });
});

describe('parseLineItems on the rows of a delivery note', () => {
  it('joins a name that wraps below its figures', () => {
    expect(
      listLines(`
      Description                 Qty
      Almond croissant, frozen      3
      48 x 95g
      Oat milk                      2`),
    ).toEqual(['3 × Almond croissant, frozen 48 x 95g', '2 × Oat milk']);
  });

  it('joins a name that wraps above its figures', () => {
    expect(
      listLines(`
      Description                 Qty

      Oat milk                      2

      Almond croissant, frozen
      48 x 95g                      3`),
    ).toEqual(['2 × Oat milk', '3 × Almond croissant, frozen 48 x 95g']);
  });

  it('joins a name that wraps around its figures', () => {
    expect(
      listLines(`
      Description                 Qty

      Almond croissant, frozen
                                    3
      48 x 95g

      Oat milk                      2`),
    ).toEqual(['3 × Almond croissant, frozen 48 x 95g', '2 × Oat milk']);
  });

  it('keeps section titles and remarks out of the names', () => {
    expect(
      listLines(`
      Description                 Qty
      CHILLED
      Salted butter portions 7g     3
      Batch 4471
      Oat milk                      2
      Dry goods
      Rye flour                     1`),
    ).toEqual(['3 × Salted butter portions 7g', '2 × Oat milk', '1 × Rye flour']);
  });

  it('skips carriage, returns, tax and totals', () => {
    expect(
      listLines(`
      Description          Qty   Price    Total
      Rye flour              2    9.00    18.00
      Crate returned        -1    4.00    -4.00
      Next day delivery      1    6.00     6.00
                              Subtotal    20.00
                               VAT 20%     4.00
                                 Total    24.00`),
    ).toEqual(['2 × Rye flour @ 9.00']);
  });

  it('keeps a product whose name contains a keyword', () => {
    expect(
      listLines(`
      Description            Qty
      Total Greek yoghurt      2
      Carriage bolt M8        50`),
    ).toEqual(['2 × Total Greek yoghurt', '50 × Carriage bolt M8']);
  });

  it('continues after the subtotal of a section', () => {
    expect(
      listLines(`
      Description   Qty   Price    Total
      Rye flour       2    9.00    18.00
      Subtotal                     18.00
      Oat milk        3    1.40     4.20`),
    ).toEqual(['2 × Rye flour @ 9.00', '3 × Oat milk @ 1.40']);
  });

  it('repairs lookalikes in a SKU from the pattern of the others', () => {
    expect(
      listLines(`
      Code       Product     Qty
      S0Y-64O7   Soya milk     1
      RYE-1182   Rye flour     1
      TEA-2291   Green tea     1`)[0],
    ).toBe('1 × [SOY-6407] Soya milk');
  });
});

describe('parseLineItems on the arithmetic of a delivery note', () => {
  function parseRow(row: string) {
    return parseLineItems(
      toPage(`Item   Qty   Price   Disc %   Total\nTea      1    2.00             2.00\n${row}`),
    ).lines[1];
  }

  it('trusts an unclear quantity that the line total confirms', () => {
    expect(parseRow('Jam      3¿   2.00             6.00')).toMatchObject({
      quantity: 3,
      uncertainFields: [],
    });
  });

  it('derives a missing quantity as an uncertain value', () => {
    expect(parseRow('Jam           2.00             6.00')).toMatchObject({
      quantity: 3,
      uncertainFields: ['quantity'],
    });
  });

  it('reports clear figures that contradict the line total as uncertain', () => {
    expect(parseRow('Jam      8    2.00             6.00')).toMatchObject({
      quantity: 8,
      uncertainFields: ['quantity', 'unitCost'],
    });
  });

  it('marks a quantity of "1.500" that no amount explains', () => {
    expect(parseLineItems(toPage('Item     Qty\nBags   1.500')).lines).toMatchObject([
      { uncertainFields: ['quantity'] },
    ]);
  });

  it('takes a dash for a misread 1 when the line total says so', () => {
    expect(parseRow('Jam      -    2.00             2.00')).toMatchObject({ quantity: 1 });
  });

  it('allows for a line discount', () => {
    expect(parseRow('Jam      3    2.00       10    5.40')).toMatchObject({
      unitCost: '2.00',
      uncertainFields: [],
    });
  });
});

describe('parseLineItems on the rest of a delivery note', () => {
  const note = `
    DELIVERY NOTE           Harbour Foods Ltd
    No. 4471                14 Mill Lane
    Description   Qty   Price    Total
    Rye flour       2    9.00    18.00
    VAT                           3.60
    Total                        21.60`;

  it('finds the supplier beside the title', () => {
    expect(parseLineItems(toPage(note)).supplierName).toBe('Harbour Foods Ltd');
  });

  it('reports no total when the only one includes tax', () => {
    expect(parseLineItems(toPage(note)).total).toBeUndefined();
  });

  it('returns no lines for a letter', () => {
    expect(parseLineItems(toPage('Dear Sam,\nWe close at 5.30 on 3 May.\nThank you'))).toEqual({
      lines: [],
    });
  });
});
