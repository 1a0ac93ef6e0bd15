export type DecimalFailure = 'not_a_number' | 'negative' | 'ambiguous' | 'too_precise';

export type ParsedDecimal = { scaledValue: number } | { failure: DecimalFailure };

function getDecimalSeparator(locale: string): ',' | '.' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Returns the digits of "1234", "1,234", "1.234.567" or "1,23,456", or undefined for other text. */
function removeGrouping(text: string): string | undefined {
  const isValid = /^\d*$/.test(text) || /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/.test(text);
  return isValid ? text.replace(/\D/g, '') : undefined;
}

/**
 * Parses a typed non-negative number into an integer of 10^-decimals. The decimal mark is a point or
 * a comma in any locale. "1,250" is ambiguous unless its mark is the decimal separator of `locale`.
 */
export function parseDecimal(text: string, decimals: number, locale: string): ParsedDecimal {
  const number = text
    .normalize('NFKC')
    .replace(/’/g, "'")
    .replace(/^[\s\p{Sc}]+|[\s\p{Sc}]+$/gu, '');
  if (/^[-−]\s*\p{Sc}?[.,]?\d/u.test(number)) {
    return { failure: 'negative' };
  }
  if (!/\d/.test(number)) {
    return { failure: 'not_a_number' };
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(number) && !number.includes(getDecimalSeparator(locale))) {
    return { failure: 'ambiguous' };
  }

  // The decimal mark is the last separator, unless it occurs twice and is therefore a group separator.
  const [, head = '', mark, tail = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const hasFraction = mark !== undefined && !head.includes(mark);
  const integerDigits = removeGrouping(hasFraction ? head : number);
  const fractionDigits = hasFraction ? tail.replace(/0+$/, '') : '';
  if (integerDigits === undefined) {
    return { failure: 'not_a_number' };
  }
  if (fractionDigits.length > decimals) {
    return { failure: 'too_precise' };
  }
  return { scaledValue: Number(`0${integerDigits}${fractionDigits.padEnd(decimals, '0')}`) };
}

/** The inverse of parseDecimal, for the initial text of a field. It has no grouping. */
export function formatDecimalInput(scaledValue: number, decimals: number, locale: string): string {
  return (scaledValue / 10 ** decimals).toFixed(decimals).replace('.', getDecimalSeparator(locale));
}
