import type { Receipt } from '../../../../../contracts/shop/takings';
import { AppText, DetailRow, ListGroup, ListRow, spacing } from '../../../../design-system';
import { useListedDocument } from '../../../../hooks/data/useListedDocument';
import { PAGE_SIZE } from '../../../../hooks/data/useLiveQuery';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ScreenProps } from '../../../../navigation/types';
import { getReceiptsSource } from '../../../../services/backend/shop';
import { useSession } from '../../../../shared/context/SessionContext';
import { LoadableView } from '../../../elements/LoadableView';
import { StackScreen } from '../../../elements/StackScreen';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { LONG_DATE } from '../dateOptions';
import { DetailHeader } from '../DetailHeader';
import { DetailSkeleton } from '../DetailSkeleton';
import { getReceiptAppearance, PAYMENT_APPEARANCES } from './paymentTypes';

function ReceiptDetail({ receipt }: { receipt: Receipt }) {
  const { formatCalendarDate, formatMoney, formatQuantity, formatTime } = useFormatter();
  const { number, totalMinor, currency, paymentType, createdAt, date, lines } = receipt;
  const { icon, tone } = getReceiptAppearance(receipt);
  const isRefund = totalMinor < 0;
  const total = formatMoney(totalMinor, currency);

  return (
    <ScreenScrollView gap={spacing.lg}>
      <DetailHeader icon={icon} tone={tone} label={isRefund ? 'Refund' : 'Sale'} headline={total} />
      <ListGroup>
        {lines.map(({ name, quantityMilli, priceMinor }, index) => (
          <ListRow
            key={index}
            title={`${formatQuantity(quantityMilli)} × ${name}`}
            trailing={<AppText>{formatMoney(priceMinor, currency)}</AppText>}
          />
        ))}
        <ListRow title="Total" trailing={<AppText variant="rowTitle">{total}</AppText>} />
      </ListGroup>
      <ListGroup>
        <DetailRow label="Number" value={`#${number}`} />
        <DetailRow label="Date" value={formatCalendarDate(date, LONG_DATE)} />
        <DetailRow label="Time" value={formatTime(createdAt)} />
        <DetailRow label="Payment" value={PAYMENT_APPEARANCES[paymentType].label} />
      </ListGroup>
    </ScreenScrollView>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { business } = useSession();
  const { receiptId, date } = route.params;
  const firstPage = { ...getReceiptsSource(business.id, date), limit: PAGE_SIZE };
  const loadable = useListedDocument(firstPage, receiptId);
  return (
    <StackScreen title="Receipt">
      <LoadableView loadable={loadable} skeleton={<DetailSkeleton />}>
        {receipt => <ReceiptDetail receipt={receipt} />}
      </LoadableView>
    </StackScreen>
  );
}
