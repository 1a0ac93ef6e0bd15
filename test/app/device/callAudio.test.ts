import { NativeModules, Platform, Vibration } from 'react-native';
import type { CallAudio } from '../../../src/services/device/callAudio';

// The library's JavaScript runs unmocked, on top of a mock of its native module.
const nativeModule = {
  start: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  startRingtoneWithVibration: jest.fn(),
};
NativeModules.InCallManager = nativeModule;
const { createNativeCallAudio } = require('../../../src/services/device/native/callAudio');
const callAudio: CallAudio = createNativeCallAudio({ isBusy: () => false });

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it('only vibrates during a recording', () => {
  createNativeCallAudio({ isBusy: () => true }).startRinging();
  expect(Vibration.vibrate).toHaveBeenCalled();
  expect(nativeModule.startRingtoneWithVibration).not.toHaveBeenCalled();
});

it('rings and vibrates for at most 30 s on Android', () => {
  callAudio.startRinging();
  expect(nativeModule.startRingtoneWithVibration).toHaveBeenCalledWith(
    '_DEFAULT_',
    30,
    expect.arrayContaining([1000]),
  );
});

it('starts a call with automatic audio routing', () => {
  callAudio.startCall();
  expect(nativeModule.start).toHaveBeenCalledWith('audio', true, '');
});

it('forces the speaker on', () => {
  callAudio.setSpeakerOn(true);
  expect(nativeModule.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(1);
});

it('returns to the default route, not the earpiece, when the speaker is turned off', () => {
  callAudio.setSpeakerOn(false);
  expect(nativeModule.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(0);
});
