import type { DateTimePickerProps } from '../../../src/services/device/dateTimePicker';

const inputStyle = {
  minHeight: 44,
  padding: '0 12px',
  border: '1px solid GrayText',
  borderRadius: 12,
  background: 'transparent',
  font: '16px DMSans-Regular, sans-serif',
};

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const style = { ...inputStyle, colorScheme: props.colorScheme, accentColor: props.accentColor };
  return (
    <input
      type={props.mode}
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      style={style}
      onChange={({ target }) => {
        // The native pickers cannot produce an empty or out-of-range value.
        if (target.value && target.validity.valid) {
          props.onChange(target.value);
        }
      }}
    />
  );
}
