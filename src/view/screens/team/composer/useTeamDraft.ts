import { v4 as createUuid } from 'uuid';
import { AppError } from '../../../../../contracts/errors';
import { parseInput } from '../../../../../contracts/parseInput';
import { teamMediaSchema } from '../../../../../contracts/team/actions';
import { getTeamMediaKey, type AttachmentDetails } from '../../../../../contracts/team/models';
import { useDraft } from '../../../../hooks/useDraft';
import { useSubmit } from '../../../../hooks/useSubmit';
import type { LocalFile } from '../../../../services/device/files';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { useAppDispatch } from '../../../../shared/redux/hooks';
import { getMediaPath } from '../../../../shared/redux/media/mediaCache';
import { queueMessage } from '../../../../shared/redux/team/outboxThunks';
import { getTeamMedia, type MediaMessage } from '../../../../shared/redux/team/teamMedia';

interface DraftAttachment {
  message: MediaMessage;
  /** The picker's or recorder's file, for as long as no durable copy exists. */
  temporaryUri?: string;
}

interface TeamDraft {
  text: string;
  attachment?: DraftAttachment;
}

/** Returns undefined, which deletes the draft, if there is no content. */
function createDraft(text: string, attachment?: DraftAttachment): TeamDraft | undefined {
  return text === '' && !attachment ? undefined : { text, attachment };
}

/** The message being written. It leaves the stored draft only once the outbox has stored it. */
export function useTeamDraft(channelId: string) {
  const dispatch = useAppDispatch();
  const { files } = useServices().device;
  const { business, user } = useSession();
  const [draft, updateDraft] = useDraft<TeamDraft>(`team/${channelId}`);
  const getPath = (message: MediaMessage) => getMediaPath(user.id, getTeamMedia(message));

  /** Throws `invalid_input` with the limit that `file` exceeds. */
  function createAttachment(file: LocalFile, details: AttachmentDetails): DraftAttachment {
    const id = createUuid();
    const mediaKey = getTeamMediaKey(business.id, { id, channelId, authorId: user.id });
    const { contentType, byteCount: mediaBytes } = file;
    const message = { ...details, id, channelId, mediaKey, mediaBytes, contentType };
    parseInput(teamMediaSchema, message);
    return { message, temporaryUri: file.uri };
  }

  async function keepAttachment({ message, temporaryUri }: DraftAttachment): Promise<void> {
    if (temporaryUri) {
      await files.keepFile(temporaryUri, getPath(message)).catch(() => {
        throw new AppError({ code: 'message_not_stored' });
      });
    }
  }

  async function queueContent(
    text: string,
    attachment: DraftAttachment | undefined,
  ): Promise<void> {
    if (attachment) {
      await keepAttachment(attachment);
    }
    const content = attachment?.message ?? { id: createUuid(), channelId, kind: 'text' as const };
    await dispatch(queueMessage({ ...content, authorId: user.id, text: text.trim() }));
  }

  const send = useSubmit(
    async () => {
      const { text = '', attachment } = draft ?? {};
      await queueContent(text, attachment);
      // Whatever has been typed meanwhile stays.
      updateDraft(current => {
        const currentText = current?.text ?? '';
        return createDraft(
          currentText.startsWith(text) ? currentText.slice(text.length) : currentText,
        );
      });
    },
    { isLocal: true },
  );

  function replaceAttachment(attachment: DraftAttachment | undefined): void {
    updateDraft(current => {
      if (current?.attachment) {
        void files.removeFile(getPath(current.attachment.message));
      }
      return createDraft(current?.text ?? '', attachment);
    });
  }

  /** If the copy fails, the draft still gets the temporary file, and Send copies it again. */
  async function attachFile(file: LocalFile, details: AttachmentDetails): Promise<void> {
    const attachment = createAttachment(file, details);
    try {
      await keepAttachment(attachment);
    } catch (error) {
      replaceAttachment(attachment);
      throw error;
    }
    replaceAttachment({ message: attachment.message });
  }

  /** Queues `file` as a message of its own. If that fails, it becomes the draft's attachment. */
  async function sendFile(file: LocalFile, details: AttachmentDetails): Promise<void> {
    const attachment = createAttachment(file, details);
    try {
      await queueContent('', attachment);
    } catch (error) {
      replaceAttachment(attachment);
      throw error;
    }
  }

  return {
    text: draft?.text ?? '',
    attachment: draft?.attachment?.message,
    setText: (text: string) => updateDraft(current => createDraft(text, current?.attachment)),
    attachFile,
    removeAttachment: () => replaceAttachment(undefined),
    sendFile,
    send: send.submit,
  };
}
