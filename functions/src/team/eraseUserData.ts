import { canAccessChannel } from '../../../contracts/team/channelIds';
import { getTeamChannelsPath, MAX_RECENT_MESSAGE_COUNT } from '../../../contracts/team/models';
import { deleteMatchingDocuments, deleteMedia } from '../database/deleteData';
import { listData } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { createSummary } from './channelSummary';
import { getTeamChannels, getTeamMessages } from './collections';

async function rebuildSummary(context: BusinessContext, channelId: string) {
  const channelRef = getTeamChannels(context).doc(channelId);
  const query = getTeamMessages(context, channelId)
    .orderBy('sentAt', 'desc')
    .limit(MAX_RECENT_MESSAGE_COUNT);
  await context.firestore.runTransaction(async transaction => {
    const summary = createSummary(listData(await transaction.get(query)));
    if (summary) {
      transaction.set(channelRef, summary);
    } else {
      transaction.delete(channelRef);
    }
  });
}

/** Deletes the messages, previews and media of `userId`. Colleagues' messages stay. Safe to repeat. */
export async function eraseTeamData(context: BusinessContext, userId: string): Promise<void> {
  // listDocuments includes a channel that has messages and no summary yet.
  const channelRefs = await getTeamChannels(context).listDocuments();
  for (const { id: channelId } of channelRefs.filter(({ id }) => canAccessChannel(id, userId))) {
    await deleteMatchingDocuments(
      getTeamMessages(context, channelId).where('authorId', '==', userId),
    );
    await rebuildSummary(context, channelId);
  }

  const mediaKeys = await context.mediaStore.listKeys(
    `${getTeamChannelsPath(context.businessId)}/`,
  );
  const ownMediaKeys = mediaKeys.filter(key => key.endsWith(`/${userId}`));
  await deleteMedia(context, ownMediaKeys);
}
