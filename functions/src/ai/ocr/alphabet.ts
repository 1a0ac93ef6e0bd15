/** The classes of the recognition network that stand for Latin text. */
export interface Alphabet {
  classCount: number;
  /** Several classes can share a character, such as "A" and its full-width form. */
  classes: { classIndex: number; character: string }[];
}

/** The probability of each character at one time step. */
export type Frame = Map<string, number>;

/** The CTC symbol for a time step that emits no character. */
export const BLANK = '';

const LATIN_CHARACTER = /^[ -~À-ÖØ-öø-ÿ£€¥°]$/;
const MIN_CHARACTER_PROBABILITY = 0.001;
const ASCII_EQUIVALENTS: Record<string, string> = {
  '×': 'x',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '—': '-',
  '。': '.',
  '、': ',',
  '·': '.',
};

/** keys lists the network's classes, without the leading blank and the trailing space. */
export function createAlphabet(keys: string[]): Alphabet {
  const characters = [BLANK, ...keys, ' '];
  const classes = characters
    .map((key, classIndex) => ({
      classIndex,
      character: ASCII_EQUIVALENTS[key] ?? key.normalize('NFKC'),
    }))
    .filter(({ character, classIndex }) => classIndex === 0 || LATIN_CHARACTER.test(character));
  return { classCount: characters.length, classes };
}

/** Splits the recognition network's output into time steps, keeping only probable characters. */
export function toFrames(output: Float32Array, { classCount, classes }: Alphabet): Frame[] {
  return Array.from({ length: output.length / classCount }, (_, step) => {
    const frame: Frame = new Map();
    for (const { classIndex, character } of classes) {
      const probability = output[step * classCount + classIndex] ?? 0;
      if (probability >= MIN_CHARACTER_PROBABILITY || character === BLANK) {
        frame.set(character, (frame.get(character) ?? 0) + probability);
      }
    }
    return frame;
  });
}
