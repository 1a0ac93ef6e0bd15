import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import {
  convertDecibelsToLevel,
  RecorderBusyError,
  type AudioRecorder,
  type Recording,
  type RecordingListeners,
} from '../audioRecorder';
import { convertPathToUri, getByteCount, removeIfExists } from './fileSystem';

const PROGRESS_INTERVAL_SEC = 0.1;
const PROGRESS_TIMEOUT_MS = 2000;

/** 14 MB an hour, where the library's default is 86 MB. */
const SPEECH_AUDIO_SET: AudioSet = {
  AudioQuality: 'low',
  AudioChannels: 1,
  AudioSamplingRate: 16000,
  AudioEncodingBitRate: 32000,
  AVFormatIDKeyIOS: 'aac',
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
};

interface Session {
  name: string;
  path: string;
  durationMs: number;
  startPromise: Promise<string>;
  interruptionTimer?: ReturnType<typeof setTimeout>;
}

export function createNativeAudioRecorder(): AudioRecorder {
  const sound = createSound();
  let session: Session | undefined;

  /**
   * The library has no interruption event: on iOS its progress events just cease, as they also do
   * while a list scrolls. resumeRecorder tells them apart, since it rejects during a recording.
   * Android never stops the recorder; it records silence while another app has the microphone.
   */
  function scheduleInterruptionCheck(current: Session, onInterrupted: () => void): void {
    clearTimeout(current.interruptionTimer);
    current.interruptionTimer = setTimeout(async () => {
      const wasStopped = await sound.resumeRecorder().then(
        () => true,
        () => false,
      );
      if (session !== current) {
        return;
      }
      if (wasStopped) {
        onInterrupted();
      } else {
        scheduleInterruptionCheck(current, onInterrupted);
      }
    }, PROGRESS_TIMEOUT_MS);
  }

  function endSession(): void {
    sound.removeRecordBackListener();
    clearTimeout(session?.interruptionTimer);
    session = undefined;
  }

  async function startRecording({ onProgress, onInterrupted }: RecordingListeners): Promise<void> {
    if (session) {
      throw new RecorderBusyError();
    }
    const name = `recording-${Date.now()}.m4a`;
    const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    const startPromise = sound.startRecorder(path, SPEECH_AUDIO_SET, true);
    const current: Session = { name, path, durationMs: 0, startPromise };
    session = current;
    sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) => {
      current.durationMs = Math.round(currentPosition);
      if (Platform.OS === 'ios') {
        scheduleInterruptionCheck(current, onInterrupted);
      }
      onProgress({
        durationMs: current.durationMs,
        level: convertDecibelsToLevel(currentMetering),
      });
    });
    try {
      await startPromise;
    } catch (error) {
      endSession();
      throw error;
    }
  }

  async function stopRecording(): Promise<Recording> {
    if (!session) {
      throw new Error('No recording is in progress');
    }
    const { name, path, durationMs, startPromise } = session;
    try {
      // A stop before startRecorder resolves would leave the microphone open.
      await startPromise;
      await sound.stopRecorder();
    } finally {
      endSession();
    }
    const byteCount = await getByteCount(path);
    return { uri: convertPathToUri(path), name, contentType: 'audio/mp4', byteCount, durationMs };
  }

  async function cancelRecording(): Promise<void> {
    if (session) {
      const { path } = session;
      // Android rejects a stop that precedes the first audio frame, yet releases the microphone.
      await Promise.allSettled([stopRecording()]);
      await removeIfExists(path);
    }
  }

  return {
    isBusy: () => session !== undefined,
    start: startRecording,
    stop: stopRecording,
    cancel: cancelRecording,
  };
}
