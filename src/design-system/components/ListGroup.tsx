import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GroupedRow } from './GroupedRow';

interface ListGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its direct children. */
export function ListGroup({ children, style }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
