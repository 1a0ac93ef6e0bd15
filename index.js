import 'react-native-get-random-values';
import { getReleaseConfig } from './src/config/releaseConfig';
import { registerApp } from './src/registerApp';
import { createFirebaseBackend, createFirebaseClients } from './src/services/backend/firebase';
import { createPhoneSettings } from './src/services/backend/firebase/phoneSettings';
import { createNativeDevice } from './src/services/device/native';

const { reachabilityUrl, ...firebaseConfig } = getReleaseConfig();
const device = createNativeDevice({ reachabilityUrl });
const clients = createFirebaseClients({
  ...firebaseConfig,
  ...createPhoneSettings(device.storage),
});

registerApp({ backend: createFirebaseBackend(clients), device });
