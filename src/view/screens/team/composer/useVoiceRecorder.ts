import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { SECOND_MS } from '../../../../../contracts/durations';
import {
  MAX_VOICE_NOTE_SEC,
  WAVEFORM_LENGTH,
  type AttachmentDetails,
} from '../../../../../contracts/team/models';
import { useToast } from '../../../../design-system';
import { useEnsurePermission } from '../../../../hooks/useEnsurePermission';
import type { RecordingProgress } from '../../../../services/device/audioRecorder';
import type { LocalFile } from '../../../../services/device/files';
import { useServices } from '../../../../shared/context/ServicesContext';
import { getErrorMessage } from '../../../../shared/errors/getErrorMessage';
import { toErrorDetails } from '../../../../shared/errors/toErrorDetails';
import { selectIsInCall } from '../../../../shared/redux/calls/callSlice';
import { selectIsForeground } from '../../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../../shared/redux/hooks';
import { IN_CALL_MESSAGE } from '../messages/VoiceNote';
import { useVoicePlayback } from '../messages/VoicePlaybackProvider';
import { createWaveform } from './createWaveform';

const MIN_DURATION_MS = 500;

type HandleVoiceNote = (file: LocalFile, details: AttachmentDetails) => Promise<void>;

interface VoiceRecorderOptions {
  onSend: HandleVoiceNote;
  /** Receives a note that stopped without the user's asking: at the limit, or on an interruption. */
  onKeep: HandleVoiceNote;
}

export interface VoiceRecording {
  durationMs: number;
  /** The waveform of the last few seconds. */
  waveform: string;
}

interface RecordingSession {
  levels: number[];
  /** Resolves to whether the recorder has started. */
  startPromise: Promise<boolean>;
}

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;

export function useVoiceRecorder({ onSend, onKeep }: VoiceRecorderOptions) {
  const { audioRecorder, permissions } = useServices().device;
  const showToast = useToast();
  const ensurePermission = useEnsurePermission();
  const stopPlayback = useVoicePlayback().stop;
  const isInCall = useAppSelector(selectIsInCall);
  const isForeground = useAppSelector(selectIsForeground);
  const isFocused = useIsFocused();
  const sessionRef = useRef<RecordingSession>(undefined);
  const [recording, setRecording] = useState<VoiceRecording>();

  function handleProgress(levels: number[], { durationMs, level }: RecordingProgress): void {
    if (sessionRef.current?.levels !== levels) {
      return;
    }
    levels.push(level);
    const recentLevels = [...Array<number>(WAVEFORM_LENGTH).fill(0), ...levels];
    setRecording({ durationMs, waveform: createWaveform(recentLevels.slice(-WAVEFORM_LENGTH)) });
    if (durationMs >= MAX_VOICE_NOTE_SEC * SECOND_MS) {
      showToast(`A voice note can be up to ${MAX_VOICE_NOTE_SEC / 60} minutes. Yours is kept.`);
      void finish(onKeep);
    }
  }

  async function startRecorder(levels: number[]): Promise<boolean> {
    if ((await permissions.getStatus('microphone')) !== 'granted') {
      // The explanation screen ends the gesture, so the user presses again afterwards.
      void ensurePermission('microphone');
      return false;
    }
    stopPlayback();
    try {
      await audioRecorder.start({
        onProgress: progress => handleProgress(levels, progress),
        onInterrupted: () => finish(onKeep),
      });
      return true;
    } catch {
      showToast("The microphone isn't available. Try again.", 'error');
      return false;
    }
  }

  async function start(): Promise<void> {
    if (sessionRef.current) {
      return;
    }
    if (isInCall || audioRecorder.isBusy()) {
      showToast(
        isInCall ? IN_CALL_MESSAGE : "Voice notes aren't available while a meeting is recorded.",
        'error',
      );
      return;
    }
    const levels: number[] = [];
    const session = { levels, startPromise: startRecorder(levels) };
    sessionRef.current = session;
    setRecording({ durationMs: 0, waveform: createWaveform([]) });
    if (!(await session.startPromise) && sessionRef.current === session) {
      await endSession();
    }
  }

  /** Resolves to the session's levels, or to undefined if the recorder is not running for it. */
  async function endSession(): Promise<number[] | undefined> {
    const session = sessionRef.current;
    sessionRef.current = undefined;
    setRecording(undefined);
    return (await session?.startPromise) ? session?.levels : undefined;
  }

  async function finish(handleVoiceNote: HandleVoiceNote): Promise<void> {
    const levels = await endSession();
    if (!levels) {
      return;
    }
    // stop rejects if no audio has been captured yet.
    const file = await audioRecorder.stop().catch(() => undefined);
    if (!file || file.durationMs < MIN_DURATION_MS) {
      showToast('That was too short. Hold the microphone while you speak.');
      return;
    }
    const durationSec = Math.min(MAX_VOICE_NOTE_SEC, Math.round(file.durationMs / SECOND_MS));
    await handleVoiceNote(file, {
      kind: 'voice',
      durationSec,
      waveform: createWaveform(levels),
    }).catch(error => showToast(getErrorMessage(toErrorDetails(error)), 'error'));
  }

  async function cancel(): Promise<void> {
    if (await endSession()) {
      await audioRecorder.cancel();
    }
  }

  // The cleanup runs when a call starts, when the screen or the app loses focus, and on unmount.
  const keepRecording = useEffectEvent(() => finish(onKeep));
  useEffect(
    () => () => {
      void keepRecording();
    },
    [isFocused, isForeground, isInCall],
  );

  return { recording, start, send: () => finish(onSend), cancel };
}
