import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { StyleSheet } from 'react-native';
import { Button, IconButton, ListGroup, SectionHeader, spacing } from '../../../design-system';
import { useMembers } from '../../../hooks/useMembers';
import { useSession } from '../../../shared/context/SessionContext';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOutboxEntries } from '../../../shared/redux/team/outboxSlice';
import { LoadableView } from '../../elements/LoadableView';
import { ScreenScrollView } from '../../elements/ScreenScrollView';
import { TabScreen } from '../../elements/TabScreen';
import { NoticesSection } from '../notices/NoticesSection';
import { buildChatList } from './chatList';
import { TeamChatRow } from './TeamChatRow';
import { useReadMarkers } from './useReadMarkers';
import { useTeamChannels } from './useTeamChannels';

export function TeamScreen() {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const { getName } = useMembers();
  const loadable = useTeamChannels();
  const readMarkers = useReadMarkers();
  const outboxEntries = useAppSelector(selectOutboxEntries);
  const openNewChat = () => navigation.navigate('NewChat');

  return (
    <TabScreen
      title="Team"
      actions={<IconButton icon={SquarePen} label="New direct chat" onPress={openNewChat} />}
    >
      <LoadableView loadable={loadable}>
        {channels => {
          const chats = buildChatList({ userId, channels, outboxEntries, readMarkers });
          return (
            <ScreenScrollView>
              <NoticesSection />
              <SectionHeader title="Chats" />
              <ListGroup>
                {chats.map(chat => (
                  <TeamChatRow key={chat.id} chat={chat} getName={getName} />
                ))}
              </ListGroup>
              {chats.length === 1 && (
                <Button
                  variant="text"
                  icon={SquarePen}
                  label="Message a colleague"
                  onPress={openNewChat}
                  style={styles.newChat}
                />
              )}
            </ScreenScrollView>
          );
        }}
      </LoadableView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ newChat: { marginTop: spacing.sm } });
