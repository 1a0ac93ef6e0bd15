import { StyleSheet } from 'react-native';
import {
  isAwaitingUser,
  listOutstandingIds,
  type Notice,
} from '../../../../contracts/notices/models';
import { isManagerRole } from '../../../../contracts/roles';
import { AppText, BottomBar, Card, spacing, type EmptyStateProps } from '../../../design-system';
import { useListedDocument } from '../../../hooks/data/useListedDocument';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMembers } from '../../../hooks/useMembers';
import type { ScreenProps } from '../../../navigation/types';
import { getActiveNoticesSource } from '../../../services/backend/notices';
import { useSession } from '../../../shared/context/SessionContext';
import { LoadableView } from '../../elements/LoadableView';
import { ScreenScrollView } from '../../elements/ScreenScrollView';
import { StackScreen } from '../../elements/StackScreen';
import { AcknowledgeButton } from './AcknowledgeButton';
import { NoticeProgress } from './NoticeProgress';
import { NoticeSkeleton } from './NoticeSkeleton';
import { NoticeStateBadge } from './NoticeStateBadge';
import { RecipientList } from './RecipientList';
import { WithdrawButton } from './WithdrawButton';

const NOT_FOUND: EmptyStateProps = {
  illustration: 'search',
  title: 'Notice not found',
  text: 'It may have been removed.',
};

function NoticeDetail({ notice }: { notice: Notice }) {
  const { user } = useSession();
  const { getName } = useMembers();
  const { formatDateTime } = useFormatter();
  const isManager = isManagerRole(user.role);
  const isActive = notice.state === 'active';
  const canAcknowledge = isAwaitingUser(notice, user.id);
  const canWithdraw = isManager && isActive;

  return (
    <>
      <ScreenScrollView>
        <Card style={styles.card}>
          <NoticeStateBadge state={notice.state} />
          <AppText role="heading" variant="section">
            {notice.title}
          </AppText>
          <AppText selectable>{notice.body}</AppText>
          <AppText variant="detail" color="tertiary">
            {`${getName(notice.authorId)} · ${formatDateTime(notice.createdAt)}`}
          </AppText>
          <NoticeProgress
            notice={notice}
            detail={notice.ackUserIds.includes(user.id) ? 'including you' : undefined}
          />
        </Card>
        {isManager && (
          <>
            <RecipientList
              title={isActive ? 'Waiting for' : 'No answer'}
              userIds={listOutstandingIds(notice)}
            />
            <RecipientList title="Got it" userIds={notice.ackUserIds} />
          </>
        )}
      </ScreenScrollView>
      {(canAcknowledge || canWithdraw) && (
        <BottomBar>
          {canAcknowledge && <AcknowledgeButton noticeId={notice.id} />}
          {canWithdraw && <WithdrawButton noticeId={notice.id} />}
        </BottomBar>
      )}
    </>
  );
}

export function NoticeScreen({ route }: ScreenProps<'Notice'>) {
  const { business } = useSession();
  const loadable = useListedDocument(getActiveNoticesSource(business.id), route.params.noticeId);

  return (
    <StackScreen title="Notice">
      <LoadableView loadable={loadable} empty={NOT_FOUND} skeleton={<NoticeSkeleton />}>
        {notice => <NoticeDetail notice={notice} />}
      </LoadableView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
