import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { Backend } from '../src/services/backend/backend';
import {
  createFirebaseBackend,
  createFirebaseClients,
  type FirebaseSettings,
} from '../src/services/backend/firebase';
import { FUNCTIONS_URL, LOOPBACK_HOST, PORTS, PROJECT_ID } from './environment';

export function createEmulatorBackend(
  settings: Pick<FirebaseSettings, 'authPersistence' | 'firestoreSettings'>,
): Backend {
  const clients = createFirebaseClients({
    ...settings,
    options: { apiKey: 'local', projectId: PROJECT_ID },
    functionsUrl: FUNCTIONS_URL,
  });
  connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, PORTS.firestore);
  return createFirebaseBackend(clients);
}
