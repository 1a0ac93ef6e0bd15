import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { StyleSheet } from 'react-native';
import type { TeamChannel } from '../../../../contracts/team/models';
import { Button, ListGroup, SectionHeader, spacing } from '../../../design-system';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMembers } from '../../../hooks/useMembers';
import { useSession } from '../../../shared/context/SessionContext';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOutboxEntries } from '../../../shared/redux/team/outboxSlice';
import { buildChatList } from './chatList';
import { TeamChatRow } from './TeamChatRow';
import { useReadMarkers } from './useReadMarkers';

export function ChatsSection({ channels }: { channels: TeamChannel[] }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const { getName } = useMembers();
  const { formatRecentTime } = useFormatter();
  const readMarkers = useReadMarkers();
  const outboxEntries = useAppSelector(selectOutboxEntries);
  const chats = buildChatList({ userId, channels, outboxEntries, readMarkers });

  return (
    <>
      <SectionHeader title="Chats" />
      <ListGroup>
        {chats.map(chat => (
          <TeamChatRow
            key={chat.id}
            chat={chat}
            getName={getName}
            timeLabel={chat.lastMessage && formatRecentTime(chat.lastMessage.timeMs)}
          />
        ))}
      </ListGroup>
      {chats.length === 1 && (
        <Button
          variant="text"
          icon={SquarePen}
          label="Message a colleague"
          onPress={() => navigation.navigate('NewChat')}
          style={styles.newChat}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ newChat: { marginTop: spacing.sm } });
