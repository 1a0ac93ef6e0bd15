import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  onSnapshot,
  runTransaction,
  serverTimestamp,
  setDoc,
  type Firestore,
} from 'firebase/firestore';
import type { Database, DocumentSource, Observer, QuerySource } from '../backend';
import { createRestartableListeners } from '../restartableListeners';
import { toFirestoreQuery, toModel } from './conversion';
import { getFirebaseErrorDetails, rethrowAsAppError } from './errors';

/** Without metadata changes, no snapshot follows when the server confirms a cached result. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createDatabase(firestore: Firestore): Database {
  const listeners = createRestartableListeners();

  return {
    watchQuery: <Model>(source: QuerySource<Model>, observer: Observer<Model[]>) =>
      listeners.add(
        ({ onValue, onError }) =>
          onSnapshot(toFirestoreQuery(firestore, source), LISTEN_OPTIONS, {
            next(snapshot) {
              if (!snapshot.metadata.fromCache) {
                onValue(snapshot.docs.map(toModel<Model>));
              }
            },
            error: error => onError(getFirebaseErrorDetails(error)),
          }),
        observer,
      ),

    watchDocument: <Model>(source: DocumentSource<Model>, observer: Observer<Model | null>) =>
      listeners.add(
        ({ onValue, onError }) =>
          onSnapshot(doc(firestore, source.path), LISTEN_OPTIONS, {
            next(snapshot) {
              if (!snapshot.metadata.fromCache) {
                onValue(snapshot.exists() ? toModel<Model>(snapshot) : null);
              }
            },
            error: error => onError(getFirebaseErrorDetails(error)),
          }),
        observer,
      ),

    async getDocument<Model>(source: DocumentSource<Model>) {
      const snapshot = await getDocFromServer(doc(firestore, source.path)).catch(rethrowAsAppError);
      return snapshot.exists() ? toModel<Model>(snapshot) : null;
    },

    // updateDoc would queue the write while offline.
    updateDocument: (path, fields) =>
      runTransaction(
        firestore,
        async transaction => {
          transaction.update(doc(firestore, path), fields);
        },
        { maxAttempts: 1 },
      ).catch(rethrowAsAppError),

    // setDoc would keep its own queue beside the outbox, and show the write before it is stored.
    createDocument: (path, fields, timeField) =>
      runTransaction(
        firestore,
        async transaction => {
          transaction.set(doc(firestore, path), { ...fields, [timeField]: serverTimestamp() });
        },
        { maxAttempts: 1 },
      ).catch(rethrowAsAppError),

    setDocument: (path, fields) => setDoc(doc(firestore, path), fields).catch(rethrowAsAppError),

    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
      listeners.restartFailed();
    },
  };
}
