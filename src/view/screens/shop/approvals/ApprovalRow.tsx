import { useNavigation } from '@react-navigation/native';
import type { TillApproval } from '../../../../../contracts/shop/approvals';
import { AppText, IconTile, ListRow } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { ApprovalBadges } from './ApprovalBadges';
import { TYPE_APPEARANCES } from './typeAppearances';

interface ApprovalRowProps {
  approval: TillApproval;
  nowMs: number;
  getName(userId: string): string;
}

export function ApprovalRow({ approval, nowMs, getName }: ApprovalRowProps) {
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatter();
  const { id, type, amountMinor, currency, tillName, requestedBy, decidedBy } = approval;
  const { label, icon, tone } = TYPE_APPEARANCES[type];
  const time = formatDateTime(approval.decidedAt ?? approval.createdAt);

  return (
    <ListRow
      title={amountMinor === null ? label : `${label} · ${formatMoney(amountMinor, currency)}`}
      subtitle={`${getName(requestedBy)} · ${tillName}`}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate('TillApproval', { approvalId: id })}
    >
      <AppText variant="detail" color="tertiary">
        {decidedBy ? `Decided by ${getName(decidedBy)} · ${time}` : `Asked ${time}`}
      </AppText>
      <ApprovalBadges approval={approval} nowMs={nowMs} />
    </ListRow>
  );
}
