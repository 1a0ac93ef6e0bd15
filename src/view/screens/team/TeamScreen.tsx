import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { IconButton, ListSkeleton, SectionHeader } from '../../../design-system';
import { LoadableView } from '../../elements/LoadableView';
import { ScreenScrollView } from '../../elements/ScreenScrollView';
import { TabScreen } from '../../elements/TabScreen';
import { NoticesSection } from '../notices/NoticesSection';
import { ChatsSection } from './ChatsSection';
import { useTeamChannels } from './useTeamChannels';

function TeamSkeleton() {
  return (
    <>
      <SectionHeader title="Notices" />
      <ListSkeleton rowCount={1} />
      <SectionHeader title="Chats" />
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function TeamScreen() {
  const navigation = useNavigation();
  const loadable = useTeamChannels();
  const openNewChat = () => navigation.navigate('NewChat');

  return (
    <TabScreen
      title="Team"
      actions={<IconButton icon={SquarePen} label="New direct chat" onPress={openNewChat} />}
    >
      <LoadableView loadable={loadable} skeleton={<TeamSkeleton />}>
        {channels => (
          <ScreenScrollView>
            <NoticesSection />
            <ChatsSection channels={channels} />
          </ScreenScrollView>
        )}
      </LoadableView>
    </TabScreen>
  );
}
