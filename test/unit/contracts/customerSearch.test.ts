import fc from 'fast-check';
import {
  createCustomerSearchTokens,
  parseCustomerSearch,
} from '../../../contracts/inbox/customerSearch';

function isMatch(searchText: string, name: string, handle: string): boolean {
  const tokens = createCustomerSearchTokens(name, handle);
  return parseCustomerSearch(searchText).every(word => tokens.includes(word));
}

it.each(['zoe', 'ZOË ', 'obri', "o'brien zo", 'O’Brien', 'zoe@example.com'])(
  'finds a customer by name or e-mail with "%s"',
  searchText => {
    expect(isMatch(searchText, "Zoë O'Brien", 'zoe@example.com')).toBe(true);
  },
);

it.each(['07700 900123', '+44 (0)7700-900123', '00447700900123', '0123', 'sam 900123'])(
  'finds a customer by phone number with "%s"',
  searchText => {
    expect(isMatch(searchText, 'Sam', '+44 7700 900123')).toBe(true);
  },
);

it('finds a customer by name and a phone number with its trunk prefix', () => {
  expect(isMatch('sam 07700 900123', 'Sam', '+44 7700 900123')).toBe(true);
});

it.each(['brien', 'zoe clark', '555'])('does not find that customer with "%s"', searchText => {
  expect(isMatch(searchText, "Zoë O'Brien", '+44 7700 900123')).toBe(false);
});

const anyText = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[\d +()-]{1,20}$/));

it('finds every customer by their own name', () => {
  fc.assert(
    fc.property(anyText, anyText, (name, handle) => {
      expect(isMatch(name, name, handle)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('finds every customer by their own handle', () => {
  fc.assert(
    fc.property(anyText, anyText, (name, handle) => {
      expect(isMatch(handle, name, handle)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
