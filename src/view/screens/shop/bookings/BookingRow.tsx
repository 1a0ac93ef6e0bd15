import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '../../../../../contracts/shop/bookings';
import { AppText, Badge, Card, spacing, useIsLargeText } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { formatPartySize } from './bookingText';

export function BookingRow({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { id, date, customerName, durationMin, partySize, notes } = booking;
  const time = useFormatter().formatClockTime(booking.time);
  const isLargeText = useIsLargeText();
  const isCancelled = booking.state === 'cancelled';
  const details = [`${durationMin} min`, notes].filter(Boolean).join(' · ');
  const status = isCancelled ? 'Cancelled' : formatPartySize(partySize);

  return (
    <View style={[styles.item, !isLargeText && styles.row]}>
      <AppText aria-hidden variant="label" color="secondary" style={!isLargeText && styles.time}>
        {time}
      </AppText>
      <Card
        aria-label={`${time}, ${customerName}, ${status}, ${details}`}
        onPress={() => navigation.navigate('Booking', { bookingId: id, date })}
        style={[styles.card, !isLargeText && styles.wide]}
      >
        <View style={styles.titleRow}>
          <AppText
            variant="rowTitle"
            color={isCancelled ? 'tertiary' : 'primary'}
            numberOfLines={2}
            style={[styles.wide, isCancelled && styles.cancelled]}
          >
            {customerName}
          </AppText>
          {isCancelled ? (
            <Badge label={status} />
          ) : (
            <Badge label={String(partySize)} icon={Users} tone="info" />
          )}
        </View>
        <AppText variant="subtitle" color="tertiary" numberOfLines={2}>
          {details}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row' },
  time: { minWidth: 48, paddingTop: 14 },
  card: { paddingHorizontal: 14, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wide: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
