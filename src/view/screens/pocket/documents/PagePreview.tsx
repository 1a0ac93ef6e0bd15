import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  IconButton,
  radius,
  sizes,
  spacing,
  useIsKeyboardVisible,
} from '../../../../design-system';
import { PhotoViewer } from '../../../elements/messages';

const HEIGHT_FRACTION = 0.25;
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.14;

interface PagePreviewProps {
  uri: string;
  aspectRatio: number;
}

/** The photo at full width in a window that scrolls, so that any line can sit above its text. */
export function PagePreview({ uri, aspectRatio }: PagePreviewProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const fraction = useIsKeyboardVisible() ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION;
  const maxHeight = useWindowDimensions().height * fraction;

  return (
    <View style={[styles.frame, { maxHeight }]}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="always">
        <Image
          accessibilityLabel="Photo of the page"
          source={{ uri }}
          style={[styles.photo, { aspectRatio }]}
        />
      </ScrollView>
      <IconButton
        icon={Maximize2}
        label="Enlarge the photo"
        onPress={() => setIsExpanded(true)}
        style={styles.expandButton}
      />
      <PhotoViewer isVisible={isExpanded} uri={uri} onClose={() => setIsExpanded(false)} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  photo: { width: '100%' },
  expandButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
