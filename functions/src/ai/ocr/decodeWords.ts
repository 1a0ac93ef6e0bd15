import { BLANK, type Frame } from './alphabet';
import { findMaximum } from './statistics';

/** A word of one text line. It covers the frames from startStep up to but excluding endStep. */
export interface DecodedWord {
  text: string;
  confidence: number;
  startStep: number;
  endStep: number;
}

/** The network under-predicts spaces, so a blank step with this probability of one is a space. */
const MIN_SPACE_PROBABILITY = 0.02;
/** A gap of more steps, which is wider than any character, also separates words. */
const MAX_CHARACTER_GAP_STEPS = 7;

/** Decodes frames greedily by the CTC rule: repeats collapse, and blanks emit nothing. */
export function decodeWords(frames: Frame[]): DecodedWord[] {
  const words: DecodedWord[] = [];
  let word: DecodedWord | undefined;
  let previousCharacter = BLANK;
  frames.forEach((frame, step) => {
    const [character] = findMaximum(frame, entry => entry[1]) ?? [BLANK, 0];
    const isSpace =
      character === ' ' || (character === BLANK && (frame.get(' ') ?? 0) > MIN_SPACE_PROBABILITY);
    if (isSpace || (word && step - word.endStep > MAX_CHARACTER_GAP_STEPS)) {
      word = undefined;
    }
    if (!isSpace && character !== BLANK) {
      if (!word) {
        word = { text: '', confidence: 1, startStep: step, endStep: step };
        words.push(word);
      }
      if (character !== previousCharacter) {
        word.text += character;
        word.confidence = Math.min(word.confidence, getPeakProbability(frames, step, character));
      }
      word.endStep = step + 1;
    }
    previousCharacter = character;
  });
  return words;
}

/** A character can span two steps, and be certain only in the second. */
function getPeakProbability(frames: Frame[], step: number, character: string): number {
  return Math.max(frames[step]?.get(character) ?? 0, frames[step + 1]?.get(character) ?? 0);
}
