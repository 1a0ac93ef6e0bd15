import fc from 'fast-check';
import { formatDecimalInput, parseDecimal } from '../../../contracts/parseDecimal';

it.each([
  ['1.5', 1500],
  ['1,5', 1500],
  [' 12 ', 12_000],
  ['.5', 500],
  ['5.', 5000],
  ['0,125', 125],
  ['1.250', 1250],
  ['£1.15', 1150],
  ['1,15 €', 1150],
  ['1,234.5', 1_234_500],
  ['1.234,5', 1_234_500],
  ['1 234,5', 1_234_500],
  ['1\u00a0000', 1_000_000],
  ['1’234.5', 1_234_500],
  ['1,000,000', 1_000_000_000],
  ['1,00,000', 100_000_000],
  ['１２', 12_000],
])('parses %j as %d thousandths', (text, scaledValue) => {
  expect(parseDecimal(text, 3, 'en-GB')).toEqual({ scaledValue });
});

it.each([
  ['', 'not_a_number'],
  [',', 'not_a_number'],
  ['two', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['1 5', 'not_a_number'],
  ['1,5.2', 'not_a_number'],
  ['-1', 'negative'],
  ['1,250', 'ambiguous'],
  ['0.1234', 'too_precise'],
])('rejects %j as %s', (text, failure) => {
  expect(parseDecimal(text, 3, 'en-GB')).toEqual({ failure });
});

it('takes a comma before three digits as the decimal mark in a locale that uses one', () => {
  expect(parseDecimal('1,250', 3, 'de-DE')).toEqual({ scaledValue: 1250 });
});

it('rejects a point before three digits in a locale that groups with points', () => {
  expect(parseDecimal('1.250', 3, 'de-DE')).toEqual({ failure: 'ambiguous' });
});

it('parses whatever formatDecimalInput returns back to the same value', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom(0, 2, 3),
      fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'ja-JP'),
      (scaledValue, decimals, locale) => {
        const text = formatDecimalInput(scaledValue, decimals, locale);
        expect(parseDecimal(text, decimals, locale)).toEqual({ scaledValue });
      },
    ),
    { seed: 6 },
  );
});

it('parses a number as Intl groups it in the same locale', () => {
  const locale = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(fc.nat(1e11), locale, (scaledValue, localeName) => {
      const text = (scaledValue / 100).toLocaleString(localeName, { minimumFractionDigits: 2 });
      expect(parseDecimal(text, 2, localeName)).toEqual({ scaledValue });
    }),
    { seed: 7, numRuns: 500 },
  );
});

it('yields a failure or a non-negative integer for arbitrary text', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-£\d.,' ]{0,12}$/));
  fc.assert(
    fc.property(anyText, text => {
      const result = parseDecimal(text, 3, 'en-GB');
      expect('failure' in result ? '0' : String(result.scaledValue)).toMatch(/^\d+$/);
    }),
    { seed: 8, numRuns: 1000 },
  );
});
