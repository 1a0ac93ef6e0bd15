import Archive from 'lucide-react-native/icons/archive';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const TYPE_APPEARANCES = {
  refund: { label: 'Refund', icon: Undo2, tone: 'error' },
  drawer_open: { label: 'Cash drawer', icon: Archive, tone: 'info' },
} as const;
