import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { StyleSheet } from 'react-native';
import type { ConversationEvent, Message } from '../../../../contracts/inbox/models';
import { AppText, spacing, type BadgeProps } from '../../../design-system';
import { useFormatter } from '../../../hooks/useFormatter';
import { ThreadEvent } from '../../elements/messages';
import { memoizeRow } from '../../elements/memoizeRow';

const EVENT_DISPLAY: Record<ConversationEvent, (name: string) => BadgeProps> = {
  person_requested: () => ({ label: 'Asked for a person', tone: 'warning', icon: Hand }),
  passed_to_team: () => ({ label: 'Passed to the team', tone: 'warning', icon: Hand }),
  taken_over: name => ({ label: `${name} took over`, tone: 'info', icon: User }),
  transferred: name => ({ label: `Transferred to ${name}`, tone: 'info', icon: ArrowRightLeft }),
  handed_back: name => ({ label: `${name} handed back to AI`, tone: 'ai', icon: Sparkles }),
  closed: name => ({ label: `Closed by ${name}`, icon: Check }),
  call_escalated: () => ({ label: 'Call put through', tone: 'ai', icon: PhoneIncoming }),
  call_answered: name => ({ label: `${name} answered`, tone: 'success', icon: Phone }),
  call_ended: () => ({ label: 'Call ended', icon: Phone }),
  call_missed: () => ({ label: 'Missed call', tone: 'error', icon: PhoneMissed }),
  call_dropped: () => ({ label: 'Call dropped', tone: 'error', icon: PhoneOff }),
};

interface ConversationEventRowProps {
  event: ConversationEvent;
  message: Message;
  getName(userId: string): string;
}

export const ConversationEventRow = memoizeRow(function ConversationEventRowContent({
  event,
  message,
  getName,
}: ConversationEventRowProps) {
  const { formatTime } = useFormatter();
  const { label, ...badgeProps } = EVENT_DISPLAY[event](getName(message.staffId ?? ''));
  return (
    <>
      <ThreadEvent {...badgeProps} label={`${label} · ${formatTime(message.sentAt)}`} />
      {message.text !== '' && (
        <AppText variant="detail" color="secondary" align="center" style={styles.text}>
          {message.text}
        </AppText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  text: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
