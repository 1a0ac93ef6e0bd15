export interface SpokenWord {
  /** Lowercase and without punctuation. */
  text: string;
  startMs: number;
  endMs: number;
}

export class UnreadableAudioError extends Error {
  constructor(options?: ErrorOptions) {
    super('audio must be AAC in MPEG-4 or Opus in WebM', options);
    this.name = 'UnreadableAudioError';
  }
}

export interface RecognitionOptions {
  /** The position in the file at which to start. Word times are relative to it. */
  offsetMs?: number;
  /** Called after each minute of audio. */
  onProgress?(recognizedMs: number): Promise<void>;
}

export interface SpeechRecognizer {
  /** Resolves to the words in up to MAX_PART_DURATION_MS of `audio`. Rejects with UnreadableAudioError. */
  recognizeSpeech(audio: Buffer, options?: RecognitionOptions): Promise<SpokenWord[]>;
}
