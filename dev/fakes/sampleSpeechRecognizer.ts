import type { SpokenWord, SpeechRecognizer } from '../../functions/src/ports/speechRecognizer';

const WORD_DURATION_MS = 300;
const SENTENCE_PAUSE_MS = 800;

const SAMPLE_SENTENCES = [
  'this is a sample transcript because no speech model is installed',
  'the spring menu starts in march and the shop is very busy at the weekend',
  'we agreed to change the prices',
  'priya could you send the new menu by wednesday',
];

/** Returns the words of `sentences` at an even pace, with a pause after each sentence. */
export function createTimedWords(sentences: string[]): SpokenWord[] {
  let timeMs = 0;
  return sentences.flatMap(sentence => {
    const words = sentence.split(' ').map(text => {
      timeMs += WORD_DURATION_MS;
      return { text, startMs: timeMs - WORD_DURATION_MS, endMs: timeMs };
    });
    timeMs += SENTENCE_PAUSE_MS;
    return words;
  });
}

/** Stands in for the engine on a machine without the speech model. It ignores the audio. */
export const sampleSpeechRecognizer: SpeechRecognizer = {
  recognizeSpeech: async () => createTimedWords(SAMPLE_SENTENCES),
};
