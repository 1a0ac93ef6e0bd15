import Plane from 'lucide-react-native/icons/plane';
import { View } from 'react-native';
import type { FlightCard } from '../../../../contracts/assistant/models';
import {
  AppText,
  Badge,
  Card,
  createThemedStyles,
  Icon,
  spacing,
  useIsLargeText,
} from '../../../design-system';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  formatDayOffset,
  formatFlightDuration,
  formatStops,
  type FlightDistinction,
} from './flightLabels';

interface FlightOptionCardProps {
  flight: FlightCard;
  distinctions: FlightDistinction[];
}

function renderDetail(text: string) {
  return (
    <AppText variant="detail" color="tertiary" align="center">
      {text}
    </AppText>
  );
}

export function FlightOptionCard({ flight, distinctions }: FlightOptionCardProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const timeVariant = isLargeText ? 'rowTitle' : 'section';
  const { formatDate, formatMoney } = useFormatter();
  const formatLocalTime = (timeMs: number, timeZone: string) =>
    formatDate(timeMs, { timeZone, hour: '2-digit', minute: '2-digit' });
  const departure = formatLocalTime(flight.departAtMs, flight.originTimeZone);
  const arrival = formatLocalTime(flight.arriveAtMs, flight.destinationTimeZone);
  const dayOffset = formatDayOffset(flight.arrivalDayOffset);
  const duration = formatFlightDuration(flight);
  const stops = formatStops(flight);
  const price = formatMoney(flight.priceMinor, flight.currency);
  const route = `${flight.origin} ${departure} to ${flight.destination} ${arrival}`;
  const summary = [route, dayOffset, duration, stops, price, ...distinctions].filter(Boolean);

  return (
    <Card accessible role="group" aria-label={summary.join(', ')} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.endpoint}>
          <AppText variant={timeVariant}>{departure}</AppText>
          <AppText variant="detail" color="tertiary">
            {flight.origin}
          </AppText>
        </View>
        <View style={[styles.path, !isLargeText && styles.labelledPath]}>
          {!isLargeText && renderDetail(duration)}
          <View style={styles.row}>
            <View style={styles.line} />
            <Icon icon={Plane} size={14} color="tertiary" />
            <View style={styles.line} />
          </View>
          {!isLargeText && renderDetail(stops)}
        </View>
        <View style={styles.endpoint}>
          <AppText variant={timeVariant} align="right">
            {arrival}
          </AppText>
          <AppText variant="detail" color="tertiary" align="right">
            {dayOffset !== '' && (
              <AppText variant="detailStrong" color="warning">{`${dayOffset} `}</AppText>
            )}
            {flight.destination}
          </AppText>
        </View>
      </View>
      {isLargeText && renderDetail(`${duration} · ${stops}`)}
      <View style={[styles.row, styles.footer]}>
        {distinctions.map(label => (
          <Badge key={label} label={label} tone={label === 'Cheapest' ? 'success' : 'info'} />
        ))}
        <AppText variant="rowTitle" align="right" style={styles.price}>
          {price}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  endpoint: { flexShrink: 1 },
  path: { flex: 1, minWidth: 30 },
  labelledPath: { minWidth: 64 },
  line: { flex: 1, height: 1, backgroundColor: colors.controlTrack },
  footer: { flexWrap: 'wrap' },
  price: { flexGrow: 1 },
}));
