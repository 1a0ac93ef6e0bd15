import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index?: number;
}

/**
 * The cell of every FlashList. FlashList 2.3.3 throws if a row's layout event arrives after the list
 * has shrunk, so this passes the event only to the current handler of a cell that is still mounted.
 */
export function ListCell({ index: _index, onLayout, ...viewProps }: ListCellProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}
