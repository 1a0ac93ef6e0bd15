import {
  convertDecibelsToLevel,
  RecorderBusyError,
  type AudioRecorder,
  type Recording,
  type RecordingListeners,
} from '../../../src/services/device/audioRecorder';
import { INTERRUPT_RECORDING_EVENT } from './controls';
import { createLocalFile } from './files';
import { listenTo } from './listenTo';

const PROGRESS_INTERVAL_MS = 100;

type FinishRecording = () => Promise<Recording>;

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return convertDecibelsToLevel(20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

/** Records Opus in WebM, because Chromium on Linux has no AAC encoder. */
async function startRecording(listeners: RecordingListeners): Promise<FinishRecording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm', audioBitsPerSecond: 32000 });
  recorder.start();

  const startedAtMs = Date.now();
  const progressTimer = setInterval(
    () =>
      listeners.onProgress({ durationMs: Date.now() - startedAtMs, level: measureLevel(analyser) }),
    PROGRESS_INTERVAL_MS,
  );
  const removeListener = listenTo(window, [INTERRUPT_RECORDING_EVENT], listeners.onInterrupted);

  return async () => {
    const durationMs = Date.now() - startedAtMs;
    clearInterval(progressTimer);
    removeListener();
    const { data } = await new Promise<BlobEvent>(resolve => {
      recorder.ondataavailable = resolve;
      recorder.stop();
    });
    stream.getTracks().forEach(track => track.stop());
    await audioContext.close();
    const audio = new Blob([data], { type: 'audio/webm' });
    return { ...createLocalFile(audio, `recording-${startedAtMs}.webm`), durationMs };
  };
}

export function createBrowserAudioRecorder(): AudioRecorder {
  let session: Promise<FinishRecording> | undefined;

  async function stopRecording(): Promise<Recording> {
    if (!session) {
      throw new Error('No recording is in progress');
    }
    const stoppedSession = session;
    session = undefined;
    const finishRecording = await stoppedSession;
    return finishRecording();
  }

  return {
    isBusy: () => session !== undefined,
    async start(listeners) {
      if (session) {
        throw new RecorderBusyError();
      }
      session = startRecording(listeners);
      try {
        await session;
      } catch (error) {
        session = undefined;
        throw error;
      }
    },
    stop: stopRecording,
    async cancel() {
      if (session) {
        await stopRecording();
      }
    },
  };
}
