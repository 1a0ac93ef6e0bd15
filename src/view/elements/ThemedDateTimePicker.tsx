import { useTheme } from '../../design-system';
import type { DateTimePickerProps } from '../../services/device/dateTimePicker';
import { useServices } from '../../shared/context/ServicesContext';

/** The phone's picker in the app's colours. It is visible while mounted. */
export function ThemedDateTimePicker(
  props: Omit<DateTimePickerProps, 'colorScheme' | 'accentColor'>,
) {
  const DateTimePicker = useServices().device.dateTimePicker;
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      {...props}
      colorScheme={isDark ? 'dark' : 'light'}
      accentColor={colors.action}
    />
  );
}
