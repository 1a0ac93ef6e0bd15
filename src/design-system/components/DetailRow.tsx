import { StyleSheet, View } from 'react-native';
import { spacing, type TextColor } from '../tokens';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  color?: TextColor;
  isStrong?: boolean;
}

export function DetailRow({ label, value, color, isStrong = false }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="subtitle" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isStrong ? 'rowTitle' : 'body'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
