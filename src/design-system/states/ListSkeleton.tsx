import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ListGroup } from '../components/ListGroup';
import { radius, spacing } from '../tokens';
import { Skeleton, SkeletonGroup } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  hasAvatars?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The shape of a ListGroup. Like ListGroup, it has no outer margin. */
export function ListSkeleton({ rowCount = 5, hasAvatars = true, style }: ListSkeletonProps) {
  return (
    <SkeletonGroup style={style}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasAvatars && <Skeleton width={46} height={46} borderRadius={radius.pill} />}
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '45%' : '58%'} />
              <Skeleton width={index % 2 === 0 ? '85%' : '70%'} height={12} />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, justifyContent: 'center', minHeight: 46, gap: spacing.sm },
});
