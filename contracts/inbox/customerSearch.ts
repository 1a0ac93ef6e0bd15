import { createPrefixTokens, splitSearchWords } from '../search';

const PHONE_NUMBER_PATTERN = /^[\s+().-]*\d[\d\s+().-]*$/;
const MAX_PHONE_DIGITS = 15;

function getDigits(phoneNumber: string): string {
  return phoneNumber.replace(/\(0\)|\D/g, '').slice(-MAX_PHONE_DIGITS);
}

function removeTrunkPrefix(word: string): string {
  return word.replace(/^0+(?=\d)/, '');
}

/** Returns every suffix of the digits of `text`, or none if it is not a phone number. */
function listDigitSuffixes(text: string): string[] {
  const digits = PHONE_NUMBER_PATTERN.test(text) ? getDigits(text) : '';
  return Array.from(digits, (_, index) => digits.slice(index));
}

/** Indexes word prefixes, and every run of digits of a name or handle that is a phone number. */
export function createCustomerSearchTokens(name: string, handle: string): string[] {
  const words = splitSearchWords(`${name} ${handle}`);
  return createPrefixTokens([
    ...words,
    ...words.map(removeTrunkPrefix),
    ...listDigitSuffixes(name),
    ...listDigitSuffixes(handle),
  ]);
}

/** Returns the tokens that a match must have. A phone number loses its spacing and trunk prefix. */
export function parseCustomerSearch(text: string): string[] {
  const searchText = PHONE_NUMBER_PATTERN.test(text) ? getDigits(text) : text;
  return splitSearchWords(searchText).map(removeTrunkPrefix);
}
