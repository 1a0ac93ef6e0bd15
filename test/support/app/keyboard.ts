import { screen, within } from '@testing-library/react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

/** Returns the button `name` from the part of the screen that moves up with the keyboard. */
export function getButtonAboveKeyboard(name: string) {
  return within(screen.UNSAFE_getByType(KeyboardStickyView)).getByRole('button', { name });
}
