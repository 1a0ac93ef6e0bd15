import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { submitSignInForm } from '../support/signIn';
import { NARROW_VIEWPORT } from '../support/states';

test('sign-in and password reset', async ({ shop, openApp }) => {
  const page = await openApp();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in', 'content');
  await submitSignInForm(page, { ...shop.ben, password: 'incorrect' });
  await expect(page.getByText(/doesn't match/)).toBeVisible();
  await captureScreen(page, 'sign-in', 'error');
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'forgot-password', 'content');
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'forgot-password', 'sent');
});

test('sign-in on a narrow phone', async ({ openApp }) => {
  const page = await openApp(undefined, { viewport: NARROW_VIEWPORT });
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in', 'narrow');
});
