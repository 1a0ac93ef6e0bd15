import type { BusinessContext } from '../../dependencies';
import { getMinutesCollection } from './collections';
import { removeMinutes } from './deleteMinutes';

/** Removes the user's minutes with their transcripts, audio and exports. */
export async function eraseMinutesData(context: BusinessContext, userId: string): Promise<void> {
  const { docs } = await getMinutesCollection(context)
    .where('ownerId', '==', userId)
    .select()
    .get();
  for (const { id } of docs) {
    await removeMinutes(context, id);
  }
}
