import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton, spacing } from '../../../../design-system';
import { useSession } from '../../../../shared/context/SessionContext';
import { getMediaPath } from '../../../../shared/redux/media/mediaCache';
import { getTeamMedia, type MediaMessage } from '../../../../shared/redux/team/teamMedia';
import { DraftPhotoPreview } from '../../../elements/messages';
import { FileAttachment } from '../messages/FileAttachment';
import { VoiceNote } from '../messages/VoiceNote';

interface AttachmentPreviewProps {
  attachment: MediaMessage;
  onRemove(): void;
}

/** The draft's attachment, which the user can check before sending it. */
export function AttachmentPreview({ attachment, onRemove }: AttachmentPreviewProps) {
  const { user } = useSession();
  if (attachment.kind === 'photo') {
    const relativePath = getMediaPath(user.id, getTeamMedia(attachment));
    return <DraftPhotoPreview photo={{ relativePath }} onRemove={onRemove} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.attachment}>
        {attachment.kind === 'voice' ? (
          <VoiceNote message={attachment} isOwn={false} />
        ) : (
          <FileAttachment message={attachment} isOwn={false} />
        )}
      </View>
      <IconButton
        icon={X}
        label={attachment.kind === 'voice' ? 'Remove voice note' : 'Remove file'}
        onPress={() => onRemove()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  attachment: { flex: 1 },
});
