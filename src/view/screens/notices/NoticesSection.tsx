import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { isAwaitingUser } from '../../../../contracts/notices/models';
import { isManagerRole } from '../../../../contracts/roles';
import { ListGroup, ListRow, ListSkeleton, SectionHeader } from '../../../design-system';
import { useSession } from '../../../shared/context/SessionContext';
import { selectIsOnline } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { NoticeSummary } from './NoticeSummary';
import { useActiveNotices } from './useActiveNotices';

function NoticesPreview() {
  const navigation = useNavigation();
  const { user } = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  const { data: notices, error, retry } = useActiveNotices();

  if (!notices) {
    return isOnline && !error ? (
      <ListSkeleton rowCount={1} />
    ) : (
      <ListGroup>
        <ListRow icon={Megaphone} title="Couldn't load notices" trailing="Retry" onPress={retry} />
      </ListGroup>
    );
  }
  // Showing one notice keeps the chats on screen. One that awaits the user takes precedence.
  const notice = notices.find(item => isAwaitingUser(item, user.id)) ?? notices[0];
  const isManager = isManagerRole(user.role);
  return (
    <ListGroup>
      {notice && <NoticeSummary notice={notice} />}
      {!notice && !isManager && <ListRow icon={Megaphone} title="No notices right now" />}
      {isManager && (
        <ListRow icon={Plus} title="New notice" onPress={() => navigation.navigate('NewNotice')} />
      )}
    </ListGroup>
  );
}

/** The top of the Team tab. It has no horizontal margin. */
export function NoticesSection() {
  const navigation = useNavigation();
  const activeCount = useActiveNotices().data?.length ?? 0;
  return (
    <View>
      <SectionHeader
        title="Notices"
        action={{
          label: activeCount > 1 ? `See all (${activeCount})` : 'See all',
          onPress: () => navigation.navigate('Notices'),
        }}
      />
      <NoticesPreview />
    </View>
  );
}
