import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { NoticeState } from '../../../../contracts/notices/models';
import { Badge, type BadgeProps } from '../../../design-system';

const BADGES: Record<NoticeState, BadgeProps> = {
  active: { label: 'On the tills', tone: 'warning', icon: Megaphone },
  completed: { label: 'Everyone got it', tone: 'success', icon: Check },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: Undo2 },
};

export function NoticeStateBadge({ state }: { state: NoticeState }) {
  return <Badge {...BADGES[state]} />;
}
