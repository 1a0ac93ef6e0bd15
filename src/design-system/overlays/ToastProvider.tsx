import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';
import { AppText } from '../components/AppText';
import { IconTile } from '../components/IconTile';
import { createThemedStyles } from '../theme/createThemedStyles';
import { elevation, radius, sizes, spacing, type Tone } from '../tokens';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar or a BottomBar. ToastContainer adds the bottom safe area. */
const BOTTOM_OFFSET = sizes.tabBar + spacing.xl;

const toneIcons: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: CircleAlert,
  error: CircleAlert,
};

type ShowToast = (text: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ text: string; tone: Tone }>();

  const showToast = useCallback<ShowToast>((text, tone = 'info') => {
    AccessibilityInfo.announceForAccessibility(text);
    setToast({ text, tone });
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastMessage {...toast} onPress={() => setToast(undefined)} />}
    </ToastContext>
  );
}

function ToastMessage({ text, tone, onPress }: { text: string; tone: Tone; onPress: () => void }) {
  const styles = useStyles();
  // The library's keyboardAvoiding relies on an event that Android does not emit.
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  return (
    <ToastContainer
      visible
      duration={0}
      opacity={1}
      shadow={false}
      hideOnPress={false}
      keyboardAvoiding={false}
      position={-(BOTTOM_OFFSET + keyboardHeight)}
      containerStyle={styles.toast}
      onPress={onPress}
    >
      <IconTile icon={toneIcons[tone] ?? Info} tone={tone} size={34} />
      <AppText variant="bodyMedium" color="onHero" style={styles.text}>
        {text}
      </AppText>
    </ToastContainer>
  );
}

/** Returns showToast. A new toast replaces the visible one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside OverlayProvider');
  }
  return showToast;
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    ...elevation.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.heroBorder,
    borderRadius: radius.card,
    backgroundColor: colors.navy,
  },
  text: { flexShrink: 1 },
}));
