import type { PlayBackType, RecordBackType } from 'react-native-nitro-sound';

/** Creates the subset of react-native-nitro-sound's Sound that the adapters call. */
export function createSoundMock() {
  return {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async (path: string) => path),
    resumeRecorder: jest.fn(async () => 'Recorder resumed'),
    stopRecorder: jest.fn(async () => ''),
    addRecordBackListener: jest.fn<void, [(event: RecordBackType) => void]>(),
    removeRecordBackListener: jest.fn(),
    startPlayer: jest.fn(async (source: string) => source),
    pausePlayer: jest.fn(),
    resumePlayer: jest.fn(),
    seekToPlayer: jest.fn(),
    stopPlayer: jest.fn(),
    addPlayBackListener: jest.fn<void, [(event: PlayBackType) => void]>(),
    removePlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn<void, [() => void]>(),
    removePlaybackEndListener: jest.fn(),
  };
}

export const nitroSoundMock = {
  createSound: jest.fn(createSoundMock),
  AudioEncoderAndroidType: { AAC: 3 },
  OutputFormatAndroidType: { MPEG_4: 2 },
};
