import type { Attachment, NewTeamMessage } from '../../../../contracts/team/models';
import type { StoredMedia } from '../media/mediaCache';

export type MediaMessage = Pick<NewTeamMessage, 'id' | 'channelId'> & Attachment;

function getExtension({ kind, contentType }: Attachment): string {
  if (kind === 'file') {
    // A file is opened under its own name.
    return 'bin';
  }
  return contentType === 'audio/mp4' ? 'm4a' : contentType.replace(/^.*\//, '');
}

/** The same path holds an attachment in a draft, in the outbox and in the cache. */
export function getTeamMedia(message: MediaMessage): StoredMedia {
  const { id: messageId, channelId, mediaKey, mediaBytes } = message;
  return {
    key: mediaKey,
    extension: getExtension(message),
    byteCount: mediaBytes,
    getUrl: backend => backend.callAction('getTeamMediaUrl', { channelId, messageId }),
  };
}
