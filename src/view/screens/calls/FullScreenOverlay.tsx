import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StatusBar } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { HeroGradient } from '../../../design-system';

interface FullScreenOverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onBack(): void;
  children: ReactNode;
}

/** Covers every screen, sheet and dialog. iOS cannot present a Modal while another is open. */
export function FullScreenOverlay({ label, onBack, children }: FullScreenOverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);
  const content = (
    <HeroGradient variant="call" onAccessibilityEscape={onBack}>
      <StatusBar barStyle="light-content" />
      {children}
    </HeroGradient>
  );

  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onBack}>
      {content}
    </Modal>
  );
}
