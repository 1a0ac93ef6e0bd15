import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { headerStyles } from './headerStyles';

interface TabHeaderProps {
  title: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <View style={headerStyles.header}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={headerStyles.titles}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
