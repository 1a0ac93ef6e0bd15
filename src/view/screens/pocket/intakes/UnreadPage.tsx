import { StyleSheet, View } from 'react-native';
import { Card, radius, Skeleton, SkeletonGroup, spacing } from '../../../../design-system';
import { ExtractionFailure } from '../ExtractionFailure';
import { ExtractionProgress } from '../ExtractionProgress';
import type { IntakePages } from './useIntakePages';

const SKELETON_NAME_WIDTHS = ['70%', '85%', '60%'] as const;

/** The progress or the failure of the page that has not been read yet, which is always the last. */
export function UnreadPage({ pages, pageCount }: { pages: IntakePages; pageCount: number }) {
  const { unreadPage } = pages;
  const pageName = pageCount > 1 ? `page ${pageCount}` : 'the photo';
  if (!unreadPage) {
    return null;
  }
  if (unreadPage.error) {
    return (
      <ExtractionFailure
        title={`Couldn't read ${pageName}`}
        error={unreadPage.error}
        onResend={() => pages.resendPage(unreadPage)}
        onRetake={pages.pickPage}
      />
    );
  }
  return (
    <>
      <ExtractionProgress label={`Reading ${pageName}…`} />
      <SkeletonGroup style={styles.cards}>
        {SKELETON_NAME_WIDTHS.map(width => (
          <Card key={width} style={styles.card}>
            <View style={styles.texts}>
              <Skeleton width={width} />
              <Skeleton width="55%" height={12} />
              <Skeleton width="45%" height={18} />
            </View>
            <Skeleton width={112} height={46} borderRadius={radius.tile} />
          </Card>
        ))}
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.sm },
});
