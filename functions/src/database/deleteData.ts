import type { Query } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';

const DOCUMENT_BATCH_SIZE = 400;
const MEDIA_BATCH_SIZE = 20;

export async function deleteMatchingDocuments(query: Query): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(DOCUMENT_BATCH_SIZE).get();
    if (docs.length === 0) {
      return;
    }
    const batch = query.firestore.batch();
    docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

export async function deleteMedia({ mediaStore }: Dependencies, keys: string[]): Promise<void> {
  for (let index = 0; index < keys.length; index += MEDIA_BATCH_SIZE) {
    const batchKeys = keys.slice(index, index + MEDIA_BATCH_SIZE);
    await Promise.all(batchKeys.map(key => mediaStore.remove(key)));
  }
}

/** Deletes every media object that the document at `path` or one of its descendants owns. */
export async function deleteOwnedMedia(dependencies: Dependencies, path: string): Promise<void> {
  await deleteMedia(dependencies, await dependencies.mediaStore.listKeys(`${path}/`));
}

/** Deletes the document at `path`, its subcollections, and every media object that they own. */
export async function deleteTree(dependencies: Dependencies, path: string): Promise<void> {
  const { firestore } = dependencies;
  await deleteOwnedMedia(dependencies, path);
  await firestore.recursiveDelete(firestore.doc(path));
}
