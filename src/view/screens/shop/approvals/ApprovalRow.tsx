import { useNavigation } from '@react-navigation/native';
import type { TillApproval } from '../../../../../contracts/shop/approvals';
import { ListRow } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { getFirstName } from '../../../../shared/utils/formatText';
import { ApprovalBadges } from './ApprovalBadges';
import { TYPE_APPEARANCES } from './typeAppearances';

interface ApprovalRowProps {
  approval: TillApproval;
  nowMs: number;
  getName(userId: string): string;
}

export function ApprovalRow({ approval, nowMs, getName }: ApprovalRowProps) {
  const navigation = useNavigation();
  const { formatMoney, formatRecentTime } = useFormatter();
  const { id, type, amountMinor, currency, tillName, requestedBy, decidedBy } = approval;
  const { label, icon, tone } = TYPE_APPEARANCES[type];

  return (
    <ListRow
      title={amountMinor === null ? label : `${label} · ${formatMoney(amountMinor, currency)}`}
      subtitle={`${getName(requestedBy)} · ${tillName}`}
      icon={icon}
      iconTone={tone}
      trailing={formatRecentTime(approval.decidedAt ?? approval.createdAt)}
      onPress={() => navigation.navigate('TillApproval', { approvalId: id })}
    >
      <ApprovalBadges
        approval={approval}
        nowMs={nowMs}
        deciderName={decidedBy === null ? undefined : getFirstName(getName(decidedBy))}
      />
    </ListRow>
  );
}
