import type { SpeechRecognizer } from '../../ports/speechRecognizer';
import { decodeAudio } from './decodeAudio';
import type { RecognizePcm } from './loadVoskEngine';

/** The engine loads on the first call, so a function that transcribes nothing never loads it. */
export function createSpeechRecognizer(modelPath: string): SpeechRecognizer {
  let recognizePcm: RecognizePcm | undefined;
  return {
    async recognizeSpeech(audio, { offsetMs = 0, onProgress } = {}) {
      const pcm = await decodeAudio(audio, offsetMs);
      const { loadVoskEngine } = await import('./loadVoskEngine');
      recognizePcm ??= loadVoskEngine(modelPath);
      return recognizePcm(pcm, onProgress);
    },
  };
}
