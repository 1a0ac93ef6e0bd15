import { getMinutesPath } from '../../../../contracts/pocket/minutes/models';
import type { BusinessContext } from '../../dependencies';
import { removeMinutes } from './deleteMinutes';

/** Removes the user's minutes with their transcripts, audio and exports. */
export async function eraseMinutesData(context: BusinessContext, userId: string): Promise<void> {
  const { docs } = await context.firestore
    .collection(getMinutesPath(context.businessId))
    .where('ownerId', '==', userId)
    .select()
    .get();
  for (const { id } of docs) {
    await removeMinutes(context, id);
  }
}
