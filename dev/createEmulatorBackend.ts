import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Backend } from '../src/services/backend/backend';
import {
  createFirebaseBackend,
  createFirebaseClients,
  type FirebaseSettings,
} from '../src/services/backend/firebase';
import { LOOPBACK_HOST, PORTS, PROJECT_ID, REGION } from './environment';

export function createEmulatorBackend(
  settings: Pick<FirebaseSettings, 'authPersistence' | 'firestoreSettings'>,
): Backend {
  const clients = createFirebaseClients({
    ...settings,
    options: { apiKey: 'local', projectId: PROJECT_ID },
    region: REGION,
  });
  connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, LOOPBACK_HOST, PORTS.functions);
  return createFirebaseBackend(clients);
}
