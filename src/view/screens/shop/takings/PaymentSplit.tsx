import { View } from 'react-native';
import {
  PAYMENT_TYPES,
  type PaymentType,
  type Takings,
} from '../../../../../contracts/shop/takings';
import {
  AppText,
  Card,
  createThemedStyles,
  radius,
  spacing,
  useTheme,
} from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { formatCount } from '../../../../shared/utils/formatText';
import { PAYMENT_APPEARANCES } from './paymentTypes';

export function PaymentSplit({ takings }: { takings: Takings }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const { totalsByPaymentType, refundCount, refundTotalMinor, currency } = takings;
  const positiveTypes = PAYMENT_TYPES.filter(type => totalsByPaymentType[type] > 0);
  const getFill = (type: PaymentType) => ({
    backgroundColor: colors.text[PAYMENT_APPEARANCES[type].tone],
  });

  return (
    <Card style={styles.card}>
      {positiveTypes.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {positiveTypes.map(type => (
            <View
              key={type}
              style={[styles.segment, getFill(type), { flexGrow: totalsByPaymentType[type] }]}
            />
          ))}
        </View>
      )}
      <View style={styles.columns}>
        {PAYMENT_TYPES.map(type => (
          <View accessible key={type} style={styles.column}>
            <View style={styles.row}>
              <View style={[styles.dot, getFill(type)]} />
              <AppText variant="subtitle" color="tertiary">
                {PAYMENT_APPEARANCES[type].label}
              </AppText>
            </View>
            <AppText variant="rowTitle">{formatMoney(totalsByPaymentType[type], currency)}</AppText>
          </View>
        ))}
      </View>
      {refundCount > 0 && (
        <View accessible style={[styles.row, styles.refunds]}>
          <AppText variant="subtitle" color="tertiary" style={styles.refundLabel}>
            {`Includes ${formatCount(refundCount, 'refund')}`}
          </AppText>
          <AppText variant="label" color="error">
            {formatMoney(refundTotalMinor, currency)}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 10, height: 10, borderRadius: radius.pill },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  refunds: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  refundLabel: { flex: 1 },
}));
