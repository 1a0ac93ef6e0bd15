import { useEffect, useRef, useState } from 'react';
import { useToast } from '../design-system';
import type { AudioPlayer } from '../services/device/audioPlayer';
import { RecorderBusyError } from '../services/device/audioRecorder';
import { useServices } from '../shared/context/ServicesContext';
import { getErrorMessage } from '../shared/errors/getErrorMessage';
import { toErrorDetails } from '../shared/errors/toErrorDetails';

export interface PlayRequest {
  /** The caller's name for the audio, such as a message id. */
  key: string;
  /** Resolves to a local URI or an HTTP URL. A rejection is shown to the user. */
  getSource(): Promise<string>;
  startPositionMs?: number;
  /** Called when the audio has played to its end, and not when it is stopped or replaced. */
  onFinish?(): void;
}

export interface Playback {
  key: string;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
}

export interface AudioPlayback {
  /** Undefined while nothing is loaded. */
  playback: Playback | undefined;
  /** Replaces whatever is playing, in this component or another. It never rejects. */
  play(request: PlayRequest): Promise<void>;
  /** Pauses or resumes `request.key` if it is loaded, and otherwise plays it. */
  toggle(request: PlayRequest): Promise<void>;
  stop(): void;
}

/** The latest request for each player, which all users of the hook share. */
const latestRequests = new WeakMap<AudioPlayer, PlayRequest>();

/** Plays one source at a time, and stops it on unmount. */
export function useAudioPlayback(): AudioPlayback {
  const { audioPlayer, audioRecorder } = useServices().device;
  const showToast = useToast();
  const [playback, setPlayback] = useState<Playback>();
  const ownRequestRef = useRef<PlayRequest>(undefined);

  useEffect(() => () => stopIfLatest(audioPlayer, ownRequestRef.current), [audioPlayer]);

  async function play(playRequest: PlayRequest): Promise<void> {
    // The copy gives each call its own identity, even if the caller reuses playRequest.
    const request = { ...playRequest };
    const isLatest = () => latestRequests.get(audioPlayer) === request;
    const updatePlayback = (changes: Partial<Playback>) =>
      isLatest() && setPlayback(current => current && { ...current, ...changes });
    const clearPlayback = () => ownRequestRef.current === request && setPlayback(undefined);

    latestRequests.set(audioPlayer, request);
    ownRequestRef.current = request;
    setPlayback({ key: request.key, status: 'loading', positionMs: request.startPositionMs ?? 0 });
    try {
      const [source] = await Promise.all([request.getSource(), audioPlayer.stop()]);
      if (!isLatest()) {
        clearPlayback();
        return;
      }
      await audioPlayer.play(source, {
        startPositionMs: request.startPositionMs,
        onProgress: ({ positionMs }) => updatePlayback({ positionMs }),
        onEnd() {
          clearPlayback();
          if (isLatest()) {
            request.onFinish?.();
          }
        },
      });
      updatePlayback({ status: 'playing' });
    } catch (error) {
      clearPlayback();
      showToast(
        error instanceof RecorderBusyError
          ? "You can't listen while a recording is running."
          : getErrorMessage(toErrorDetails(error)),
        'error',
      );
    }
  }

  async function toggle(request: PlayRequest): Promise<void> {
    // Resuming would end a recording on iOS. `play` refuses with a message.
    if (playback?.key !== request.key || audioRecorder.isBusy()) {
      await play(request);
    } else if (playback.status === 'playing') {
      setPlayback({ ...playback, status: 'paused' });
      await audioPlayer.pause();
    } else if (playback.status === 'paused') {
      setPlayback({ ...playback, status: 'playing' });
      await audioPlayer.resume();
    }
  }

  function stop(): void {
    setPlayback(undefined);
    stopIfLatest(audioPlayer, ownRequestRef.current);
  }

  return { playback, play, toggle, stop };
}

function stopIfLatest(audioPlayer: AudioPlayer, request: PlayRequest | undefined): void {
  if (request && latestRequests.get(audioPlayer) === request) {
    latestRequests.delete(audioPlayer);
    void audioPlayer.stop();
  }
}
