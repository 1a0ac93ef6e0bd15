import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { IconButton } from '../../../design-system';
import { LoadableView } from '../../elements/LoadableView';
import { ScreenScrollView } from '../../elements/ScreenScrollView';
import { TabScreen } from '../../elements/TabScreen';
import { NoticesSection } from '../notices/NoticesSection';
import { ChatsSection } from './ChatsSection';
import { useTeamChannels } from './useTeamChannels';

export function TeamScreen() {
  const navigation = useNavigation();
  const loadable = useTeamChannels();
  const openNewChat = () => navigation.navigate('NewChat');

  return (
    <TabScreen
      title="Team"
      actions={<IconButton icon={SquarePen} label="New direct chat" onPress={openNewChat} />}
    >
      <LoadableView loadable={loadable}>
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
