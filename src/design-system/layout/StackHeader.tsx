import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { headerStyles } from './headerStyles';
import { useIsKeyboardVisible } from './insets';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** With large text, the subtitle moves to a row of its own, which the keyboard hides. */
export function StackHeader({ title, subtitle, onBack, children }: StackHeaderProps) {
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const subtitleText = Boolean(subtitle) && (
    <AppText variant="detail" color="tertiary" numberOfLines={2}>
      {subtitle}
    </AppText>
  );

  return (
    <View style={headerStyles.header}>
      <View style={headerStyles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={() => onBack()}
          style={headerStyles.backButton}
        />
        <View style={headerStyles.stackTitles}>
          <AppText role="heading" variant={isLargeText ? 'rowTitle' : 'headline'} numberOfLines={2}>
            {title}
          </AppText>
          {!isLargeText && subtitleText}
        </View>
        {children}
      </View>
      {isLargeText && !isKeyboardVisible && subtitleText}
    </View>
  );
}
