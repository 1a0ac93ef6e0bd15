import SystemDateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Daylight-saving transitions skip neither noon nor any time on 15 January 2001. */
function parseValue({ mode, value }: DateTimePickerProps): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`).toDate();
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, minimumDate, maximumDate } = props;

  // The Android dialog resets its selection whenever a callback's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onClose(), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      latestProps.current.onChange(dayjs(date).format(VALUE_FORMATS[mode]));
      if (Platform.OS === 'android') {
        latestProps.current.onClose();
      }
    },
    [mode],
  );

  return (
    <SystemDateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={parseValue(props)}
      minimumDate={mode === 'date' && minimumDate ? dayjs(minimumDate).toDate() : undefined}
      maximumDate={
        mode === 'date' && maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined
      }
      accessibilityLabel={props.accessibilityLabel}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
