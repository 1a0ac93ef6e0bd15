import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '../../../../contracts/inbox/models';
import { Avatar, Badge, spacing, type BadgeProps } from '../../../design-system';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSession } from '../../../shared/context/SessionContext';
import { getFirstName } from '../../../shared/utils/formatText';
import { ChatRow } from '../../elements/ChatRow';
import { CHANNEL_DISPLAY, getWaitingTime } from './labels';

interface ConversationRowProps {
  conversation: Conversation;
  getName(userId: string): string;
  nowMs: number;
}

export function ConversationRow({ conversation, getName, nowMs }: ConversationRowProps) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { formatRecentTime } = useFormatter();
  const { id, assigneeId, customerName, lastMessagePreview, lastMessageStaffId } = conversation;
  const channel = CHANNEL_DISPLAY[conversation.channel];
  const getShortName = (userId: string) =>
    userId === user.id ? 'You' : getFirstName(getName(userId));

  const badges: Record<Conversation['status'], BadgeProps> = {
    ai: { label: 'AI', tone: 'ai', icon: Sparkles },
    needs_person: {
      label: `Needs person · ${getWaitingTime(conversation, nowMs)}`,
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
      timeLabel={formatRecentTime(conversation.lastMessageAt)}
      unreadCount={conversation.unreadCount}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <Badge {...badges[conversation.status]} style={styles.badge} />
    </ChatRow>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: spacing.xs } });
