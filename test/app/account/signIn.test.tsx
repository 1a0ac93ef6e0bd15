import { screen } from '@testing-library/react-native';
import { AppError } from '../../../contracts/errors';
import { getEmail, PASSWORD } from '../../support/app/backend/fakeAuth';
import { staff } from '../../support/app/members';
import { submitSignIn } from '../../support/app/signIn';
import { createTestApp, enterText, pressControl, type TestApp } from '../../support/app/testApp';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  await app.launchApp();
});

it('opens the Inbox for a member', async () => {
  await submitSignIn(getEmail(staff.id));
  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('accepts an e-mail with capitals and a trailing space', async () => {
  await submitSignIn('Ben@Example.com ');
  expect(app.backend.auth.signIn).toHaveBeenCalledWith('ben@example.com', PASSWORD);
});

it('rejects a user without a membership', async () => {
  await submitSignIn(getEmail('visitor'));
  expect(await screen.findByText('This app needs a business account')).toBeOnTheScreen();
});

it('signs a user without a membership out of Auth', async () => {
  await submitSignIn(getEmail('visitor'));
  await screen.findByText('This app needs a business account');
  expect(app.backend.auth.getUserId()).toBeNull();
});

it('reports a wrong password', async () => {
  await submitSignIn(getEmail(staff.id), 'incorrect');
  expect(
    await screen.findByText("That password doesn't match the e-mail address."),
  ).toBeOnTheScreen();
});

it('keeps the form when the service is unreachable', async () => {
  app.backend.auth.signIn.mockRejectedValue(new AppError({ code: 'unavailable' }));
  await submitSignIn(getEmail(staff.id));
  await screen.findByText(/can't be reached/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(getEmail(staff.id));
});

it('names an invalid e-mail beside its field', async () => {
  await submitSignIn('ben');
  expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
});

it('ignores a second tap while sign-in is in progress', async () => {
  app.backend.auth.signIn.mockReturnValue(new Promise(() => {}));
  await submitSignIn(getEmail(staff.id));
  await pressControl('Sign in');
  expect(app.backend.auth.signIn).toHaveBeenCalledTimes(1);
});

it('restores the session after a restart', async () => {
  await submitSignIn(getEmail(staff.id));
  await app.launchApp();
  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('sends a password reset to the address typed on the sign-in form', async () => {
  await enterText('E-mail', 'Ben@example.com');
  await pressControl('Forgot password?');
  await pressControl('Send link');
  await screen.findByText('Check your e-mail');
  expect(app.backend.auth.sendPasswordReset).toHaveBeenCalledWith('ben@example.com');
});
