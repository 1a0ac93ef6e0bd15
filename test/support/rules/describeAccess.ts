import { FirebaseError } from 'firebase/app';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  type DocumentData,
  type QueryConstraint,
} from 'firebase/firestore';
import { posix } from 'node:path';
import { ACTORS, getFirestoreAs, seedDocuments, type Actor } from './rulesEnvironment';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

interface AccessTable {
  /** The document that every actor tries to access. */
  path: string;
  /** Its stored content, and what `create` writes. */
  data: DocumentData;
  /** What `update` writes. The default is `data`. */
  changes?: DocumentData;
  /** The filters of the `list` query on the document's collection. */
  listFilters?: QueryConstraint[];
  /** The actors who may perform each operation. Every other combination must be denied. */
  allowed: Partial<Record<Operation, readonly Actor[]>>;
}

async function isAllowed(table: AccessTable, operation: Operation, actor: Actor) {
  const { path, data, changes = data, listFilters = [] } = table;
  const firestore = getFirestoreAs(actor);
  const requests = {
    get: () => getDoc(doc(firestore, path)),
    list: () => getDocs(query(collection(firestore, posix.dirname(path)), ...listFilters)),
    create: () => setDoc(doc(firestore, path), data),
    update: () => updateDoc(doc(firestore, path), changes),
    delete: () => deleteDoc(doc(firestore, path)),
  };
  try {
    await requests[operation]();
    return true;
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Declares one test per operation, which tries it as every actor and compares with `table.allowed`. */
export function describeAccess(title: string, table: AccessTable): void {
  describe(title, () => {
    for (const operation of OPERATIONS) {
      const expectedActors = table.allowed[operation] ?? [];

      it(`allows ${operation} to ${expectedActors.join(', ') || 'nobody'}`, async () => {
        const initialDocuments = { [table.path]: operation === 'create' ? null : table.data };
        await seedDocuments(initialDocuments);

        const allowedActors: Actor[] = [];
        for (const actor of ACTORS) {
          if (await isAllowed(table, operation, actor)) {
            allowedActors.push(actor);
            await seedDocuments(initialDocuments);
          }
        }

        expect(new Set(allowedActors)).toEqual(new Set(expectedActors));
      });
    }
  });
}
