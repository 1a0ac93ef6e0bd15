import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { DAY_MS } from '../../../../../contracts/durations';
import { addDays } from '../../../../../contracts/wallClock';
import {
  AppText,
  createThemedStyles,
  PressableScale,
  radius,
  sizes,
  spacing,
} from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { LONG_DATE } from '../dateOptions';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const WEEK_OFFSETS = [-1, 0, 1, 2, 3];
const DAY_MARGIN = 3;

interface WeekStripProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

/** Weeks start on the weekday before `today`, so that the current one shows the coming days. */
function getWeekStart(date: string, today: string): string {
  const yesterday = addDays(today, -1);
  const dayCount = (Date.parse(date) - Date.parse(yesterday)) / DAY_MS;
  return addDays(yesterday, Math.floor(dayCount / 7) * 7);
}

/** Seven days that include `date`. A swipe shows the neighbouring weeks. */
export function WeekStrip({ date, today, onChange }: WeekStripProps) {
  const styles = useStyles();
  const { formatCalendarDate } = useFormatter();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const weekStart = getWeekStart(date, today);
  // On a narrow phone the margin shrinks, so that each day stays a full touch target.
  const spareWidth = Math.max(0, width - DAY_OFFSETS.length * sizes.touchTarget);
  const paddingHorizontal = Math.min(spacing.screen - DAY_MARGIN, spareWidth / 2);

  function renderDay(day: string) {
    const isSelected = day === date;
    return (
      <PressableScale
        key={day}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${day === today ? 'Today, ' : ''}${formatCalendarDate(day, LONG_DATE)}`}
        onPress={() => onChange(day)}
        style={styles.target}
      >
        <View style={[styles.day, day === today && styles.today, isSelected && styles.selected]}>
          <AppText
            variant="caption"
            color={isSelected ? 'onAction' : 'tertiary'}
            maxFontSizeMultiplier={1.3}
          >
            {formatCalendarDate(day, { weekday: 'short' })}
          </AppText>
          <AppText
            variant="rowTitle"
            color={isSelected ? 'onAction' : 'primary'}
            maxFontSizeMultiplier={1.6}
          >
            {Number(day.slice(8))}
          </AppText>
        </View>
      </PressableScale>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label="Day"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <ScrollView
        key={weekStart}
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: WEEK_OFFSETS.indexOf(0) * width, animated: false })
        }
      >
        {WEEK_OFFSETS.map(weekOffset => (
          <View key={weekOffset} style={[styles.week, { width, paddingHorizontal }]}>
            {DAY_OFFSETS.map(dayOffset =>
              renderDay(addDays(weekStart, weekOffset * 7 + dayOffset)),
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { marginBottom: spacing.md },
  week: { flexDirection: 'row', overflow: 'hidden' },
  target: { flex: 1, paddingHorizontal: DAY_MARGIN },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  today: { borderColor: colors.action },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
