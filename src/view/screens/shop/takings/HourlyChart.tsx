import { useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Takings } from '../../../../../contracts/shop/takings';
import { AppText, brandColors, spacing } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { listChartHours } from './takingsFigures';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

/** One bar an hour. The gold bar is the latest hour with takings, or the one that was pressed. */
export function HourlyChart({ takings: { totalsByHour, currency } }: { takings: Takings }) {
  const { formatClockTime, formatMoney } = useFormatter();
  const [width, setWidth] = useState(0);
  const [pressedHour, setPressedHour] = useState<number>();
  const hours = listChartHours(totalsByHour);
  const getTotal = (hour: number) => totalsByHour[hour] ?? 0;
  const activeHours = hours.filter(hour => getTotal(hour) !== 0);
  const selectedHour = pressedHour ?? activeHours[activeHours.length - 1];
  const maxTotal = Math.max(1, ...totalsByHour);

  const formatHour = (hour = 0) => formatClockTime(`${String(hour).padStart(2, '0')}:00`);
  const describeHour = (hour: number) =>
    `${formatHour(hour)}–${formatHour((hour + 1) % 24)} · ${formatMoney(getTotal(hour), currency)}`;

  // The whole chart is one target, because a bar is narrower than the minimum touch target.
  function handlePressIn({ nativeEvent }: GestureResponderEvent) {
    setPressedHour(hours[Math.floor((nativeEvent.locationX / width) * hours.length)]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Takings by hour. ${activeHours.map(describeHour).join('. ')}`}
      style={styles.chart}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onPressIn={handlePressIn}
        style={styles.bars}
      >
        {hours.map(hour => (
          <View
            key={hour}
            style={[
              styles.bar,
              hour === selectedHour && styles.selectedBar,
              { height: Math.max(MIN_BAR_HEIGHT, (getTotal(hour) / maxTotal) * CHART_HEIGHT) },
            ]}
          />
        ))}
      </Pressable>
      <View style={styles.axis}>
        <AppText variant="caption" color="onHeroMuted">
          {formatHour(hours[0])}
        </AppText>
        <AppText variant="badge" color="gold" align="center" style={styles.selection}>
          {selectedHour !== undefined && describeHour(selectedHour)}
        </AppText>
        <AppText variant="caption" color="onHeroMuted">
          {formatHour(hours[hours.length - 1])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, marginTop: spacing.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 5, height: CHART_HEIGHT },
  bar: { flex: 1, borderRadius: 6, backgroundColor: brandColors.heroBorder, pointerEvents: 'none' },
  selectedBar: { backgroundColor: brandColors.gold },
  axis: { flexDirection: 'row', gap: spacing.sm },
  selection: { flex: 1 },
});
