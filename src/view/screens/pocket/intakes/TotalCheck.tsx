import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, spacing, useIsLargeText } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { IntakeDraft } from './intakeDraft';
import { getPrintedTotal, sumLineAmounts } from './intakeTotals';

/** Compares the lines with the printed total, which reveals a line that was missed or misread. */
export function TotalCheck({ draft }: { draft: IntakeDraft }) {
  const { formatMoney } = useFormatter();
  const isLargeText = useIsLargeText();
  const sumMinor = sumLineAmounts(draft.lines);
  if (sumMinor === undefined) {
    return null;
  }
  const printedMinor = getPrintedTotal(draft.pages, sumMinor);
  const isEqual = printedMinor === sumMinor;

  function getLabel(): string {
    if (printedMinor === undefined) {
      return 'Total of the lines';
    }
    return isEqual
      ? "Lines add up to the note's total"
      : `The note's total is ${formatMoney(printedMinor)}`;
  }

  return (
    <View accessible style={!isLargeText && styles.row}>
      <AppText variant="subtitle" color="secondary" style={!isLargeText && styles.label}>
        {getLabel()}
      </AppText>
      <View style={styles.row}>
        {printedMinor !== undefined && (
          <Icon
            icon={isEqual ? CircleCheck : TriangleAlert}
            size={16}
            color={isEqual ? 'success' : 'warning'}
          />
        )}
        <AppText variant="rowTitle">{formatMoney(sumMinor)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
