import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../../../contracts/inbox/models';
import { Avatar, Badge, spacing, type BadgeProps } from '../../../design-system';
import { useSession } from '../../../shared/context/SessionContext';
import { getFirstName } from '../../../shared/utils/formatText';
import { ChatRow } from '../../elements/ChatRow';
import { memoizeRow } from '../../elements/memoizeRow';
import { CHANNEL_DISPLAY } from './labels';

interface ConversationRowProps {
  conversation: Conversation;
  getName(userId: string): string;
  timeLabel: string;
  /** Set while the customer waits for a person. */
  waitingTime?: string;
}

export const ConversationRow = memoizeRow(function ConversationRowContent({
  conversation,
  getName,
  timeLabel,
  waitingTime,
}: ConversationRowProps) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { id, assigneeId, customerName, lastMessagePreview, lastMessageStaffId } = conversation;
  const channel = CHANNEL_DISPLAY[conversation.channel];
  const getShortName = (userId: string) =>
    userId === user.id ? 'You' : getFirstName(getName(userId));

  const badges: Record<Conversation['status'], BadgeProps> = {
    ai: { label: 'AI', tone: 'ai', icon: Sparkles },
    needs_person: {
      label: `Needs person · ${waitingTime}`,
      tone: 'warning',
      icon: Hand,
    },
    staff: {
      label: assigneeId ? `Staff · ${getShortName(assigneeId)}` : 'Staff',
      tone: 'info',
      icon: User,
    },
    closed: { label: 'Closed', icon: Check },
  };

  return (
    <ChatRow
      avatar={
        <View role="img" aria-label={channel.label}>
          <Avatar name={customerName} badgeIcon={channel.icon} />
        </View>
      }
      title={customerName}
      preview={
        lastMessageStaffId
          ? `${getShortName(lastMessageStaffId)}: ${lastMessagePreview}`
          : lastMessagePreview
      }
      timeLabel={timeLabel}
      unreadCount={conversation.unreadCount}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <Badge {...badges[conversation.status]} style={styles.badge} />
    </ChatRow>
  );
});

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: spacing.xs } });
