import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { AppError } from '../../../../contracts/errors';
import { inboxActions } from '../../../../contracts/inbox/actions';
import type { Message } from '../../../../contracts/inbox/models';
import { parseInput } from '../../../../contracts/parseInput';
import { useDraft } from '../../../hooks/useDraft';
import { usePickImage } from '../../../hooks/usePickImage';
import { useSubmit } from '../../../hooks/useSubmit';
import type { AppServices } from '../../../services/appServices';
import type { ImageSource } from '../../../services/device/imagePicker';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { ignoreAlreadyAttached } from '../../../shared/errors/ignoreAlreadyAttached';
import { getUserDirectory } from '../../../shared/storage/keys';
import {
  createDraft,
  getTypedText,
  joinDraftText,
  type DraftPhoto,
  type ReplyDraft,
} from './replyDraft';

const photoSchema = inboxActions.createAttachmentUpload.input.pick({
  contentType: true,
  byteCount: true,
});

async function uploadPhoto(
  { backend, device }: AppServices,
  ids: { conversationId: string; messageId: string },
  { relativePath, ...metadata }: DraftPhoto,
) {
  const uri = await device.files.getUri(relativePath);
  if (!uri) {
    throw new AppError({ code: 'upload_refused' });
  }
  try {
    await device.files.uploadFile(
      uri,
      await backend.callAction('createAttachmentUpload', { ...ids, ...metadata }),
    );
  } catch (error) {
    ignoreAlreadyAttached(error);
  }
}

export type Reply = ReturnType<typeof useReply>;

/** The reply being written. It leaves the stored draft only once the server has accepted it. */
export function useReply(conversationId: string) {
  const services = useServices();
  const { backend, device } = services;
  const { user } = useSession();
  const pickImage = usePickImage();
  const [draft, updateDraft] = useDraft<ReplyDraft>(`conversation/${conversationId}`);
  const [outgoingMessage, setOutgoingMessage] = useState<Message>();
  const [sendingText, setSendingText] = useState('');

  const send = useSubmit(async () => {
    const { text = '', photo, messageId = createUuid() } = draft ?? {};
    const ids = { conversationId, messageId };
    updateDraft(() => ({ text, photo, messageId }));
    setSendingText(text);
    setOutgoingMessage({
      id: messageId,
      conversationId,
      sender: 'staff',
      staffId: user.id,
      text: text.trim() || 'Photo',
      sentAt: backend.getServerTimeMs(),
      deliveryState: 'pending',
    });
    try {
      if (photo) {
        await uploadPhoto(services, ids, photo);
      }
      await backend.callAction('sendReply', { ...ids, text, hasAttachment: photo !== undefined });
      updateDraft(current => createDraft(getTypedText(current?.text ?? '', text)));
    } catch (error) {
      setOutgoingMessage(undefined);
      throw error;
    } finally {
      setSendingText('');
    }
    if (photo) {
      await device.files.removeFile(photo.relativePath);
    }
  });

  function replacePhoto(photo: DraftPhoto | undefined) {
    updateDraft(current => createDraft(current?.text ?? '', photo));
    if (draft?.photo) {
      void device.files.removeFile(draft.photo.relativePath);
    }
  }

  const attach = useSubmit(
    async (source: ImageSource) => {
      const image = await pickImage(source);
      if (image) {
        const metadata = parseInput(photoSchema, image);
        const relativePath = `${getUserDirectory(user.id)}/drafts/${createUuid()}`;
        await device.files.keepFile(image.uri, relativePath);
        replacePhoto({ ...metadata, relativePath });
      }
    },
    { isLocal: true },
  );

  return {
    text: getTypedText(draft?.text ?? '', sendingText),
    photo: send.isSubmitting ? undefined : draft?.photo,
    /** The latest reply, for the thread to show until its listener has it. */
    outgoingMessage,
    isSending: send.isSubmitting,
    setText: (text: string) =>
      updateDraft(current => createDraft(joinDraftText(sendingText, text), current?.photo)),
    attachPhoto: attach.submit,
    removePhoto: () => replacePhoto(undefined),
    send: send.submit,
  };
}
