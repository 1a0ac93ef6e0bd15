import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, spacing } from '../../../design-system';

const BUTTON_SIZE = 76;

interface CallControlProps {
  label: string;
  icon: LucideIcon;
  /** `danger` turns the handset icon face down. */
  variant?: 'danger' | 'success';
  /** Makes the control a switch. */
  isOn?: boolean;
  onPress(): void;
}

export function CallControl({ label, icon, variant, isOn, onPress }: CallControlProps) {
  return (
    <View style={styles.control}>
      <View style={variant === 'danger' && styles.handsetDown}>
        <IconButton
          {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
          label={label}
          icon={icon}
          variant={variant ?? (isOn ? 'gold' : 'hero')}
          size={BUTTON_SIZE}
          onPress={onPress}
        />
      </View>
      <AppText aria-hidden color="onHero" align="center">
        {label}
      </AppText>
    </View>
  );
}

export function CallControls({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: spacing.md },
  handsetDown: { transform: [{ rotate: '135deg' }] },
  control: { alignItems: 'center', gap: spacing.sm },
});
