import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import { getBusinessPath } from '../../../contracts/paths';
import type { BusinessContext } from '../../../functions/src/dependencies';

/** Their documents have no subcollections. Skipping them saves one request a document. */
const LEAF_COLLECTION_IDS = ['messages', 'notifications', 'platformEvents'];

async function listWithDescendants(document: DocumentSnapshot): Promise<DocumentSnapshot[]> {
  if (LEAF_COLLECTION_IDS.includes(document.ref.parent.id)) {
    return [document];
  }
  const collections = await document.ref.listCollections();
  const children = await Promise.all(collections.map(collection => collection.get()));
  const descendants = await Promise.all(
    children.flatMap(({ docs }) => docs).map(listWithDescendants),
  );
  return [document, ...descendants.flat()];
}

/**
 * Returns everything stored for the business: its document, each top-level document with its
 * `businessId`, the descendants of those, and the keys of their media.
 */
export async function readStoredData({ businessId, firestore, mediaStore }: BusinessContext) {
  const business = await firestore.doc(getBusinessPath(businessId)).get();
  const collections = await firestore.listCollections();
  const matches = await Promise.all(
    collections.map(collection => collection.where('businessId', '==', businessId).get()),
  );
  const roots = [business, ...matches.flatMap(({ docs }) => docs)];
  const documents = (await Promise.all(roots.map(listWithDescendants))).flat();

  const documentsByPath: Record<string, DocumentData | undefined> = Object.fromEntries(
    documents.map(document => [document.ref.path, document.data()]),
  );
  const mediaKeys = (await mediaStore.listKeys('')).filter(key =>
    roots.some(root => key.startsWith(`${root.ref.path}/`)),
  );
  return { documentsByPath, mediaKeys };
}
