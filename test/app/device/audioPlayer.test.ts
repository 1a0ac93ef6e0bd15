import { RecorderBusyError } from '../../../src/services/device/audioRecorder';
import { createNativeAudioPlayer } from '../../../src/services/device/native/audioPlayer';
import { createFakeAudioRecorder } from '../../support/app/device/audio';
import { createSoundMock, nitroSoundMock } from '../../support/app/device/soundMock';

jest.mock(
  'react-native-nitro-sound',
  () => require('../../support/app/device/soundMock').nitroSoundMock,
);

const source = 'https://media.test/note.m4a';

function createPlayer() {
  const sound = createSoundMock();
  nitroSoundMock.createSound.mockImplementation(createSoundMock).mockReturnValueOnce(sound);
  const recorder = createFakeAudioRecorder();
  const options = { onProgress: jest.fn(), onEnd: jest.fn() };
  return { sound, recorder, options, player: createNativeAudioPlayer(recorder) };
}

beforeEach(() => nitroSoundMock.createSound.mockReset());

it('seeks to startPositionMs', async () => {
  const { player, sound, options } = createPlayer();
  await player.play(source, { ...options, startPositionMs: 9000 });
  expect(sound.seekToPlayer).toHaveBeenCalledWith(9000);
});

it('reports progress', async () => {
  const { player, sound, options } = createPlayer();
  await player.play(source, options);
  sound.addPlayBackListener.mock.lastCall?.[0]({ currentPosition: 500, duration: 2000 });
  expect(options.onProgress).toHaveBeenCalledWith({ positionMs: 500, durationMs: 2000 });
});

it('calls onEnd when the audio ends', async () => {
  const { player, sound, options } = createPlayer();
  await player.play(source, options);
  sound.addPlaybackEndListener.mock.lastCall?.[0]();
  expect(options.onEnd).toHaveBeenCalledTimes(1);
});

it('ends the current playback when another starts', async () => {
  const { player, sound, options } = createPlayer();
  await player.play(source, options);
  await player.play(source, { onProgress: jest.fn(), onEnd: jest.fn() });
  expect(sound.stopPlayer).toHaveBeenCalled();
  expect(options.onEnd).toHaveBeenCalledTimes(1);
});

it('stops a source that finishes loading after stop', async () => {
  const { player, sound, options } = createPlayer();
  let finishLoading = () => {};
  sound.startPlayer.mockReturnValue(
    new Promise(resolve => (finishLoading = () => resolve(source))),
  );
  const playPromise = player.play(source, options);
  await player.stop();
  sound.stopPlayer.mockClear();
  finishLoading();
  await playPromise;
  expect(sound.stopPlayer).toHaveBeenCalled();
});

it('rejects when the source cannot be loaded', async () => {
  const { player, sound, options } = createPlayer();
  sound.startPlayer.mockRejectedValue(new Error('MediaPlayer error'));
  await expect(player.play(source, options)).rejects.toThrow('MediaPlayer error');
});

it('rejects during a recording', async () => {
  const { player, recorder, options } = createPlayer();
  await recorder.start({ onProgress: jest.fn(), onInterrupted: jest.fn() });
  await expect(player.play(source, options)).rejects.toBeInstanceOf(RecorderBusyError);
});
