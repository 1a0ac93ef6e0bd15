import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, brandColors, radius, spacing } from '../../../design-system';

interface StatusPillProps {
  icon: ReactNode;
  label: string;
  text?: string;
}

export function StatusPill({ icon, label, text }: StatusPillProps) {
  return (
    <>
      <View style={styles.pill}>
        <View aria-hidden>{icon}</View>
        <AppText variant="label" color="onGold" style={styles.label}>
          {label}
        </AppText>
      </View>
      {text && (
        <AppText color="onHeroMuted" align="center">
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.hero,
    backgroundColor: brandColors.gold,
  },
  label: { flexShrink: 1 },
});
