import fc from 'fast-check';
import { createTimedWords } from '../../../dev/fakes/sampleSpeechRecognizer';
import {
  MAX_LINE_WORD_COUNT,
  splitIntoLines,
} from '../../../functions/src/ai/minutes/splitIntoLines';

const members = [{ id: 'ben', displayName: 'Ben Okafor' }];

function getLineTexts(sentences: string[]): string[] {
  return splitIntoLines(createTimedWords(sentences), members).map(line => line.text);
}

const sentencesArbitrary = fc.array(
  fc
    .array(fc.constantFrom('ben', 'will', 'order', 'the', 'cups', "let's", 'and', 'soon'), {
      minLength: 1,
      maxLength: 120,
      size: 'max',
    })
    .map(words => words.join(' ')),
  { maxLength: 5 },
);

it('starts a line after a pause', () => {
  expect(getLineTexts(['sales are up', 'cups are low'])).toEqual(['Sales are up', 'Cups are low']);
});

it('continues a line after a hesitation', () => {
  expect(getLineTexts(['we sold out of the', 'um lemon cake'])).toEqual([
    'We sold out of the lemon cake',
  ]);
});

it('capitalizes names and weekdays', () => {
  expect(getLineTexts(['on friday i saw ben'])).toEqual(['On Friday I saw Ben']);
});

it('keeps every word in order', () => {
  fc.assert(
    fc.property(sentencesArbitrary, sentences => {
      expect(getLineTexts(sentences).join(' ').toLowerCase()).toBe(sentences.join(' '));
    }),
    { seed: 6 },
  );
});

it('never exceeds MAX_LINE_WORD_COUNT', () => {
  fc.assert(
    fc.property(sentencesArbitrary, sentences => {
      const wordCounts = getLineTexts(sentences).map(text => text.split(' ').length);
      expect(Math.max(0, ...wordCounts)).toBeLessThanOrEqual(MAX_LINE_WORD_COUNT);
    }),
    { seed: 6 },
  );
});
