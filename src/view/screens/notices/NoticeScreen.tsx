import { ScrollView, StyleSheet } from 'react-native';
import {
  isAwaitingUser,
  listOutstandingIds,
  type Notice,
} from '../../../../contracts/notices/models';
import { isManagerRole } from '../../../../contracts/roles';
import {
  AppText,
  Avatar,
  BottomBar,
  Button,
  Card,
  ListGroup,
  ListRow,
  ListSkeleton,
  SectionHeader,
  spacing,
  useBottomInset,
  useConfirm,
} from '../../../design-system';
import { useLiveDocument } from '../../../hooks/data/useLiveQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMembers } from '../../../hooks/useMembers';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/types';
import { getNoticeSource } from '../../../services/backend/notices';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { LoadableView } from '../../elements/LoadableView';
import { StackScreen } from '../../elements/StackScreen';
import { AcknowledgeButton } from './AcknowledgeButton';
import { NoticeProgress } from './NoticeProgress';
import { NoticeStateBadge } from './NoticeStateBadge';
import { useActiveNotices } from './useActiveNotices';

function RecipientList({ title, userIds }: { title: string; userIds: string[] }) {
  const { getName } = useMembers();
  if (userIds.length === 0) {
    return null;
  }
  const recipients = userIds
    .map(id => ({ id, name: getName(id) }))
    .sort((a, b) => a.name.localeCompare(b.name));
  return (
    <>
      <SectionHeader title={`${title} · ${userIds.length}`} />
      <ListGroup>
        {recipients.map(({ id, name }) => (
          <ListRow key={id} leading={<Avatar name={name} size={36} />} title={name} />
        ))}
      </ListGroup>
    </>
  );
}

function WithdrawButton({ noticeId }: { noticeId: string }) {
  const { backend } = useServices();
  const confirm = useConfirm();
  const { submit, isSubmitting } = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: 'Withdraw this notice?',
      text: 'It leaves the tills now and stays readable in the history.',
      confirmLabel: 'Yes, withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      await backend.callAction('withdrawNotice', { noticeId });
    }
  });
  return (
    <Button label="Withdraw" variant="dangerOutline" isLoading={isSubmitting} onPress={submit} />
  );
}

function NoticeDetail({ notice }: { notice: Notice }) {
  const { user } = useSession();
  const { getName } = useMembers();
  const { formatDateTime } = useFormatter();
  const paddingBottom = useBottomInset();
  const isManager = isManagerRole(user.role);
  const isActive = notice.state === 'active';
  const canAcknowledge = isAwaitingUser(notice, user.id);
  const canWithdraw = isManager && isActive;

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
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
      </ScrollView>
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
  const { noticeId } = route.params;
  const document = useLiveDocument(getNoticeSource(useSession().business.id, noticeId));
  // The list's copy opens at once, and offline too.
  const listedNotice = useActiveNotices().data?.find(({ id }) => id === noticeId);
  const data = document.isFromServer ? document.data : (listedNotice ?? document.data);

  return (
    <StackScreen title="Notice">
      <LoadableView loadable={{ ...document, data }} skeleton={<ListSkeleton rowCount={2} />}>
        {notice => <NoticeDetail notice={notice} />}
      </LoadableView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  card: { gap: spacing.md },
});
