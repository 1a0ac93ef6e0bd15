import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../audioPlayer';
import { RecorderBusyError, type AudioRecorder } from '../audioRecorder';

const PROGRESS_INTERVAL_SEC = 0.1;

interface Playback {
  sound: ReturnType<typeof createSound>;
  onEnd(): void;
}

async function releaseSound(sound: Playback['sound']): Promise<void> {
  sound.removePlayBackListener();
  sound.removePlaybackEndListener();
  await sound.stopPlayer();
}

export function createNativeAudioPlayer(recorder: AudioRecorder): AudioPlayer {
  let playback: Playback | undefined;

  async function stopPlayback(): Promise<void> {
    if (playback) {
      const { sound, onEnd } = playback;
      playback = undefined;
      onEnd();
      await releaseSound(sound);
    }
  }

  return {
    async play(source, { startPositionMs = 0, onProgress, onEnd }) {
      // On iOS, startPlayer switches the audio session to playback, which ends a recording.
      if (recorder.isBusy()) {
        throw new RecorderBusyError();
      }
      void stopPlayback();
      // Each playback has its own instance, so a slow load cannot affect the one that replaced it.
      const sound = createSound();
      playback = { sound, onEnd };
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      sound.addPlayBackListener(({ currentPosition, duration }) =>
        onProgress({ positionMs: currentPosition, durationMs: duration }),
      );
      sound.addPlaybackEndListener(() => {
        if (playback?.sound === sound) {
          void stopPlayback();
        }
      });
      try {
        await sound.startPlayer(source);
      } catch (error) {
        // Android rejects a load that stop has cancelled, which is not a failure.
        if (playback?.sound === sound) {
          playback = undefined;
          await releaseSound(sound);
          throw error;
        }
      }
      if (playback?.sound !== sound) {
        // iOS cannot cancel a load, and starts to play when it completes.
        await releaseSound(sound);
      } else if (startPositionMs > 0) {
        await sound.seekToPlayer(startPositionMs);
      }
    },
    async pause() {
      await playback?.sound.pausePlayer();
    },
    async resume() {
      await playback?.sound.resumePlayer();
    },
    stop: stopPlayback,
  };
}
