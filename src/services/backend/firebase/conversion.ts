import {
  collection,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { FilterValue, QuerySource } from '../backend';

function convertTimestamps(value: unknown): unknown {
  if (value instanceof Timestamp) {
    return value.toMillis();
  }
  if (Array.isArray(value)) {
    return value.map(convertTimestamps);
  }
  if (value !== null && typeof value === 'object') {
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]),
    );
  }
  return value;
}

/** Returns the document's fields and id, with each Timestamp as epoch milliseconds. */
export function toModel<Model>(snapshot: DocumentSnapshot): Model {
  return convertTimestamps({
    ...snapshot.data({ serverTimestamps: 'estimate' }),
    id: snapshot.id,
  }) as Model;
}

function toFirestoreValue(value: FilterValue): unknown {
  return value !== null && typeof value === 'object' && 'timeMs' in value
    ? Timestamp.fromMillis(value.timeMs)
    : value;
}

export function toFirestoreQuery(firestore: Firestore, source: QuerySource<unknown>): Query {
  return query(
    collection(firestore, source.path),
    ...(source.where ?? []).map(([field, operator, value]) =>
      where(field, operator, toFirestoreValue(value)),
    ),
    ...(source.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
    ...(source.limit === undefined ? [] : [limit(source.limit)]),
  );
}
