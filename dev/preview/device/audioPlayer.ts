import type { AudioPlayer } from '../../../src/services/device/audioPlayer';
import { RecorderBusyError, type AudioRecorder } from '../../../src/services/device/audioRecorder';

export function createBrowserAudioPlayer(recorder: AudioRecorder): AudioPlayer {
  let playback: { audio: HTMLAudioElement; onEnd(): void } | undefined;

  function endPlayback(): void {
    if (playback) {
      const { audio, onEnd } = playback;
      playback = undefined;
      audio.ontimeupdate = null;
      audio.pause();
      onEnd();
    }
  }

  return {
    async play(source, { startPositionMs = 0, onProgress, onEnd }) {
      if (recorder.isBusy()) {
        throw new RecorderBusyError();
      }
      endPlayback();
      const audio = new Audio(source);
      playback = { audio, onEnd };
      audio.currentTime = startPositionMs / 1000;
      audio.ontimeupdate = () =>
        onProgress({ positionMs: audio.currentTime * 1000, durationMs: audio.duration * 1000 });
      audio.onended = endPlayback;
      try {
        await audio.play();
      } catch (error) {
        // Stopping or replacing a playback that is still loading rejects its play call.
        if (playback?.audio === audio) {
          playback = undefined;
          throw error;
        }
      }
    },
    pause: async () => playback?.audio.pause(),
    resume: async () => playback?.audio.play(),
    stop: async () => endPlayback(),
  };
}
