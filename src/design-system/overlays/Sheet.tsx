import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useBottomInset } from '../layout/insets';
import { CompactContext } from '../layout/useIsCompact';
import { createThemedStyles } from '../theme/createThemedStyles';
import { motion, radius, spacing } from '../tokens';
import { ClosingBackdrop, Handle, ModalContainer, StaticBackdrop } from './sheetParts';
import { useRegisterOpenSheet } from './SheetProvider';

const animationConfig = { duration: motion.standardMs };

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /**
   * Disables closing by swipe and by a tap outside. Close and Android back still call onClose,
   * which may then ask before it sets isVisible to false.
   */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet that fits its content and scrolls when taller than the screen.
 *
 * children render in a portal at OverlayProvider. They see the contexts above it (Redux, services,
 * theme) but not a screen's own: no useRoute, no screen-level useNavigation, no FormProvider. Keep
 * the state of text fields in a component inside the sheet, because props arrive one render late.
 */
export function Sheet({ isVisible, ...sheetProps }: SheetProps) {
  return isVisible ? <PresentedSheet {...sheetProps} /> : null;
}

/** Presents on mount. On unmount, BottomSheetModal animates out with its last content. */
function PresentedSheet({
  onClose,
  title,
  hasUnsavedChanges = false,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = use(NavigationContext);
  useRegisterOpenSheet();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // A sheet renders above the navigator, so it would cover the screen that a notification opens.
  useEffect(
    () => (hasUnsavedChanges ? undefined : navigation?.addListener('blur', onClose)),
    [hasUnsavedChanges, navigation, onClose],
  );

  function handleDismiss() {
    // onDismiss also follows an unmount, when onClose could close a sheet that has opened since.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + spacing.lg}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={!hasUnsavedChanges}
      animationConfigs={animationConfig}
      containerComponent={ModalContainer}
      backdropComponent={hasUnsavedChanges ? StaticBackdrop : ClosingBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      onDismiss={handleDismiss}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: bottomInset + spacing.sm }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Dismiss" onPress={() => onClose()} />
          </View>
          <CompactContext value>{children}</CompactContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
