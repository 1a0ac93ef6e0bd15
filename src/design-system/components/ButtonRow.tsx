import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens';

interface ButtonRowProps {
  /** Gives each button half of the row. By default the last button takes the spare width. */
  hasEqualWidths?: boolean;
  children: ReactNode;
}

/** Buttons side by side. If their labels do not fit, they stack at full width. */
export function ButtonRow({ hasEqualWidths = false, children }: ButtonRowProps) {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[
            styles.cell,
            hasEqualWidths ? styles.equalCell : index === buttons.length - 1 && styles.lastCell,
          ]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
  equalCell: { minWidth: '45%' },
  lastCell: { flexGrow: 100 },
});
