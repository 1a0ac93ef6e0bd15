import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, spacing, useIsCompact, type Tone } from '../../../design-system';
import { Headline } from './Headline';

interface DetailHeaderProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  headline: string;
  children?: ReactNode;
}

export function DetailHeader({ icon, tone, label, headline, children }: DetailHeaderProps) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.header}>
      {!isCompact && <IconTile icon={icon} tone={tone} size={72} />}
      <AppText color="secondary" align="center" style={!isCompact && styles.label}>
        {label}
      </AppText>
      <Headline text={headline} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  label: { marginTop: spacing.sm },
});
