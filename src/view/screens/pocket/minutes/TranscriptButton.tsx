import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { IconButton } from '../../../../design-system';

export function TranscriptButton({ minutesId }: { minutesId: string }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={FileText}
      label="Transcript and audio"
      onPress={() => navigation.navigate('Transcript', { minutesId })}
    />
  );
}
