import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../accessibility/textScale';
import { spacing, type TextColor } from '../tokens';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  color?: TextColor;
  isStrong?: boolean;
}

export function DetailRow({ label, value, color, isStrong = false }: DetailRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.container, !isLargeText && styles.row]}>
      <AppText variant="subtitle" color="secondary" style={!isLargeText && styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isStrong ? 'rowTitle' : 'body'}
        color={color}
        style={!isLargeText && styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xl },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
