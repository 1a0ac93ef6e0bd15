import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet } from 'react-native';
import { getColleagueId, SHOP_CHANNEL_NAME } from '../../../../contracts/team/channelIds';
import { Avatar, Badge, spacing, type BadgeProps } from '../../../design-system';
import { useSession } from '../../../shared/context/SessionContext';
import { getFirstName } from '../../../shared/utils/formatText';
import { ChatRow } from '../../elements/ChatRow';
import { memoizeRow } from '../../elements/memoizeRow';
import type { Chat } from './chatList';

const UNSENT_BADGES: Record<NonNullable<Chat['unsentState']>, BadgeProps> = {
  pending: { label: 'Waiting to send', icon: Clock },
  failed: { label: 'Not sent', tone: 'error', icon: CircleAlert },
};

interface TeamChatRowProps {
  chat: Chat;
  getName(userId: string): string;
  timeLabel?: string;
}

export const TeamChatRow = memoizeRow(function TeamChatRowContent({
  chat,
  getName,
  timeLabel,
}: TeamChatRowProps) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { id: channelId, lastMessage, unreadCount, unsentState } = chat;
  const colleagueId = getColleagueId(channelId, user.id);
  const title = colleagueId ? getName(colleagueId) : SHOP_CHANNEL_NAME;

  function getPreview(): string {
    if (!lastMessage) {
      return 'Say hello to everyone';
    }
    const { authorId, preview } = lastMessage;
    if (authorId === user.id) {
      return `You: ${preview}`;
    }
    return colleagueId ? preview : `${getFirstName(getName(authorId))}: ${preview}`;
  }

  return (
    <ChatRow
      avatar={colleagueId ? <Avatar name={title} /> : <Avatar name="" icon={Store} tone="info" />}
      title={title}
      preview={getPreview()}
      timeLabel={timeLabel}
      unreadCount={unreadCount}
      onPress={() => navigation.navigate('TeamThread', { channelId })}
    >
      {unsentState && <Badge {...UNSENT_BADGES[unsentState]} style={styles.badge} />}
    </ChatRow>
  );
});

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: spacing.xs } });
