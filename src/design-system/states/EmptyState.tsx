import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { Button, type ButtonAction } from '../components/Button';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { useIsCompact } from '../layout/useIsCompact';
import { spacing } from '../tokens';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  text?: string;
  action?: ButtonAction;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Grows to fill its parent and centres itself. The parent supplies the scrolling. */
export function EmptyState({
  illustration,
  title,
  text,
  action,
  children,
  style,
}: EmptyStateProps) {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      <Illustration name={illustration} size={isCompact ? 96 : 160} />
      <AppText role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText color="secondary" align="center" style={styles.text}>
          {text}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  compact: { padding: spacing.md },
  title: { marginTop: spacing.sm },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 160, marginTop: spacing.md },
});
