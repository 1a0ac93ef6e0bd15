import { StyleSheet } from 'react-native';
import { radius, spacing } from '../tokens';
import { Skeleton, SkeletonGroup } from './Skeleton';

export function ThreadSkeleton() {
  return (
    <SkeletonGroup style={styles.thread}>
      <Skeleton width="58%" height={60} borderRadius={radius.card} />
      <Skeleton width="72%" height={84} borderRadius={radius.card} style={styles.outgoing} />
      <Skeleton width="66%" height={80} borderRadius={radius.card} />
      <Skeleton width="44%" height={60} borderRadius={radius.card} style={styles.outgoing} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.screen,
    overflow: 'hidden',
  },
  outgoing: { alignSelf: 'flex-end' },
});
