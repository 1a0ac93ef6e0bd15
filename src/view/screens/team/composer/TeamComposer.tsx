import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { memo, useState } from 'react';
import { MAX_FILE_NAME_LENGTH, MAX_TEAM_TEXT_LENGTH } from '../../../../../contracts/team/models';
import { ActionSheet, useConfirm } from '../../../../design-system';
import { usePickImage } from '../../../../hooks/usePickImage';
import { useSubmit } from '../../../../hooks/useSubmit';
import type { ImageSource } from '../../../../services/device/imagePicker';
import { useServices } from '../../../../shared/context/ServicesContext';
import { Composer } from '../../../elements/messages';
import { AttachmentPreview } from './AttachmentPreview';
import { RecordButton } from './RecordButton';
import { RecordingStatus } from './RecordingStatus';
import { useRecordGesture } from './useRecordGesture';
import { useTeamDraft } from './useTeamDraft';
import { useVoiceRecorder } from './useVoiceRecorder';

/** Does not render again with its thread, which renders for each message and read marker. */
export const TeamComposer = memo(function TeamComposerContent({
  channelId,
}: {
  channelId: string;
}) {
  const { documentPicker } = useServices().device;
  const confirm = useConfirm();
  const pickImage = usePickImage();
  const draft = useTeamDraft(channelId);
  const recorder = useVoiceRecorder({ onSend: draft.sendFile, onKeep: draft.attachFile });
  const { isHeld, handlers } = useRecordGesture(recorder);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { recording } = recorder;
  const { attachment } = draft;

  const attachPhoto = useSubmit(
    async (source: ImageSource) => {
      const image = await pickImage(source);
      if (image) {
        await draft.attachFile(image, { kind: 'photo', width: image.width, height: image.height });
      }
    },
    { isLocal: true },
  );
  const attachDocument = useSubmit(
    async () => {
      const file = await documentPicker.pickDocument();
      if (file) {
        // The end of a name holds its extension.
        const fileName = file.name.slice(-MAX_FILE_NAME_LENGTH);
        await draft.attachFile(file, { kind: 'file', fileName });
      }
    },
    { isLocal: true },
  );

  async function removeAttachment() {
    // A photo or a file can be picked again, whereas a recording exists nowhere else.
    const canRemove =
      attachment?.kind !== 'voice' ||
      (await confirm({
        title: 'Delete this voice note?',
        text: "It hasn't been sent.",
        confirmLabel: 'Delete voice note',
        isDestructive: true,
      }));
    if (canRemove) {
      draft.removeAttachment();
    }
  }

  return (
    <>
      <Composer
        placeholder={attachment ? 'Add a caption' : 'Message'}
        text={draft.text}
        onChangeText={draft.setText}
        maxLength={MAX_TEAM_TEXT_LENGTH}
        canSendEmpty={attachment !== undefined}
        onSend={() => draft.send()}
        onAttach={attachment ? undefined : () => setIsSheetVisible(true)}
        header={
          attachment && <AttachmentPreview attachment={attachment} onRemove={removeAttachment} />
        }
        inputReplacement={
          recording && (
            <RecordingStatus recording={recording} isHeld={isHeld} onCancel={recorder.cancel} />
          )
        }
        idleAction={
          <RecordButton
            isRecording={recording !== undefined}
            isHeld={isHeld && recording !== undefined}
            handlers={handlers}
          />
        }
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Add to your message"
        options={[
          { label: 'Take a photo', icon: Camera, onPress: () => attachPhoto.submit('camera') },
          {
            label: 'Choose a photo',
            icon: ImageIcon,
            onPress: () => attachPhoto.submit('library'),
          },
          { label: 'Choose a file', icon: FileText, onPress: () => attachDocument.submit() },
        ]}
      />
    </>
  );
});
