import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../../src/services/device/dateTimePicker';
import { NativeDateTimePicker } from '../../../src/services/device/native/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

function renderPicker(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  const props: DateTimePickerProps = {
    mode: 'date',
    value: '2027-03-28',
    accessibilityLabel: 'Date',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

function getSystemProps() {
  return screen.UNSAFE_getByType(SystemDateTimePicker).props;
}

it.each([
  ['date', '2027-03-28', new Date(2027, 2, 28, 12)],
  ['time', '02:30', new Date(2001, 0, 15, 2, 30)],
] as const)('shows the %s %s in local time', (mode, value, expectedDate) => {
  renderPicker({ mode, value });
  expect(getSystemProps().value).toEqual(expectedDate);
});

it.each([
  ['date', '2027-03-28', '2027-04-02'],
  ['time', '09:00', '23:05'],
] as const)('emits a wall-clock string in %s mode', (mode, value, expectedValue) => {
  const { onChange } = renderPicker({ mode, value });
  getSystemProps().onValueChange({}, new Date(2027, 3, 2, 23, 5));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it.each([
  ['android', 1],
  ['ios', 0],
] as const)('after a selection on %s, calls onClose %d times', (platform, callCount) => {
  Platform.OS = platform;
  const { onClose } = renderPicker();
  getSystemProps().onValueChange({}, new Date());
  expect(onClose).toHaveBeenCalledTimes(callCount);
});

it('closes without a change on dismissal', () => {
  const { onChange, onClose } = renderPicker();
  getSystemProps().onDismiss();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

it('keeps its callback identities across renders', () => {
  const props = renderPicker();
  const { onValueChange, onDismiss } = getSystemProps();
  screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} onClose={jest.fn()} />);
  expect(getSystemProps()).toMatchObject({ onValueChange, onDismiss });
});
