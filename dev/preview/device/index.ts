import { version } from '../../../package.json';
import type { DeviceServices } from '../../../src/services/device';
import { createNativeStorage } from '../../../src/services/device/native/storage';
import { browserAppState } from './appState';
import { createBrowserAudioPlayer } from './audioPlayer';
import { createBrowserAudioRecorder } from './audioRecorder';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserBiometrics } from './biometrics';
import { createBrowserCallAudio } from './callAudio';
import { createBrowserConnectivity } from './connectivity';
import { browserFiles } from './files';
import { createBrowserNotifier } from './notifier';
import { browserPermissions } from './permissions';
import { browserDocumentPicker, browserImagePicker } from './pickers';
import { browserWebRtc } from './webRtc';

/** Creates the preview's stand-ins for the phone. controls.ts lists what an e2e test can simulate. */
export function createBrowserDevice(): DeviceServices {
  const audioRecorder = createBrowserAudioRecorder();
  return {
    appInfo: { version, platform: 'android' },
    appState: browserAppState,
    audioPlayer: createBrowserAudioPlayer(audioRecorder),
    audioRecorder,
    biometrics: browserBiometrics,
    callAudio: createBrowserCallAudio(),
    connectivity: createBrowserConnectivity(),
    dateTimePicker: BrowserDateTimePicker,
    documentPicker: browserDocumentPicker,
    files: browserFiles,
    foregroundService: { setReason: async () => {} },
    imagePicker: browserImagePicker,
    notifier: createBrowserNotifier(),
    permissions: browserPermissions,
    storage: createNativeStorage(),
    webRtc: browserWebRtc,
  };
}
