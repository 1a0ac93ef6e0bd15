import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { StyleSheet, View } from 'react-native';
import { isAwaitingUser, type Notice } from '../../../../contracts/notices/models';
import {
  AppText,
  Badge,
  IconTile,
  PressableScale,
  spacing,
  useIsLargeText,
} from '../../../design-system';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMembers } from '../../../hooks/useMembers';
import { useSession } from '../../../shared/context/SessionContext';
import { getFirstName } from '../../../shared/utils/formatText';
import { AcknowledgeButton } from './AcknowledgeButton';
import { NoticeProgress } from './NoticeProgress';
import { NoticeStateBadge } from './NoticeStateBadge';

function TrailingStatus({ notice }: { notice: Notice }) {
  const { user } = useSession();
  if (isAwaitingUser(notice, user.id)) {
    // The key keeps a recycled row from showing another notice's progress.
    return <AcknowledgeButton key={notice.id} noticeId={notice.id} size="small" />;
  }
  if (notice.state !== 'active') {
    return <NoticeStateBadge state={notice.state} />;
  }
  return (
    notice.ackUserIds.includes(user.id) && <Badge label="You got it" tone="success" icon={Check} />
  );
}

/** A notice as a row of a grouped list. */
export function NoticeSummary({ notice }: { notice: Notice }) {
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const authorName = getFirstName(useMembers().getName(notice.authorId));

  return (
    <View style={styles.summary}>
      <PressableScale
        onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
        style={styles.content}
      >
        <IconTile icon={Megaphone} tone={notice.state === 'active' ? 'warning' : 'neutral'} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{notice.title}</AppText>
          <AppText variant="subtitle" color="secondary" numberOfLines={3}>
            {notice.body}
          </AppText>
        </View>
      </PressableScale>
      <View style={[styles.footer, !isLargeText && styles.footerRow]}>
        <View style={!isLargeText && styles.progress}>
          <NoticeProgress
            notice={notice}
            detail={`${authorName}, ${formatRecentTime(notice.createdAt)}`}
          />
        </View>
        <TrailingStatus notice={notice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  content: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  footer: { gap: spacing.md },
  footerRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  progress: { flexGrow: 1, flexBasis: 120 },
});
