import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { SavedRow } from '../SavedRow';
import type { MinutesListItem } from './useMinutesListItems';

export function MinutesRow({ item }: { item: MinutesListItem }) {
  const navigation = useNavigation();
  return (
    <SavedRow
      icon={Mic}
      title={item.title}
      subtitle={item.subtitle}
      badge={item.badge}
      onPress={() =>
        item.isActive
          ? navigation.navigate('RecordMeeting')
          : navigation.navigate('Minutes', { minutesId: item.id })
      }
    />
  );
}
