import type { App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** Returns a client that omits a field whose value is undefined, as optional model fields are. */
export function createFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return firestore;
}
