import { AppError, hasErrorCode } from '../../../../contracts/errors';
import { parseInput } from '../../../../contracts/parseInput';
import { teamMediaSchema } from '../../../../contracts/team/actions';
import type { NewTeamMessage } from '../../../../contracts/team/models';
import { getTeamMessageSource } from '../../../services/backend/team';
import type { TransferProgressListener } from '../../../services/device/files';
import { ignoreAlreadyAttached } from '../../errors/ignoreAlreadyAttached';
import { getMediaPath } from '../media/mediaCache';
import type { SessionContext } from '../session/sessionTask';
import { getTeamMedia, type MediaMessage } from './teamMedia';

/** Safe to repeat. */
export async function uploadAttachment(
  { backend, device, userId }: SessionContext,
  message: MediaMessage,
  onProgress: TransferProgressListener,
): Promise<void> {
  const uri = await device.files.getUri(getMediaPath(userId, getTeamMedia(message)));
  if (!uri) {
    throw new AppError({ code: 'attachment_missing' });
  }
  try {
    const target = await backend.callAction('createTeamMediaUpload', {
      channelId: message.channelId,
      messageId: message.id,
      media: parseInput(teamMediaSchema, message),
    });
    await device.files.uploadFile(uri, target, onProgress);
  } catch (error) {
    ignoreAlreadyAttached(error);
  }
}

/** Safe to repeat: the rules refuse a second create, so a refusal for an existing message is a success. */
export async function createMessage(
  { backend, businessId }: SessionContext,
  message: NewTeamMessage,
): Promise<void> {
  const source = getTeamMessageSource(businessId, message);
  try {
    await backend.createDocument(source.path, message, 'sentAt');
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden') || !(await backend.getDocument(source))) {
      throw error;
    }
  }
}
