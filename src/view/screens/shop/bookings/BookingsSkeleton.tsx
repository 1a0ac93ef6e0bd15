import { StyleSheet, View } from 'react-native';
import { radius, Skeleton, SkeletonGroup, spacing } from '../../../../design-system';

const ROW_COUNT = 4;

export function BookingsSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} style={styles.time} />
          <Skeleton width="auto" height={68} borderRadius={radius.card} style={styles.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingBottom: spacing.md },
  time: { marginTop: spacing.lg },
  card: { flex: 1 },
});
