import { StyleSheet, View } from 'react-native';
import type { StockItem } from '../../../../../contracts/shop/stock';
import { AppText, Badge, ListRow, spacing, useIsLargeText } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';

export function StockRow({ item: { name, sku, quantityMilli, unit } }: { item: StockItem }) {
  const { formatQuantity } = useFormatter();
  const isLargeText = useIsLargeText();
  const isOutOfStock = quantityMilli <= 0;
  return (
    <View accessible>
      <ListRow
        title={name}
        subtitle={sku}
        trailing={
          <View style={isLargeText ? styles.inlineQuantity : styles.quantity}>
            <AppText variant="headline" color={isOutOfStock ? 'error' : 'primary'}>
              {formatQuantity(quantityMilli)}
            </AppText>
            <AppText variant="detail" color="tertiary" align="right">
              {unit}
            </AppText>
          </View>
        }
      >
        {isOutOfStock && <Badge label="Out of stock" tone="error" style={styles.badge} />}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { alignItems: 'flex-end', maxWidth: '50%' },
  inlineQuantity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  badge: { marginTop: spacing.xs },
});
