import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createFirestore } from '../../../functions/src/database/createFirestore';
import { getProjectId } from './projectId';

// Without these variables the Admin SDK would connect to Google's servers.
if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('The Auth and Firestore emulators are not running; use "npm run test:functions"');
}
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: getProjectId() });

export const auth = getAuth(app);
export const firestore = createFirestore(app);

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});
