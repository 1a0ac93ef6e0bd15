import type { Reading } from '../../ports/textRecognizer';
import { BLANK, type Frame } from './alphabet';

/** The probabilities that a prefix's last frame was a blank, and that it was a character. */
interface PrefixProbability {
  afterBlank: number;
  afterCharacter: number;
}

const BEAM_WIDTH = 60;
const MIN_PREFIX_PROBABILITY = 1e-5;

/** Returns the most probable texts of one word's frames, by CTC prefix beam search. */
export function findReadings(frames: Frame[]): Reading[] {
  let beam: [string, PrefixProbability][] = [['', { afterBlank: 1, afterCharacter: 0 }]];
  for (const frame of frames) {
    beam = [...extendPrefixes(beam, frame)]
      .filter(([, probability]) => getTotal(probability) >= MIN_PREFIX_PROBABILITY)
      .sort(([, a], [, b]) => getTotal(b) - getTotal(a))
      .slice(0, BEAM_WIDTH);
  }
  return beam.map(([text, probability]) => ({ text, probability: getTotal(probability) }));
}

function extendPrefixes(beam: [string, PrefixProbability][], frame: Frame) {
  const prefixes = new Map<string, PrefixProbability>();
  function addProbability(prefix: string, key: keyof PrefixProbability, probability: number) {
    const entry = prefixes.get(prefix) ?? { afterBlank: 0, afterCharacter: 0 };
    entry[key] += probability;
    prefixes.set(prefix, entry);
  }
  for (const [prefix, previous] of beam) {
    for (const [character, probability] of frame) {
      if (character === BLANK || character === ' ') {
        addProbability(prefix, 'afterBlank', getTotal(previous) * probability);
      } else if (prefix.endsWith(character)) {
        addProbability(prefix, 'afterCharacter', previous.afterCharacter * probability);
        addProbability(prefix + character, 'afterCharacter', previous.afterBlank * probability);
      } else {
        addProbability(prefix + character, 'afterCharacter', getTotal(previous) * probability);
      }
    }
  }
  return prefixes;
}

function getTotal({ afterBlank, afterCharacter }: PrefixProbability): number {
  return afterBlank + afterCharacter;
}
