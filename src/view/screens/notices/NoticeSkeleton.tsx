import { StyleSheet } from 'react-native';
import { Card, Skeleton, SkeletonGroup, spacing } from '../../../design-system';

export function NoticeSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <Skeleton width={96} height={22} />
        <Skeleton width="80%" height={24} />
        <Skeleton />
        <Skeleton width="55%" />
        <Skeleton width="35%" height={12} />
        <Skeleton height={6} style={styles.progress} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  progress: { marginTop: spacing.xl },
});
