import { StyleSheet } from 'react-native';
import { Card, Skeleton, SkeletonGroup, spacing } from '../../../../design-system';

const LINE_COUNTS = [3, 2, 5];

export function MinutesSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {LINE_COUNTS.map(lineCount => (
        <Card key={lineCount} style={styles.card}>
          {Array.from({ length: lineCount }, (_, index) => (
            <Skeleton key={index} width={index % 2 === 0 ? '90%' : '60%'} />
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xxl, paddingTop: spacing.xxl },
  card: { gap: spacing.lg },
});
