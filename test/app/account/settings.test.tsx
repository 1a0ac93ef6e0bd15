import { screen } from '@testing-library/react-native';
import type { User } from '../../../contracts/account/models';
import { getUserSource } from '../../../src/services/backend/account';
import { PASSWORD } from '../../support/app/backend/fakeAuth';
import { business, owner, staff } from '../../support/app/members';
import {
  applyChange,
  createTestApp,
  enterText,
  pressControl,
  type TestApp,
} from '../../support/app/testApp';

const requestedAtMs = Date.parse('2027-01-12T09:00:00Z');

async function openSettings(user: User): Promise<TestApp> {
  const app = createTestApp();
  await app.launchAppAs(user);
  await pressControl('Settings');
  return app;
}

describe('profile', () => {
  async function editName(displayName: string): Promise<TestApp> {
    const app = await openSettings(staff);
    await pressControl('Profile');
    await enterText('Name', displayName);
    return app;
  }

  it('saves a trimmed name', async () => {
    const { backend } = await editName(' Benjamin Okafor ');
    await pressControl('Save');
    expect(await backend.getDocument(getUserSource(staff.id))).toMatchObject({
      displayName: 'Benjamin Okafor',
    });
  });

  it('refuses a blank name', async () => {
    await editName('  ');
    await pressControl('Save');
    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  it('asks before it discards an edit', async () => {
    await editName('Benjamin');
    await pressControl('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('stores a disabled kind of notification', async () => {
    const { backend } = await openSettings(staff);
    await pressControl(/^Notifications/);
    await pressControl('Team messages', 'switch');
    expect(await backend.getDocument(getUserSource(staff.id))).toMatchObject({
      notificationPreferences: { team_message: false },
    });
  });

  it('restores the appearance after a restart', async () => {
    const app = await openSettings(staff);
    await pressControl(/^Appearance/);
    await pressControl('Dark');
    await app.launchApp();
    await pressControl('Settings');
    expect(await screen.findByText('Dark')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function submitDeletion(password: string): Promise<TestApp> {
    const app = await openSettings(staff);
    await pressControl('Delete account');
    await enterText('Your password', password);
    await pressControl('Delete my account');
    return app;
  }

  it('requests deletion after the correct password', async () => {
    const { backend } = await submitDeletion(PASSWORD);
    expect(backend.getActionInputs('requestDeletion')).toEqual([{ scope: 'account' }]);
  });

  it('requests nothing after a wrong password', async () => {
    const { backend } = await submitDeletion('incorrect');
    expect(backend.getActionInputs('requestDeletion')).toEqual([]);
  });

  it('shows a wrong password as an error of its field', async () => {
    await submitDeletion('incorrect');
    expect(screen.getByRole('alert')).toHaveTextContent("That isn't your password.");
  });

  it('offers staff no "Delete business"', async () => {
    await openSettings(staff);
    await screen.findByText('Delete account');
    expect(screen.queryByText('Delete business')).toBeNull();
  });

  it('tells the only owner that the business goes too', async () => {
    await openSettings(owner);
    await pressControl('Delete account');
    expect(await screen.findByText(/only owner, so Harbour Lane Cafe goes too/)).toBeOnTheScreen();
  });

  it('shows a banner with the end date at sign-in', async () => {
    await createTestApp().launchAppAs({ ...staff, deletionRequestedAt: requestedAtMs });
    expect(
      await screen.findByText('Your account will be deleted on 26 January.'),
    ).toBeOnTheScreen();
  });

  it("shows staff the business's end date without a way to cancel", async () => {
    const { backend } = await openSettings(staff);
    const requestedBusiness = { ...business, deletionRequestedAt: requestedAtMs };
    await applyChange(() => backend.putDocuments('businesses', requestedBusiness));
    await screen.findByText('Harbour Lane Cafe will be deleted on 26 January');
    expect(screen.queryByText('Cancel deletion')).toBeNull();
  });
});
