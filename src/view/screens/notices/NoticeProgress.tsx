import { StyleSheet, View } from 'react-native';
import type { Notice } from '../../../../contracts/notices/models';
import { AppText, ProgressBar } from '../../../design-system';

/** Shows "4/7 got it", followed by `detail`, above a bar. */
export function NoticeProgress({ notice, detail }: { notice: Notice; detail?: string }) {
  const acknowledgedCount = notice.ackUserIds.length;
  const recipientCount = notice.recipientIds.length;
  return (
    <View style={styles.progress}>
      <AppText variant="detail" color="tertiary">
        <AppText variant="detailStrong">{`${acknowledgedCount}/${recipientCount} got it`}</AppText>
        {detail && ` · ${detail}`}
      </AppText>
      <ProgressBar
        label="Staff who got it"
        progress={acknowledgedCount / Math.max(recipientCount, 1)}
        color="success"
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6 } });
