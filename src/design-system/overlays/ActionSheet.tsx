import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Icon } from '../components/Icon';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface ActionSheetOption {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  options: readonly ActionSheetOption[];
}

/** Choosing an option calls onClose and then the option's onPress. */
export function ActionSheet({ options, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ label, icon, onPress, isDestructive, isSelected }, index) => (
          <ListRow
            key={index}
            title={label}
            aria-label={isSelected ? `${label}, selected` : label}
            icon={icon}
            isDestructive={isDestructive}
            accessory={isSelected && <Icon icon={Check} color="action" />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
