import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import { ActionSheet } from '../../../design-system';
import type { ImageSource } from '../../../services/device/imagePicker';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  onSelect(source: ImageSource): void;
}

export function PhotoSourceSheet({ onSelect, ...sheetProps }: PhotoSourceSheetProps) {
  return (
    <ActionSheet
      {...sheetProps}
      options={[
        { label: 'Take a photo', icon: Camera, onPress: () => onSelect('camera') },
        { label: 'Choose a photo', icon: Image, onPress: () => onSelect('library') },
      ]}
    />
  );
}
