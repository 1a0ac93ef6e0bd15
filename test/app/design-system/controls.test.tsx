import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  Button,
  ErrorBoundary,
  getInitials,
  AppText,
  TextField,
  Toggle,
} from '../../../src/design-system';

afterEach(() => jest.restoreAllMocks());

it('ignores a Button press while isLoading is true', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

it('passes the opposite state to onChange when a Toggle is pressed', () => {
  const onChange = jest.fn();
  render(<Toggle label="On duty" isOn onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'On duty', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

it('reveals a secure TextField when "Show password" is pressed', () => {
  render(<TextField label="Password" secureTextEntry />);
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('renders the error of a TextField as an alert', () => {
  render(<TextField label="E-mail" error="Enter your e-mail." />);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter your e-mail.');
});

it('mounts the children of an ErrorBoundary again on Retry', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <AppText>Recovered</AppText>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it.each([
  ['Hannah Webb', 'HW'],
  [' émile  de la Tour ', 'ÉT'],
  ['Jo', 'J'],
  ['+44 7700 900123', ''],
])('derives the initials of %j as %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
