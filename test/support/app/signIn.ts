import { screen } from '@testing-library/react-native';
import { PASSWORD } from './backend/fakeAuth';
import { enterText, pressControl } from './testApp';

export async function submitSignIn(email: string, password = PASSWORD): Promise<void> {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

/** Signs out from a tab, confirming the dialog. */
export async function signOut(): Promise<void> {
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByRole('heading', { name: 'Sign in' });
}
