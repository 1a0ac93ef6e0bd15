import { Platform } from 'react-native';
import { RecorderBusyError } from '../../../src/services/device/audioRecorder';
import { createNativeAudioRecorder } from '../../../src/services/device/native/audioRecorder';
import { disk } from '../../support/app/device/blobUtilMock';
import { createSoundMock, nitroSoundMock } from '../../support/app/device/soundMock';

jest.mock(
  'react-native-blob-util',
  () => require('../../support/app/device/blobUtilMock').blobUtilMock,
);
jest.mock(
  'react-native-nitro-sound',
  () => require('../../support/app/device/soundMock').nitroSoundMock,
);

function createRecorder() {
  const sound = createSoundMock();
  sound.startRecorder.mockImplementation(async path => {
    disk.set(path, 'audio');
    return path;
  });
  nitroSoundMock.createSound.mockReturnValueOnce(sound);
  return {
    sound,
    recorder: createNativeAudioRecorder(),
    listeners: { onProgress: jest.fn(), onInterrupted: jest.fn() },
    emitProgress: (currentPosition: number, currentMetering = -30) =>
      sound.addRecordBackListener.mock.lastCall?.[0]({ currentPosition, currentMetering }),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  disk.clear();
  Platform.OS = 'ios';
});

it('records AAC mono at 16 kHz and 32 kbps with metering', async () => {
  const { recorder, sound, listeners } = createRecorder();
  await recorder.start(listeners);
  expect(sound.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/cache\/.+\.m4a$/),
    expect.objectContaining({
      AVFormatIDKeyIOS: 'aac',
      AudioChannels: 1,
      AudioSamplingRate: 16000,
      AudioEncodingBitRate: 32000,
    }),
    true,
  );
});

it.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
])('reports %d dB as level %d', async (decibels, level) => {
  const { recorder, listeners, emitProgress } = createRecorder();
  await recorder.start(listeners);
  emitProgress(100, decibels);
  expect(listeners.onProgress).toHaveBeenCalledWith({ durationMs: 100, level });
});

it('resolves stop to the file and its duration', async () => {
  const { recorder, listeners, emitProgress } = createRecorder();
  await recorder.start(listeners);
  emitProgress(4200.4);
  expect(await recorder.stop()).toMatchObject({
    contentType: 'audio/mp4',
    byteCount: 5,
    durationMs: 4200,
  });
});

it('rejects a second start', async () => {
  const { recorder, listeners } = createRecorder();
  await recorder.start(listeners);
  await expect(recorder.start(listeners)).rejects.toBeInstanceOf(RecorderBusyError);
});

it('is not busy after a failed start', async () => {
  const { recorder, sound, listeners } = createRecorder();
  sound.startRecorder.mockRejectedValue(new Error('Recording permission denied'));
  await expect(recorder.start(listeners)).rejects.toThrow('permission denied');
  expect(recorder.isBusy()).toBe(false);
});

it('defers a stop until the native start completes', async () => {
  const { recorder, sound, listeners } = createRecorder();
  sound.startRecorder.mockReturnValue(new Promise(resolve => setTimeout(() => resolve(''), 300)));
  const operations = Promise.all([recorder.start(listeners), recorder.cancel()]);
  await jest.advanceTimersByTimeAsync(299);
  expect(sound.stopRecorder).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await operations;
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

it('deletes the file on cancel even if the native stop fails', async () => {
  const { recorder, sound, listeners } = createRecorder();
  sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
  await recorder.start(listeners);
  await recorder.cancel();
  expect(disk.size).toBe(0);
});

describe('when progress events cease', () => {
  it('reports an interruption if the iOS recorder has stopped', async () => {
    const { recorder, listeners, emitProgress } = createRecorder();
    await recorder.start(listeners);
    emitProgress(100);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listeners.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('reports no interruption if the iOS recorder is still recording', async () => {
    const { recorder, sound, listeners, emitProgress } = createRecorder();
    sound.resumeRecorder.mockRejectedValue(new Error('Recorder is already recording'));
    await recorder.start(listeners);
    emitProgress(100);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listeners.onInterrupted).not.toHaveBeenCalled();
  });

  it('reports no interruption after stop', async () => {
    const { recorder, listeners, emitProgress } = createRecorder();
    await recorder.start(listeners);
    emitProgress(100);
    await recorder.stop();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listeners.onInterrupted).not.toHaveBeenCalled();
  });
});
