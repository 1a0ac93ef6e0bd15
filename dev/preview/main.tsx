import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { APP_NAME, registerApp } from '../../src/registerApp';
import { createEmulatorBackend } from '../createEmulatorBackend';
import { createBrowserDevice } from './device';
import { emulateFontScale } from './device/fontScale';

// On by default on a phone. Without it, the controls of an inactive tab stay focusable.
enableScreens();
emulateFontScale();

registerApp({
  backend: createEmulatorBackend({
    authPersistence: browserLocalPersistence,
    firestoreSettings: {},
  }),
  device: createBrowserDevice(),
});
AppRegistry.runApplication(APP_NAME, { rootTag: document.getElementById('root') });
