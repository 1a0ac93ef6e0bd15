import Undo2 from 'lucide-react-native/icons/undo-2';
import Vault from 'lucide-react-native/icons/vault';

export const TYPE_APPEARANCES = {
  refund: { label: 'Refund', icon: Undo2, tone: 'error' },
  drawer_open: { label: 'Cash drawer', icon: Vault, tone: 'info' },
} as const;
