import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import {
  AppText,
  createThemedStyles,
  FieldFrame,
  Icon,
  IconButton,
  PressableScale,
  radius,
  sizes,
  spacing,
} from '../../design-system';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../shared/context/ServicesContext';
import { ThemedDateTimePicker } from './ThemedDateTimePicker';

const DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' } as const;
const DEFAULT_TIME = '12:00';

interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** A wall-clock value: YYYY-MM-DD in `date` mode, HH:mm in `time` mode, or null for none. */
  value: string | null;
  onChange(value: string): void;
  /** Makes the value optional: adds a button that removes it. */
  onClear?(): void;
  placeholder?: string;
  minimumDate?: string;
  error?: string;
  hint?: string;
}

/** A form field that opens the phone's date or time picker. */
export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  onClear,
  placeholder = `Choose a ${mode}`,
  minimumDate,
  error,
  hint,
}: DateTimeFieldProps) {
  const styles = useStyles();
  const { backend } = useServices();
  const { formatCalendarDate, formatClockTime, getDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const formatValue = (text: string) =>
    isDate ? formatCalendarDate(text, DATE_OPTIONS) : formatClockTime(text);
  const valueText = value === null ? placeholder : formatValue(value);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function handleChange(nextValue: string) {
    onChange(nextValue);
    // One tap completes a date, whereas iOS reports a time after each turn of a wheel.
    setIsOpen(!isDate);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={[styles.box, isOpen && styles.open, Boolean(error) && styles.invalid]}>
        <PressableScale
          aria-label={`${label}, ${valueText}`}
          aria-expanded={isOpen}
          accessibilityHint={error ?? hint}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon icon={isDate ? Calendar : Clock} size={18} color="tertiary" />
          <AppText color={value === null ? 'tertiary' : 'primary'} style={styles.value}>
            {valueText}
          </AppText>
        </PressableScale>
        {onClear && value !== null && (
          <IconButton variant="plain" icon={X} label={`Clear ${label}`} onPress={onClear} />
        )}
      </View>
      {isOpen && (
        <ThemedDateTimePicker
          mode={mode}
          value={value ?? (isDate ? getDate(backend.getServerTimeMs()) : DEFAULT_TIME)}
          minimumDate={minimumDate}
          accessibilityLabel={`${label} picker`}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  open: { borderColor: colors.action },
  invalid: { borderColor: colors.text.error },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1, fontSize: 16 },
}));
