import type { DeviceServices } from '..';
import { getNativeAppInfo } from './appInfo';
import { nativeAppState } from './appState';
import { createNativeAudioPlayer } from './audioPlayer';
import { createNativeAudioRecorder } from './audioRecorder';
import { nativeBiometrics } from './biometrics';
import { createNativeCallAudio } from './callAudio';
import { createNativeConnectivity } from './connectivity';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFiles } from './files';
import { createNativeForegroundService } from './foregroundService';
import { nativeImagePicker } from './imagePicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativeNotifier } from './notifier';
import { createNativePermissions } from './permissions';
import { createNativeStorage } from './storage';
import { nativeWebRtc } from './webRtc';

export interface NativeDeviceOptions {
  /** A URL of Tillside's backend that answers HEAD with status 204. */
  reachabilityUrl: string;
}

/** Call once, at the top level of the entry module: it registers Android's background handlers. */
export function createNativeDevice({ reachabilityUrl }: NativeDeviceOptions): DeviceServices {
  const audioRecorder = createNativeAudioRecorder();
  return {
    appInfo: getNativeAppInfo(),
    appState: nativeAppState,
    audioPlayer: createNativeAudioPlayer(audioRecorder),
    audioRecorder,
    biometrics: nativeBiometrics,
    callAudio: createNativeCallAudio(audioRecorder),
    connectivity: createNativeConnectivity(reachabilityUrl),
    dateTimePicker: NativeDateTimePicker,
    documentPicker: nativeDocumentPicker,
    files: nativeFiles,
    foregroundService: createNativeForegroundService(),
    imagePicker: nativeImagePicker,
    notifier: createNativeNotifier(),
    permissions: createNativePermissions(),
    storage: createNativeStorage(),
    webRtc: nativeWebRtc,
  };
}
