import { StyleSheet, View } from 'react-native';
import {
  Card,
  ListSkeleton,
  radius,
  Skeleton,
  SkeletonGroup,
  spacing,
} from '../../../../design-system';

const BAR_HEIGHTS = [18, 38, 58, 36, 30, 52, 64, 40, 26, 14];

export function TakingsSkeleton() {
  return (
    <>
      <SkeletonGroup style={styles.stack}>
        <Card style={[styles.stack, styles.hero]}>
          <Skeleton width="55%" />
          <Skeleton width="50%" height={36} />
          <Skeleton width="65%" height={12} />
          <View style={styles.chart}>
            {BAR_HEIGHTS.map(height => (
              <Skeleton key={height} width="auto" height={height} style={styles.bar} />
            ))}
          </View>
        </Card>
        <Card style={styles.stack}>
          <Skeleton height={10} />
          <Skeleton width="70%" height={12} />
          <Skeleton width="85%" />
        </Card>
      </SkeletonGroup>
      <ListSkeleton rowCount={2} style={styles.list} />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  hero: { padding: 20, borderRadius: radius.hero },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 5, marginVertical: spacing.sm },
  bar: { flex: 1 },
  list: { marginTop: 48 },
});
