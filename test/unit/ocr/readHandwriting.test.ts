import fc from 'fast-check';
import { readHandwriting } from '../../../functions/src/ai/handwriting/readHandwriting';
import type { RecognizedPage } from '../../../functions/src/ports/textRecognizer';
import { toPage } from '../../support/toPage';

/** Returns a page of one word that has the given readings, most probable first. */
function toAmbiguousPage(probabilities: Record<string, number>): RecognizedPage {
  const readings = Object.entries(probabilities).map(([text, probability]) => ({
    text,
    probability,
  }));
  const { rows } = toPage(`${readings[0]?.text}¿`);
  return { rows: rows.map(row => row.map(word => ({ ...word, readings }))) };
}

describe('readHandwriting', () => {
  it('keeps the written lines', () => {
    expect(readHandwriting(toPage('Order 12 cups\nCall Priya'))).toEqual({
      text: 'Order 12 cups\nCall Priya',
      uncertainWords: [],
    });
  });

  it('returns empty text for a blank page', () => {
    expect(readHandwriting({ rows: [] })).toEqual({ text: '', uncertainWords: [] });
  });

  it('prefers an English word to a slightly more probable non-word', () => {
    expect(readHandwriting(toAmbiguousPage({ speakirg: 0.6, speaking: 0.3 })).text).toBe(
      'speaking',
    );
  });

  it('keeps a clearly written name that resembles an English word', () => {
    expect(readHandwriting(toAmbiguousPage({ Aiden: 0.95, Aided: 0.002 })).text).toBe('Aiden');
  });

  it('marks a word that has two plausible readings', () => {
    expect(readHandwriting(toAmbiguousPage({ night: 0.5, right: 0.4 })).uncertainWords).toEqual([
      'night',
    ]);
  });

  it('lists a repeated uncertain word once', () => {
    expect(readHandwriting(toPage('Zorp¿  and  Zorp¿')).uncertainWords).toEqual(['Zorp']);
  });

  it('joins the parts of a word', () => {
    expect(readHandwriting(toPage('new del ivery .')).text).toBe('new delivery.');
  });

  it('separates two words that touch', () => {
    expect(readHandwriting(toPage('we havethe keys')).text).toBe('we have the keys');
  });
});

describe('readHandwriting on any page', () => {
  const word = fc.oneof(
    fc.stringMatching(/^[A-Za-z0-9£.,'-]{1,10}¿?$/),
    fc.constantFrom('del', 'ivery', 'havethe', 'a', 'order', '.'),
  );
  const row = fc.array(word, { minLength: 1, maxLength: 8 }).map(words => words.join(' '));
  const printout = fc.array(row, { maxLength: 5 }).map(rows => rows.join('\n'));
  const parameters = { seed: 1, numRuns: 300 };

  it('changes only the spaces of words that have one reading', () => {
    fc.assert(
      fc.property(printout, text => {
        expect(readHandwriting(toPage(text)).text.replaceAll(' ', '')).toBe(
          text.replace(/[ ¿]/g, ''),
        );
      }),
      parameters,
    );
  });

  it('lists as uncertain only words of its text', () => {
    fc.assert(
      fc.property(printout, printedText => {
        const { text, uncertainWords } = readHandwriting(toPage(printedText));
        expect(text.split(/\s/)).toEqual(expect.arrayContaining(uncertainWords));
      }),
      parameters,
    );
  });
});
