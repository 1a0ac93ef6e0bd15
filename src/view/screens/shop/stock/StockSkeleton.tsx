import { StyleSheet, View } from 'react-native';
import { ListGroup, Skeleton, SkeletonGroup, spacing } from '../../../../design-system';

const NAME_WIDTHS = ['55%', '40%', '65%', '48%', '35%', '60%'] as const;

export function StockSkeleton() {
  return (
    <SkeletonGroup>
      <ListGroup>
        {NAME_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.texts}>
              <Skeleton width={width} />
              <Skeleton width="25%" height={12} />
            </View>
            <Skeleton width={32} height={20} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  texts: { flex: 1, gap: spacing.sm },
});
