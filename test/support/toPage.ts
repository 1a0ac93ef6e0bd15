import type { RecognizedPage } from '../../functions/src/ports/textRecognizer';

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 24;
const ROW_DISTANCE = 30;
/** Marks a word that the recognizer was unsure of. */
const UNCERTAIN_SUFFIX = '¿';

/** Returns the page that printout gives in a monospaced font. A blank line is half a row high. */
export function toPage(printout: string): RecognizedPage {
  let top = 0;
  const rows = printout.split('\n').map(line => {
    top += line.trim() === '' ? ROW_DISTANCE / 2 : ROW_DISTANCE;
    return [...line.matchAll(/\S+/g)].map(({ 0: token, index = 0 }) => {
      const text = token.replace(UNCERTAIN_SUFFIX, '');
      const left = index * CHARACTER_WIDTH;
      return {
        text,
        box: { left, right: left + text.length * CHARACTER_WIDTH, top, bottom: top + LINE_HEIGHT },
        confidence: text === token ? 1 : 0.3,
      };
    });
  });
  return { rows: rows.filter(row => row.length > 0) };
}
