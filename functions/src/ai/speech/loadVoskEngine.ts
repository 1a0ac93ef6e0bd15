import { SECOND_MS } from '../../../../contracts/durations';
import type { RecognitionOptions, SpokenWord } from '../../ports/speechRecognizer';
import { PCM_BYTES_PER_SEC, SAMPLE_RATE_HZ } from './decodeAudio';
import { loadVoskLibrary } from './voskLibrary';

/** Vosk looks for the end of an utterance once per chunk. */
const CHUNK_BYTE_COUNT = PCM_BYTES_PER_SEC / 5;
const PROGRESS_BYTE_COUNT = 60 * PCM_BYTES_PER_SEC;
const WARNING_LOG_LEVEL = -1;

export type RecognizePcm = (
  pcm: Buffer,
  onProgress: RecognitionOptions['onProgress'],
) => Promise<SpokenWord[]>;

interface VoskResult {
  result?: { word: string; start: number; end: number }[];
}

function parseWords(json: string): SpokenWord[] {
  const { result = [] }: VoskResult = JSON.parse(json);
  return result.map(({ word, start, end }) => ({
    text: word,
    startMs: Math.round(start * SECOND_MS),
    endMs: Math.round(end * SECOND_MS),
  }));
}

/** Loads the library and the model, which stay in memory for the life of the process. */
export function loadVoskEngine(modelPath: string): RecognizePcm {
  const vosk = loadVoskLibrary();
  vosk.setLogLevel(WARNING_LOG_LEVEL);
  const model = vosk.createModel(modelPath);
  if (!model) {
    throw new Error(`modelPath must be the directory of a Vosk model, received ${modelPath}`);
  }

  return async (pcm, onProgress) => {
    const recognizer = vosk.createRecognizer(model, SAMPLE_RATE_HZ);
    try {
      vosk.setWordTimes(recognizer, 1);
      const words: SpokenWord[] = [];
      for (let offset = 0; offset < pcm.length; offset += CHUNK_BYTE_COUNT) {
        if (offset > 0 && offset % PROGRESS_BYTE_COUNT === 0) {
          await onProgress?.((offset / PCM_BYTES_PER_SEC) * SECOND_MS);
        }
        const chunk = pcm.subarray(offset, offset + CHUNK_BYTE_COUNT);
        const status = await vosk.acceptWaveform(recognizer, chunk, chunk.length);
        if (status < 0) {
          throw new Error(`Vosk failed on the chunk at byte offset ${offset}`);
        }
        if (status === 1) {
          words.push(...parseWords(vosk.getResult(recognizer)));
        }
      }
      return [...words, ...parseWords(vosk.getFinalResult(recognizer))];
    } finally {
      vosk.freeRecognizer(recognizer);
    }
  };
}
