import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../tokens';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One slice of a ListGroup's card, for the rows of a virtualised list. */
export function GroupedRow({ isFirst, isLast, children, style }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
