import fc from 'fast-check';
import { parseTurnSettings } from '../../../functions/src/calls/turnSettings';

const TURN_SECRET = 'a-secret-for-tests';

it('has no default server', () => {
  expect(parseTurnSettings({ TURN_SECRET })).toBeUndefined();
});

it('splits TURN_URLS at commas', () => {
  const TURN_URLS = 'turn:example.com:3478, turns:example.com:443?transport=tcp';

  expect(parseTurnSettings({ TURN_URLS, TURN_SECRET })?.urls).toEqual([
    'turn:example.com:3478',
    'turns:example.com:443?transport=tcp',
  ]);
});

it('names TURN_URLS if an address has no scheme', () => {
  expect(() => parseTurnSettings({ TURN_URLS: 'example.com', TURN_SECRET })).toThrow('TURN_URLS');
});

it('names TURN_SECRET if it is missing', () => {
  expect(() => parseTurnSettings({ TURN_URLS: 'turn:example.com' })).toThrow('TURN_SECRET');
});

it('reads any list of URLs, whatever the spaces around its commas', () => {
  const urls = fc.array(fc.stringMatching(/^(stun|turns?):[a-z.]{1,12}(:\d{1,5})?$/), {
    minLength: 1,
  });
  fc.assert(
    fc.property(urls, fc.stringMatching(/^ {0,2}, {0,2}$/), (expectedUrls, separator) => {
      const TURN_URLS = expectedUrls.join(separator);
      expect(parseTurnSettings({ TURN_URLS, TURN_SECRET })?.urls).toEqual(expectedUrls);
    }),
    { seed: 1 },
  );
});
