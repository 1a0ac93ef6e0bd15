import type { LucideIcon } from 'lucide-react-native';
import { Badge, Icon, ListRow, type BadgeProps } from '../../../design-system';

interface SavedRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  badge: BadgeProps;
  onPress(): void;
}

export function SavedRow({ icon, badge, ...rowProps }: SavedRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<Icon icon={icon} color="tertiary" />}
      trailing={<Badge {...badge} />}
    />
  );
}
