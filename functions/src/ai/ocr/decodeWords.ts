import { BLANK, type Frame } from './alphabet';
import { findMaximum, getMedian, getSum } from './statistics';

/** Text that covers the frames from startStep up to but excluding endStep. */
export interface DecodedText {
  text: string;
  confidence: number;
  startStep: number;
  endStep: number;
}

/** The network under-predicts spaces, so a wide gap with this probability of one is a space. */
const MIN_WIDE_SPACE_PROBABILITY = 0.02;
const MIN_SPACE_PROBABILITY = 0.25;
/** Distances between two characters, relative to the median distance in their line. */
const MIN_WIDE_DISTANCE_RATIO = 1.3;
const MAX_DISTANCE_RATIO = 3.5;
const DEFAULT_CHARACTER_STEPS = 2;
/** The last three are how the network reads the rules of a table. */
const OMITTED_CHARACTERS = [BLANK, ' ', '|', '[', ']'];

export function decodeWords(frames: Frame[]): DecodedText[] {
  const characters = decodeCharacters(frames);
  const distances = characters.map((character, index) =>
    getDistance(characters[index - 1] ?? character, character),
  );
  const medianDistance = getMedian(distances.slice(1));
  const words: DecodedText[] = [];
  characters.forEach((character, index) => {
    const word = words.at(-1);
    const gapFrames = frames.slice(word?.endStep, character.startStep);
    if (!word || isSpace(gapFrames, (distances[index] ?? 0) / medianDistance)) {
      words.push({ ...character });
    } else {
      word.text += character.text;
      word.confidence = Math.min(word.confidence, character.confidence);
      word.endStep = character.endStep;
    }
  });
  return words;
}

/** Returns the mean number of steps from one character of words to the next. */
export function getCharacterSteps(words: DecodedText[]): number {
  const stepCount = getSum(words.map(({ startStep, endStep }) => endStep - startStep - 1));
  const intervalCount = getSum(words.map(({ text }) => text.length - 1));
  return intervalCount > 0 ? stepCount / intervalCount : DEFAULT_CHARACTER_STEPS;
}

/** Decodes greedily by the CTC rule: repeats collapse, and blanks emit nothing. */
function decodeCharacters(frames: Frame[]): DecodedText[] {
  const characters: DecodedText[] = [];
  frames.forEach((frame, step) => {
    const [text, confidence] = findMaximum(frame, entry => entry[1]) ?? [BLANK, 0];
    const previous = characters.at(-1);
    if (previous?.text === text && previous.endStep === step) {
      previous.confidence = Math.max(previous.confidence, confidence);
      previous.endStep += 1;
    } else if (!OMITTED_CHARACTERS.includes(text)) {
      characters.push({ text, confidence, startStep: step, endStep: step + 1 });
    }
  });
  return characters;
}

function getDistance(a: DecodedText, b: DecodedText): number {
  return (b.startStep + b.endStep - a.startStep - a.endStep) / 2;
}

function isSpace(gapFrames: Frame[], distanceRatio: number): boolean {
  const probability = Math.max(0, ...gapFrames.map(frame => frame.get(' ') ?? 0));
  const minProbability =
    distanceRatio > MIN_WIDE_DISTANCE_RATIO ? MIN_WIDE_SPACE_PROBABILITY : MIN_SPACE_PROBABILITY;
  return probability > minProbability || distanceRatio > MAX_DISTANCE_RATIO;
}
