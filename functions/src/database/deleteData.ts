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

/** Deletes the document at `path`, its subcollections, and every media object that they own. */
export async function deleteTree(
  { firestore, mediaStore }: Dependencies,
  path: string,
): Promise<void> {
  const keys = await mediaStore.listKeys(`${path}/`);
  while (keys.length > 0) {
    await Promise.all(keys.splice(0, MEDIA_BATCH_SIZE).map(key => mediaStore.remove(key)));
  }
  await firestore.recursiveDelete(firestore.doc(path));
}
