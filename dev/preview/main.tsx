import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { APP_NAME, registerApp } from '../../src/registerApp';
import { createEmulatorBackend } from '../createEmulatorBackend';
import { createBrowserDevice } from './device';

registerApp({
  backend: createEmulatorBackend({
    authPersistence: browserLocalPersistence,
    firestoreSettings: {},
  }),
  device: createBrowserDevice(),
});
AppRegistry.runApplication(APP_NAME, { rootTag: document.getElementById('root') });
