import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';
import { AppText } from '../components/AppText';
import { headerStyles } from './headerStyles';

interface TabHeaderProps {
  title: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The actions wrap below a title that leaves no room for them. */
export function TabHeader({ title, children }: TabHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[headerStyles.header, headerStyles.row, headerStyles.wrapping]}>
      <AppText
        role="heading"
        variant={isLargeText ? 'section' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={headerStyles.tabTitle}
      >
        {title}
      </AppText>
      <View style={[headerStyles.row, headerStyles.tabActions]}>{children}</View>
    </View>
  );
}
