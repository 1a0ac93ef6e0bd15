import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, SkeletonGroup, spacing } from '../../../../design-system';

const NAME_WIDTHS = ['45%', '60%', '38%', '52%'] as const;

export function BookingsSkeleton() {
  return (
    <SkeletonGroup>
      {NAME_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={40} style={styles.time} />
          <Card style={styles.card}>
            <Skeleton width={width} />
            <Skeleton width="25%" height={12} />
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingBottom: spacing.md },
  time: { marginTop: spacing.lg },
  card: { flex: 1, gap: spacing.sm },
});
