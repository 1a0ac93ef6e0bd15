import path from 'node:path';
import { promisify } from 'node:util';
import koffi from 'koffi';

/** An opaque C pointer. */
export type Pointer = bigint;

/** The part of vosk_api.h that transcription uses. */
export interface VoskLibrary {
  setLogLevel(level: number): void;
  createModel(modelPath: string): Pointer | null;
  createRecognizer(model: Pointer, sampleRateHz: number): Pointer;
  setWordTimes(recognizer: Pointer, isEnabled: number): void;
  /** Resolves to 1 at the end of an utterance, to -1 after an error, and otherwise to 0. */
  acceptWaveform(recognizer: Pointer, pcm: Buffer, byteCount: number): Promise<number>;
  getResult(recognizer: Pointer): string;
  getFinalResult(recognizer: Pointer): string;
  freeRecognizer(recognizer: Pointer): void;
}

const LIBRARY_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'lib/osx-universal/libvosk.dylib',
  linux: 'lib/linux-x86_64/libvosk.so',
};

/** Binds the vosk package's C library. Its own binding, ffi-napi, does not build on current Node. */
export function loadVoskLibrary(): VoskLibrary {
  const libraryPath = LIBRARY_PATHS[process.platform];
  if (!libraryPath) {
    throw new Error(`Speech recognition requires Linux or macOS, received ${process.platform}`);
  }
  const library = koffi.load(path.join(path.dirname(require.resolve('vosk')), libraryPath));
  const acceptWaveform = library.func(
    'int vosk_recognizer_accept_waveform(void *, const void *, int)',
  );
  return {
    setLogLevel: library.func('void vosk_set_log_level(int)'),
    createModel: library.func('void *vosk_model_new(const char *)'),
    createRecognizer: library.func('void *vosk_recognizer_new(void *, float)'),
    setWordTimes: library.func('void vosk_recognizer_set_words(void *, int)'),
    acceptWaveform: promisify<Pointer, Buffer, number, number>(acceptWaveform.async),
    getResult: library.func('const char *vosk_recognizer_result(void *)'),
    getFinalResult: library.func('const char *vosk_recognizer_final_result(void *)'),
    freeRecognizer: library.func('void vosk_recognizer_free(void *)'),
  };
}
