import type { AppInfo } from './appInfo';
import type { AppState } from './appState';
import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { Biometrics } from './biometrics';
import type { CallAudio } from './callAudio';
import type { Connectivity } from './connectivity';
import type { DateTimePicker } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { ForegroundService } from './foregroundService';
import type { ImagePicker } from './imagePicker';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { KeyValueStorage } from './storage';
import type { WebRtc } from './webRtc';

/** Every capability of the phone that the app uses. An entry point supplies the implementation. */
export interface DeviceServices {
  appInfo: AppInfo;
  appState: AppState;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  biometrics: Biometrics;
  callAudio: CallAudio;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  files: Files;
  foregroundService: ForegroundService;
  imagePicker: ImagePicker;
  notifier: Notifier;
  permissions: Permissions;
  storage: KeyValueStorage;
  webRtc: WebRtc;
}
