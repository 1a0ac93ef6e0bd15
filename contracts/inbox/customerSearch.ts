import { createPrefixTokens, splitSearchWords } from '../search';

const PHONE_NUMBER_PATTERN = /^[\s+().-]*\d[\d\s+().-]*$/;
const MAX_PHONE_DIGITS = 15;

function getDigits(phoneNumber: string): string {
  return phoneNumber.replace(/\(0\)|\D/g, '').slice(-MAX_PHONE_DIGITS);
}

/** Indexes word prefixes, and every run of digits of a handle that is a phone number. */
export function createCustomerSearchTokens(name: string, handle: string): string[] {
  const digits = PHONE_NUMBER_PATTERN.test(handle) ? getDigits(handle) : '';
  const digitSuffixes = Array.from(digits, (_, index) => digits.slice(index));
  return createPrefixTokens([...splitSearchWords(`${name} ${handle}`), ...digitSuffixes]);
}

/** Returns the tokens that a match must have. A phone number loses its spacing and trunk prefix. */
export function parseCustomerSearch(text: string): string[] {
  return PHONE_NUMBER_PATTERN.test(text)
    ? [getDigits(text).replace(/^0+(?=\d)/, '')]
    : splitSearchWords(text);
}
