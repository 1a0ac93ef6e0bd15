import {
  captureContent,
  captureNarrow,
  captureScreen,
  captureWithText,
} from '../support/captureScreen';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import { submitSignInForm } from '../support/signIn';
import { setOffline } from '../support/states';

test('sign-in', async ({ shop, openApp }) => {
  const page = await openApp();
  await captureContent(page, 'Forgot password?', 'sign-in');
  await captureNarrow(page, 'sign-in');
  await getButton(page, 'Sign in').click();
  await captureWithText(page, 'Enter your password.', 'sign-in', 'invalid');
  await submitSignInForm(page, { ...shop.ben, password: 'incorrect' });
  await captureWithText(page, /doesn't match/, 'sign-in', 'error');
  await setOffline(page);
  await getButton(page, 'Sign in').click();
  await captureWithText(page, "You're offline", 'sign-in', 'offline');
  await setOffline(page, false);
  await page.route('**/accounts:signInWithPassword*', () => {});
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in', 'loading');
});

test('password reset', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('E-mail', { exact: true }).fill('alexandra.featherstonehaugh@example.com');
  await getButton(page, 'Forgot password?').click();
  await captureContent(page, 'Send link', 'forgot-password');
  await setOffline(page);
  await getButton(page, 'Send link').click();
  await captureWithText(page, "You're offline", 'forgot-password', 'offline');
  await setOffline(page, false);
  await getButton(page, 'Send link').click();
  await captureWithText(page, 'Check your e-mail', 'forgot-password', 'sent');
  await captureNarrow(page, 'forgot-password');
});
