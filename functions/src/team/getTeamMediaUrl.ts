import { AppError } from '../../../contracts/errors';
import { getTeamMediaKey } from '../../../contracts/team/models';
import type { ActionHandler } from '../actions/actionHandler';
import { requireData } from '../database/documents';
import { getTeamMessages } from './collections';
import { assertCanReadChannel } from './guards';

export const getTeamMediaUrl: ActionHandler<'getTeamMediaUrl'> = async (
  { channelId, messageId },
  context,
) => {
  assertCanReadChannel(context, channelId);
  const { authorId, kind } = requireData(
    await getTeamMessages(context, channelId).doc(messageId).get(),
  );
  if (kind === 'text') {
    throw new AppError({ code: 'not_found' });
  }
  // The stored mediaKey is client input, so the key is derived again.
  const mediaKey = getTeamMediaKey(context.businessId, { id: messageId, channelId, authorId });
  return { url: await context.mediaStore.getUrl(mediaKey) };
};
