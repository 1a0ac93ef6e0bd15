import type {
  PlaybackOptions,
  PlaybackProgress,
} from '../../../../src/services/device/audioPlayer';
import {
  RecorderBusyError,
  type AudioRecorder,
  type Recording,
  type RecordingListeners,
} from '../../../../src/services/device/audioRecorder';

export function createFakeAudioRecorder() {
  let session: { listeners: RecordingListeners; durationMs: number } | undefined;
  let recordingCount = 0;

  return {
    isBusy: () => session !== undefined,
    start: jest.fn(async (listeners: RecordingListeners) => {
      if (session) {
        throw new RecorderBusyError();
      }
      session = { listeners, durationMs: 0 };
    }),
    stop: jest.fn(async (): Promise<Recording> => {
      if (!session) {
        throw new Error('No recording is in progress');
      }
      const { durationMs } = session;
      session = undefined;
      recordingCount += 1;
      const name = `recording-${recordingCount}.m4a`;
      const byteCount = durationMs * 4; // 32 kbps
      return {
        uri: `file:///cache/${name}`,
        name,
        contentType: 'audio/mp4',
        byteCount,
        durationMs,
      };
    }),
    cancel: jest.fn(async () => {
      session = undefined;
    }),
    emitProgress(durationMs: number, level = 0.5) {
      if (session) {
        session.durationMs = durationMs;
        session.listeners.onProgress({ durationMs, level });
      }
    },
    emitInterruption: () => session?.listeners.onInterrupted(),
  };
}

export function createFakeAudioPlayer(recorder: AudioRecorder) {
  let playback: PlaybackOptions | undefined;

  function endPlayback(): void {
    const endedPlayback = playback;
    playback = undefined;
    endedPlayback?.onEnd();
  }

  return {
    play: jest.fn(async (_source: string, options: PlaybackOptions) => {
      if (recorder.isBusy()) {
        throw new RecorderBusyError();
      }
      endPlayback();
      playback = options;
    }),
    pause: jest.fn(async () => {}),
    resume: jest.fn(async () => {}),
    stop: jest.fn(async () => endPlayback()),
    emitProgress: (progress: PlaybackProgress) => playback?.onProgress(progress),
    emitEnd: endPlayback,
  };
}
