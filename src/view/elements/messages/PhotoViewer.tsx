import X from 'lucide-react-native/icons/x';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandColors, IconButton, spacing } from '../../../design-system';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  isVisible: boolean;
  uri: string;
  onClose: () => void;
}

export function PhotoViewer({ isVisible, uri, onClose }: PhotoViewerProps) {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo"
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <ZoomableImage uri={uri} />
        <IconButton
          icon={X}
          label="Close photo"
          onPress={() => onClose()}
          style={[styles.closeButton, { top: top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: brandColors.midnight },
  closeButton: { position: 'absolute', right: spacing.screen },
});
