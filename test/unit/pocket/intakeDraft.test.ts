import { MAX_INTAKE_LINE_COUNT, type ScannedLine } from '../../../contracts/pocket/models';
import {
  applyPageResult,
  removePage,
  type IntakeDraft,
} from '../../../src/view/screens/pocket/intakes/intakeDraft';
import {
  getLineAmountMinor,
  getPrintedTotal,
} from '../../../src/view/screens/pocket/intakes/intakeTotals';

const line: ScannedLine = { name: 'Butter', quantityMilli: 2000, uncertainFields: [] };
const draft: IntakeDraft = {
  id: 'intake-1',
  createdAtMs: 0,
  supplierName: '',
  pages: [
    { id: 'page-1', relativePath: 'a', contentType: 'image/jpeg', byteCount: 1, status: 'pending' },
  ],
  lines: [{ ...line, id: 'typed', name: 'Eggs' }],
};
const listNames = ({ lines }: IntakeDraft) => lines.map(({ name }) => name);

describe('applyPageResult', () => {
  it('adds the lines of a page once if its result arrives twice', () => {
    const once = applyPageResult(draft, 'page-1', { lines: [line] });
    expect(listNames(applyPageResult(once, 'page-1', { lines: [line] }))).toEqual([
      'Eggs',
      'Butter',
    ]);
  });

  it('keeps a supplier name that the user typed', () => {
    const result = { lines: [line], supplierName: 'VALLEY DAIRY LTD' };
    const { supplierName } = applyPageResult({ ...draft, supplierName: 'Dairy' }, 'page-1', result);
    expect(supplierName).toBe('Dairy');
  });

  it('fails a page that would exceed MAX_INTAKE_LINE_COUNT', () => {
    const lines = Array.from({ length: MAX_INTAKE_LINE_COUNT }, () => line);
    expect(applyPageResult(draft, 'page-1', { lines }).pages[0]?.error).toEqual({
      code: 'too_many_lines',
    });
  });
});

it('keeps the typed lines when a page is removed', () => {
  const scanned = applyPageResult(draft, 'page-1', { lines: [line] });
  expect(listNames(removePage(scanned, 'page-1'))).toEqual(['Eggs']);
});

describe('getLineAmountMinor', () => {
  it('uses the printed total of a line whose cost was rounded', () => {
    const rounded = { quantityMilli: 100_000, unitCostMinor: 13, lineTotalMinor: 1250 };
    expect(getLineAmountMinor(rounded)).toBe(1250);
  });

  it('ignores a printed total that contradicts the quantity', () => {
    const misread = { quantityMilli: 8000, unitCostMinor: 115, lineTotalMinor: 345 };
    expect(getLineAmountMinor(misread)).toBe(920);
  });
});

describe('getPrintedTotal', () => {
  const pages = [{ totalMinor: 400 }, { totalMinor: 1000 }];

  it('uses the last total if it covers every page', () => {
    expect(getPrintedTotal(pages, 1000)).toBe(1000);
  });

  it('adds the totals of separate pages', () => {
    expect(getPrintedTotal(pages, 1400)).toBe(1400);
  });
});
