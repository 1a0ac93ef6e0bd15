import type { LocalFile } from './files';

export interface Recording extends LocalFile {
  durationMs: number;
}

export interface RecordingProgress {
  durationMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
}

export interface RecordingListeners {
  /** Called about every 100 ms, also in the Android background, where timers do not run. */
  onProgress(progress: RecordingProgress): void;
  /** Called when the system takes the microphone. Call stop to keep the audio so far. */
  onInterrupted(): void;
}

export class RecorderBusyError extends Error {
  constructor() {
    super('A recording is in progress');
    this.name = 'RecorderBusyError';
  }
}

export interface AudioRecorder {
  isBusy(): boolean;
  /** Requires the microphone permission. Rejects with RecorderBusyError while isBusy is true. */
  start(listeners: RecordingListeners): Promise<void>;
  /** Resolves to a temporary file. Rejects if no audio was captured, as after an immediate stop. */
  stop(): Promise<Recording>;
  /** Stops and deletes the current recording, if one exists. */
  cancel(): Promise<void>;
}

const SILENCE_DB = -60;

/** Maps decibels relative to full scale linearly onto RecordingProgress.level. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}
