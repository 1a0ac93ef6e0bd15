import { SECOND_MS } from '../../../../../contracts/durations';
import type { TillApproval } from '../../../../../contracts/shop/approvals';
import { DetailRow, ListGroup, spacing } from '../../../../design-system';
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
import { useListedDocument } from '../useListedDocument';
import { ApprovalBadges } from './ApprovalBadges';
import { DecisionBar } from './DecisionBar';
import { TYPE_APPEARANCES } from './typeAppearances';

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
  const approval = useListedDocument(firstPage, route.params.approvalId);
  return (
    <StackScreen title="Till request">
      <LoadableView loadable={approval}>
        {data => <ApprovalDetail approval={data} onDone={navigation.goBack} />}
      </LoadableView>
    </StackScreen>
  );
}
