import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** The distance in points beyond each edge of the viewport for which rows are rendered. */
const DRAW_DISTANCE = 250;

/** By default the viewport is filled 2 rows at a time, with a layout pass for each step. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index?: number;
}

/**
 * FlashList 2.3.3 throws if a row's layout event arrives after the list has shrunk, so this passes
 * the event only to the current handler of a cell that is still mounted.
 */
function ListCell({ index: _index, onLayout, ...viewProps }: ListCellProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}

/** The app's FlashList. Its first frame renders only the rows in the viewport. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      overrideProps={OVERRIDE_PROPS}
      tabIndex={0}
      {...props}
    />
  );
}
