import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppError } from '../../../../../contracts/errors';
import { AppText, IconTile, PressableScale, ProgressBar, spacing } from '../../../../design-system';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { useAppDispatch } from '../../../../shared/redux/hooks';
import { loadMedia } from '../../../../shared/redux/media/mediaCache';
import { getTeamMedia, type MediaMessage } from '../../../../shared/redux/team/teamMedia';
import { formatByteCount } from './formatByteCount';

interface FileAttachmentProps {
  message: Extract<MediaMessage, { kind: 'file' }>;
  isOwn: boolean;
}

/** A file's name and size. A tap downloads it, unless the phone has it, and opens it. */
export function FileAttachment({ message, isOwn }: FileAttachmentProps) {
  const dispatch = useAppDispatch();
  const { files } = useServices().device;
  const { user } = useSession();
  const [downloadProgress, setDownloadProgress] = useState(0);
  const { fileName, contentType, mediaBytes } = message;

  const open = useSubmit(
    async () => {
      setDownloadProgress(0);
      const uri = await dispatch(loadMedia(user.id, getTeamMedia(message), setDownloadProgress));
      await files.openFile({ uri, name: fileName, contentType }).catch(() => {
        throw new AppError({ code: 'file_viewer_missing' });
      });
    },
    { isLocal: true },
  );

  return (
    <PressableScale
      aria-label={`Open ${fileName}, ${formatByteCount(mediaBytes)}`}
      onPress={() => open.submit()}
      style={styles.row}
    >
      <IconTile icon={FileText} tone={contentType === 'application/pdf' ? 'error' : 'info'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isOwn ? 'onHero' : 'primary'} numberOfLines={2}>
          {fileName}
        </AppText>
        <View style={styles.status}>
          {open.isSubmitting ? (
            <ProgressBar label="Downloading" progress={downloadProgress} color="success" />
          ) : (
            <AppText variant="detail" color={isOwn ? 'onHeroMuted' : 'secondary'}>
              {formatByteCount(mediaBytes)}
            </AppText>
          )}
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: 3 },
  texts: { flexShrink: 1 },
  status: { justifyContent: 'center', minHeight: 18 },
});
