import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { Badge, Icon, ListRow } from '../../../../design-system';
import type { MinutesListItem } from './useMinutesListItems';

export function MinutesRow({ item }: { item: MinutesListItem }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Icon icon={Mic} color="tertiary" />}
      title={item.title}
      subtitle={item.subtitle}
      trailing={<Badge {...item.badge} />}
      onPress={() =>
        item.isActive
          ? navigation.navigate('RecordMeeting')
          : navigation.navigate('Minutes', { minutesId: item.id })
      }
    />
  );
}
