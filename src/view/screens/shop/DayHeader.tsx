import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, spacing, useIsLargeText } from '../../../design-system';
import { ThemedDateTimePicker } from '../../elements/ThemedDateTimePicker';

interface DayHeaderProps {
  title: string;
  subtitle: string;
  date: string;
  maximumDate?: string;
  onChangeDate(date: string): void;
  /** Buttons after the calendar button. */
  children: ReactNode;
}

/** Names the day on screen and opens the date picker. */
export function DayHeader({
  title,
  subtitle,
  date,
  maximumDate,
  onChangeDate,
  children,
}: DayHeaderProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLargeText = useIsLargeText();

  const heading = (
    <AppText role="heading" variant={isLargeText ? 'rowTitle' : 'headline'}>
      {title}
    </AppText>
  );

  function handleChange(nextDate: string) {
    setIsPickerOpen(false);
    onChangeDate(nextDate);
  }

  return (
    <View style={styles.header}>
      {isLargeText && heading}
      <View style={styles.row}>
        <View style={styles.texts}>
          {!isLargeText && heading}
          <AppText variant="detail" color="tertiary">
            {subtitle}
          </AppText>
        </View>
        <IconButton
          icon={Calendar}
          label="Choose a day"
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        {children}
      </View>
      {isPickerOpen && (
        <ThemedDateTimePicker
          mode="date"
          value={date}
          maximumDate={maximumDate}
          accessibilityLabel="Day picker"
          onChange={handleChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
