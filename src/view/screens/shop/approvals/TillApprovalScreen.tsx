import { SECOND_MS } from '../../../../../contracts/durations';
import type { TillApproval } from '../../../../../contracts/shop/approvals';
import { DetailRow, ListGroup, spacing, type EmptyStateProps } from '../../../../design-system';
import { useListedDocument } from '../../../../hooks/data/useListedDocument';
import { PAGE_SIZE } from '../../../../hooks/data/useLiveQuery';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMembers } from '../../../../hooks/useMembers';
import { useNow } from '../../../../hooks/useNow';
import type { ScreenProps } from '../../../../navigation/types';
import { getTillApprovalsSource } from '../../../../services/backend/shop';
import { useSession } from '../../../../shared/context/SessionContext';
import { LoadableView } from '../../../elements/LoadableView';
import { StackScreen } from '../../../elements/StackScreen';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { DetailHeader } from '../DetailHeader';
import { DetailSkeleton } from '../DetailSkeleton';
import { ApprovalBadges } from './ApprovalBadges';
import { DecisionBar } from './DecisionBar';
import { TYPE_APPEARANCES } from './typeAppearances';

const NOT_FOUND: EmptyStateProps = {
  illustration: 'search',
  title: 'Request not found',
  text: 'It may have been removed.',
};

function ApprovalDetail({ approval, onDone }: { approval: TillApproval; onDone(): void }) {
  const { formatDateTime, formatMoney } = useFormatter();
  const { getName } = useMembers();
  const nowMs = useNow(SECOND_MS);
  const { amountMinor, currency, reason, decidedBy, decidedAt } = approval;
  const headline = amountMinor === null ? 'Open drawer' : formatMoney(amountMinor, currency);

  return (
    <>
      <ScreenScrollView gap={spacing.lg}>
        <DetailHeader {...TYPE_APPEARANCES[approval.type]} headline={headline}>
          <ApprovalBadges approval={approval} nowMs={nowMs} />
        </DetailHeader>
        <ListGroup>
          <DetailRow label="Till" value={approval.tillName} />
          <DetailRow label="Asked by" value={getName(approval.requestedBy)} />
          <DetailRow label="Time" value={formatDateTime(approval.createdAt)} />
          <DetailRow label="Reason" value={reason || 'None given'} />
          {decidedBy !== null && <DetailRow label="Decided by" value={getName(decidedBy)} />}
          {decidedAt !== null && <DetailRow label="Decided" value={formatDateTime(decidedAt)} />}
        </ListGroup>
      </ScreenScrollView>
      <DecisionBar approval={approval} nowMs={nowMs} onDone={onDone} />
    </>
  );
}

export function TillApprovalScreen({ navigation, route }: ScreenProps<'TillApproval'>) {
  const { business } = useSession();
  const firstPage = { ...getTillApprovalsSource(business.id), limit: PAGE_SIZE };
  const loadable = useListedDocument(firstPage, route.params.approvalId);
  return (
    <StackScreen title="Till request">
      <LoadableView loadable={loadable} empty={NOT_FOUND} skeleton={<DetailSkeleton />}>
        {approval => <ApprovalDetail approval={approval} onDone={navigation.goBack} />}
      </LoadableView>
    </StackScreen>
  );
}
