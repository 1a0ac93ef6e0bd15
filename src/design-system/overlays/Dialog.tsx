import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { elevation, radius, spacing } from '../tokens';

interface DialogProps {
  isVisible: boolean;
  /** Called for a tap outside the dialog and for the Android back button. */
  onClose: () => void;
  title: string;
  text?: string;
  /** Fields and buttons, stacked below text. */
  children: ReactNode;
}

export function Dialog({ isVisible, onClose, title, text, children }: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            { marginTop: top + spacing.lg, marginBottom: bottom + spacing.lg },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {Boolean(text) && <AppText color="secondary">{text}</AppText>}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...elevation.floating,
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
