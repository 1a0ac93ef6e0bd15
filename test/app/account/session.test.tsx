import { screen } from '@testing-library/react-native';
import { getUserPath } from '../../../contracts/paths';
import { getUserDirectory } from '../../../src/shared/storage/keys';
import { getEmail } from '../../support/app/backend/fakeAuth';
import {
  ASSIGNED_TO_STAFF,
  CONVERSATIONS_PATH,
  createConversation,
  openConversation,
} from '../../support/app/inbox';
import { colleague, manager, staff } from '../../support/app/members';
import { signOut, submitSignIn } from '../../support/app/signIn';
import {
  applyChange,
  createTestApp,
  enterText,
  pressControl,
  type TestApp,
} from '../../support/app/testApp';

async function launchWithDraft(): Promise<TestApp> {
  const app = await openConversation(ASSIGNED_TO_STAFF);
  await enterText('Message', 'Half a sentence');
  await pressControl('Back');
  return app;
}

it('signs out a removed member at once', async () => {
  const app = createTestApp();
  await app.launchAppAs(staff);
  await applyChange(() => app.backend.removeDocument(getUserPath(staff.id)));
  expect(await screen.findByText('This app needs a business account')).toBeOnTheScreen();
});

it('stays signed in when it launches offline', async () => {
  const app = createTestApp();
  await app.setOnline(false);
  await app.launchAppAs(staff);
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('clears the mirror when the role changes', async () => {
  const app = createTestApp();
  await app.launchAppAs(manager);
  const mirrorKey = `${getUserDirectory(manager.id)}/mirror/takings`;
  await app.device.storage.setItem(mirrorKey, '{}');
  await applyChange(() =>
    app.backend.putDocuments('users', { ...manager, role: 'staff' } as typeof manager),
  );
  expect(await app.device.storage.getItem(mirrorKey)).toBeNull();
});

it('loads the open list again after the role changes', async () => {
  const app = createTestApp();
  await app.launchAppAs(manager);
  await applyChange(() =>
    app.backend.putDocuments('users', { ...manager, role: 'staff' } as typeof manager),
  );
  await applyChange(() => app.backend.putDocuments(CONVERSATIONS_PATH, createConversation()));
  expect(await screen.findByText('Hannah Webb')).toBeOnTheScreen();
});

it('names unsent drafts before sign-out', async () => {
  await launchWithDraft();
  await pressControl('Settings');
  await pressControl('Sign out');
  expect(await screen.findByText(/haven't sent from this phone: 1 draft/)).toBeOnTheScreen();
});

it('ends the session on the server with the registered push token', async () => {
  const { backend } = await launchWithDraft();
  await signOut();
  const [registration] = backend.getActionInputs('registerPushToken');
  expect(backend.getActionInputs('endSession')).toEqual([{ pushToken: registration?.token }]);
});

it("removes the user's data from the phone at sign-out", async () => {
  const { device } = await launchWithDraft();
  await signOut();
  expect(await device.storage.getAllKeys()).toEqual(['installationId']);
});

it("shows the next user none of the previous user's data", async () => {
  const { backend } = await launchWithDraft();
  await signOut();
  backend.setReachable(false);
  await submitSignIn(getEmail(colleague.id));
  await screen.findByRole('heading', { name: 'Inbox' });
  expect(screen.queryByText('Hannah Webb')).toBeNull();
});

it('keeps drafts for the same user when the sign-in expires', async () => {
  const { backend } = await launchWithDraft();
  await applyChange(() => backend.auth.setUserId(null));
  await submitSignIn(getEmail(staff.id));
  await pressControl(/Hannah Webb/);
  expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
});
