export interface PlaybackProgress {
  positionMs: number;
  durationMs: number;
}

export interface PlaybackOptions {
  startPositionMs?: number;
  onProgress(progress: PlaybackProgress): void;
  /** Called once, when the audio ends, stop is called or another play call replaces it. */
  onEnd(): void;
}

/** Plays one source at a time. */
export interface AudioPlayer {
  /** source is a local URI or an HTTP URL. Rejects with RecorderBusyError during a recording. */
  play(source: string, options: PlaybackOptions): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}
