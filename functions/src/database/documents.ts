import {
  Timestamp,
  type CollectionReference,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase-admin/firestore';
import { AppError } from '../../../contracts/errors';
import type { Clock } from '../ports/clock';

export function getCollection<Model>(
  firestore: Firestore,
  path: string,
): CollectionReference<Model> {
  return firestore.collection(path) as CollectionReference<Model>;
}

/** Returns the document's data, or throws `not_found`. */
export function requireData<Model>(snapshot: DocumentSnapshot<Model>): Model {
  const data = snapshot.data();
  if (data === undefined) {
    throw new AppError({ code: 'not_found' });
  }
  return data;
}

export function listData<Model>(snapshot: QuerySnapshot<Model>): Model[] {
  return snapshot.docs.map(document => document.data());
}

/** Returns the clock's time plus `offsetMs`. */
export function getTimestamp(clock: Clock, offsetMs = 0): Timestamp {
  return Timestamp.fromMillis(clock.getTimeMs() + offsetMs);
}
