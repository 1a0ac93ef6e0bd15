import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { headerStyles } from './headerStyles';

/** The header does not scroll, so larger text would leave little height for the content. */
const MAX_FONT_SCALE = 1.5;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({ title, subtitle, onBack, children }: StackHeaderProps) {
  return (
    <View style={headerStyles.header}>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        onPress={() => onBack()}
        style={headerStyles.backButton}
      />
      <View style={headerStyles.titles}>
        <AppText
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="detail"
            color="tertiary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
