import { MEGABYTE } from '../../../contracts/media';
import { WAVEFORM_LENGTH } from '../../../contracts/team/models';
import { createWaveform } from '../../../src/view/screens/team/composer/createWaveform';
import { formatByteCount } from '../../../src/view/screens/team/messages/formatByteCount';

it.each([0, 1, 27, 3000])('makes a waveform of the stored length from %i levels', levelCount => {
  expect(createWaveform(Array(levelCount).fill(0.5))).toMatch(RegExp(`^\\d{${WAVEFORM_LENGTH}}$`));
});

it('keeps the order of silence and sound in a waveform', () => {
  expect(createWaveform([0, 1])).toBe('0'.repeat(14) + '9'.repeat(14));
});

it.each([
  [1, '1 KB'],
  [188_416, '184 KB'],
  [MEGABYTE - 1, '1 MB'],
  [2.5 * MEGABYTE, '2.5 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
