import CircleCheck from 'lucide-react-native/icons/circle-check';
import { MINUTE_MS, SECOND_MS } from '../../../../../contracts/durations';
import { getApprovalState, type TillApproval } from '../../../../../contracts/shop/approvals';
import { ListGroup, ListRow, SectionHeader, type EmptyStateProps } from '../../../../design-system';
import { usePagedQuery } from '../../../../hooks/data/useLiveQuery';
import { useMembers } from '../../../../hooks/useMembers';
import { useNow } from '../../../../hooks/useNow';
import { getTillApprovalsSource } from '../../../../services/backend/shop';
import { useSession } from '../../../../shared/context/SessionContext';
import { GroupedList } from '../../../elements/GroupedList';
import { LoadableView } from '../../../elements/LoadableView';
import { ApprovalRow } from './ApprovalRow';
import { usePendingApprovalCount } from './usePendingApprovalCount';

const NO_REQUESTS: EmptyStateProps = {
  illustration: 'approvals',
  title: 'No till requests yet',
  text: 'When someone asks for a refund or to open the drawer, you decide here.',
};

export function ApprovalsSection() {
  const { business } = useSession();
  const { getName } = useMembers();
  const approvals = usePagedQuery(getTillApprovalsSource(business.id));
  const nowMs = useNow(usePendingApprovalCount() > 0 ? SECOND_MS : MINUTE_MS);
  const isPending = (approval: TillApproval) => getApprovalState(approval, nowMs) === 'pending';
  const pending = approvals.data?.filter(isPending).reverse() ?? [];
  const history = approvals.data?.filter(approval => !isPending(approval)) ?? [];

  const renderRow = (approval: TillApproval) => (
    <ApprovalRow key={approval.id} approval={approval} nowMs={nowMs} getName={getName} />
  );

  return (
    <LoadableView loadable={approvals} empty={NO_REQUESTS}>
      {() => (
        <GroupedList
          items={history}
          renderRow={renderRow}
          hasMore={approvals.hasMore}
          onLoadMore={approvals.loadMore}
          ListHeaderComponent={
            <>
              <SectionHeader title="Waiting" />
              <ListGroup>
                {pending.map(renderRow)}
                {pending.length === 0 && <ListRow icon={CircleCheck} title="Nothing is waiting" />}
              </ListGroup>
              {history.length > 0 && <SectionHeader title="History" />}
            </>
          }
        />
      )}
    </LoadableView>
  );
}
