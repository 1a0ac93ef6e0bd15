import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { getApprovalState, type TillApproval } from '../../../../../contracts/shop/approvals';
import { Badge, spacing, type BadgeProps } from '../../../../design-system';
import { formatTimer } from '../../../../shared/utils/formatText';

interface ApprovalBadgesProps {
  approval: TillApproval;
  nowMs: number;
  /** Appended to a decision, as in "Approved by Maya". */
  deciderName?: string;
}

/** The countdown or the outcome, and a mark if the requester decided it. */
export function ApprovalBadges({ approval, nowMs, deciderName }: ApprovalBadgesProps) {
  const countdown = formatTimer(approval.expiresAt - nowMs);
  const deciderSuffix = deciderName ? ` by ${deciderName}` : '';
  const badgesByState = {
    pending: { label: `Expires in ${countdown}`, tone: 'warning', icon: Timer },
    approved: { label: `Approved${deciderSuffix}`, tone: 'success', icon: Check },
    denied: { label: `Denied${deciderSuffix}`, tone: 'error', icon: X },
    expired: { label: 'Expired', tone: 'neutral', icon: TimerOff },
  } satisfies Record<string, BadgeProps>;

  return (
    <View style={styles.badges}>
      <Badge {...badgesByState[getApprovalState(approval, nowMs)]} />
      {approval.decidedBy === approval.requestedBy && <Badge label="Own request" tone="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
