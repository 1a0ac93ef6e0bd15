import { StyleSheet, View } from 'react-native';
import { AppText, spacing, Spinner, useAnnouncement } from '../../../design-system';

export function ExtractionProgress({ label }: { label: string }) {
  useAnnouncement(label);
  return (
    <View role="status" style={styles.row}>
      <Spinner />
      <AppText variant="bodyMedium" color="secondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  label: { flex: 1 },
});
