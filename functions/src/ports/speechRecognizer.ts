export interface RecognizedWord {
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

export interface SpeechRecognizer {
  /** Resolves to the words of one audio file, in order. Rejects with UnreadableAudioError. */
  recognizeSpeech(audio: Buffer): Promise<RecognizedWord[]>;
}
