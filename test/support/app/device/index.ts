import type { DeviceServices } from '../../../../src/services/device';
import type { AppInfo } from '../../../../src/services/device/appInfo';
import { createFakeAudioPlayer, createFakeAudioRecorder } from './audio';
import { createFakeBiometrics } from './biometrics';
import { createFakeCallAudio, createFakeWebRtc } from './calls';
import { createFakeFiles } from './files';
import { createFakeForegroundService, createFakeNotifier } from './notifications';
import { createFakePermissions } from './permissions';
import { createFakeDocumentPicker, createFakeImagePicker, FakeDateTimePicker } from './pickers';
import { createFakeStorage } from './storage';
import { createFakeAppState, createFakeConnectivity } from './systemState';

/** Creates an in-memory phone. Rendering the app again with the same device simulates a restart. */
export function createFakeDevice() {
  const appInfo: AppInfo = { version: '1.0.0', platform: 'android' };
  const audioRecorder = createFakeAudioRecorder();
  return {
    appInfo,
    appState: createFakeAppState(),
    audioPlayer: createFakeAudioPlayer(audioRecorder),
    audioRecorder,
    biometrics: createFakeBiometrics(),
    callAudio: createFakeCallAudio(),
    connectivity: createFakeConnectivity(),
    dateTimePicker: FakeDateTimePicker,
    documentPicker: createFakeDocumentPicker(),
    files: createFakeFiles(),
    foregroundService: createFakeForegroundService(),
    imagePicker: createFakeImagePicker(),
    notifier: createFakeNotifier(),
    permissions: createFakePermissions(),
    storage: createFakeStorage(),
    webRtc: createFakeWebRtc(),
  } satisfies DeviceServices;
}
