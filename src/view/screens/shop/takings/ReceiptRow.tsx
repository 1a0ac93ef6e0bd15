import { useNavigation } from '@react-navigation/native';
import type { Receipt } from '../../../../../contracts/shop/takings';
import { AppText, ListRow } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { formatCount } from '../../../../shared/utils/formatText';
import { memoizeRow } from '../../../elements/memoizeRow';
import { getReceiptAppearance } from './paymentTypes';
import { countItems } from './takingsFigures';

export const ReceiptRow = memoizeRow(function ReceiptRowContent({ receipt }: { receipt: Receipt }) {
  const navigation = useNavigation();
  const { formatMoney, formatTime } = useFormatter();
  const { id, date, number, totalMinor, currency, createdAt, lines } = receipt;
  const { label, icon, tone } = getReceiptAppearance(receipt);

  return (
    <ListRow
      title={`#${number}`}
      subtitle={`${formatTime(createdAt)} · ${label} · ${formatCount(countItems(lines), 'item')}`}
      icon={icon}
      iconTone={tone}
      trailing={
        <AppText variant="bodyStrong" color={totalMinor < 0 ? 'error' : 'primary'}>
          {formatMoney(totalMinor, currency)}
        </AppText>
      }
      onPress={() => navigation.navigate('Receipt', { receiptId: id, date })}
    />
  );
});
