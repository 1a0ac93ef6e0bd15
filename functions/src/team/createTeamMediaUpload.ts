import { AppError } from '../../../contracts/errors';
import { getTeamMediaKey } from '../../../contracts/team/models';
import type { ActionHandler } from '../actions/actionHandler';
import { getTeamMessages } from './collections';
import { assertCanPostToChannel } from './guards';

/** A file is stored without its own type, so that the media store never serves it as a web page. */
const STORED_FILE_CONTENT_TYPE = 'application/octet-stream';

export const createTeamMediaUpload: ActionHandler<'createTeamMediaUpload'> = async (
  { channelId, messageId, media },
  context,
) => {
  await assertCanPostToChannel(context, channelId);
  if ((await getTeamMessages(context, channelId).doc(messageId).get()).exists) {
    throw new AppError({ code: 'already_attached' });
  }
  return context.mediaStore.getUploadTarget(
    getTeamMediaKey(context.businessId, { id: messageId, channelId, authorId: context.user.id }),
    {
      contentType: media.kind === 'file' ? STORED_FILE_CONTENT_TYPE : media.contentType,
      byteCount: media.mediaBytes,
    },
  );
};
