import { StyleSheet, View } from 'react-native';
import { ListGroup, radius, sizes, Skeleton, SkeletonGroup, spacing } from '../../../design-system';

const VALUE_WIDTHS = [110, 90, 50, 150];

/** The shape of a DetailHeader above a group of DetailRows. */
export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.header}>
        <Skeleton width={72} height={72} borderRadius={radius.card} />
        <Skeleton width={56} />
        <Skeleton width={140} height={36} />
      </View>
      <ListGroup>
        {VALUE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <Skeleton width={64} />
            <Skeleton width={width} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.control,
    paddingHorizontal: spacing.lg,
  },
});
