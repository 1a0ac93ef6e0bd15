import X from 'lucide-react-native/icons/x';
import { Image, View } from 'react-native';
import { AppText, createThemedStyles, IconButton, radius, spacing } from '../../../design-system';
import { useLocalFileUri } from '../../../hooks/useLocalFileUri';

interface DraftPhotoPreviewProps {
  photo: { relativePath: string };
  onRemove(): void;
}

export function DraftPhotoPreview({ photo, onRemove }: DraftPhotoPreviewProps) {
  const styles = useStyles();
  const uri = useLocalFileUri(photo.relativePath);
  return (
    <View style={styles.row}>
      <Image
        source={uri ? { uri } : undefined}
        accessibilityLabel="Attached photo"
        style={styles.image}
      />
      <AppText color="secondary" style={styles.caption}>
        Photo attached
      </AppText>
      <IconButton icon={X} label="Remove photo" onPress={onRemove} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 56, height: 56, borderRadius: radius.tile, backgroundColor: colors.muted },
  caption: { flex: 1 },
}));
