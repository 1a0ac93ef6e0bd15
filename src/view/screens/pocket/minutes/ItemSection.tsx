import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ListGroup, ListRow, SectionHeader } from '../../../../design-system';

interface ItemSectionProps {
  title: string;
  addLabel: string;
  onAdd(): void;
  children: ReactNode[];
}

export function ItemSection({ title, addLabel, onAdd, children }: ItemSectionProps) {
  const isEmpty = children.length === 0;
  const action = { label: 'Add', 'aria-label': addLabel, onPress: onAdd };
  return (
    <>
      <SectionHeader title={title} action={isEmpty ? undefined : action} />
      <ListGroup>
        {isEmpty ? <ListRow icon={Plus} title={addLabel} onPress={onAdd} /> : children}
      </ListGroup>
    </>
  );
}
