import { Timestamp } from 'firebase-admin/firestore';
import { getBusinessPath, getUserPath } from '../../contracts/paths';
import {
  captureContent,
  captureLargeText,
  captureNarrow,
  captureScreen,
  captureWithText,
} from '../support/captureScreen';
import { getButton, getTextbox, goBack, openTab } from '../support/controls';
import { test } from '../support/fixtures';
import { openRecorder } from '../support/minutes';
import { openSetting, openSettings, submitDeletionForm } from '../support/settings';
import { LONG_NAME, NARROW_VIEWPORT, setOffline } from '../support/states';

test('settings', async ({ shop, openApp }) => {
  const page = await openApp(shop.owner, { permissions: { notifications: 'granted' } });
  await openSettings(page);
  await captureContent(page, 'Preferences', 'settings');
  await getButton(page, /^Notifications/).click();
  await captureContent(page, 'Team messages', 'notification-settings');
  await goBack(page);
  await getButton(page, /^Appearance/).click();
  await captureContent(page, 'Dark', 'appearance');
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Sign out').click();
  await captureContent(page, 'Sign out?', 'sign-out');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Profile').click();
  await captureContent(page, 'Business', 'profile');
  await getTextbox(page, 'Name').fill('');
  await getButton(page, 'Save').click();
  await captureWithText(page, 'Enter your name.', 'profile', 'invalid');
  await getTextbox(page, 'Name').fill('Maya Adams-Reid');
  await setOffline(page);
  await getButton(page, 'Save').click();
  await captureWithText(page, "You're offline", 'profile', 'offline');
});

test('deletion', async ({ shop, openApp }) => {
  const page = await openApp(shop.owner);
  await openSetting(page, 'Delete business');
  await captureWithText(page, 'Your password', 'delete-business', 'content');
  await goBack(page);
  await getButton(page, 'Delete account').click();
  await captureContent(page, /only owner/, 'delete-account');
  await submitDeletionForm(page, 'incorrect');
  await captureWithText(page, "That isn't your password.", 'delete-account', 'error');
  await setOffline(page);
  await submitDeletionForm(page, shop.owner.password);
  await captureWithText(page, "You're offline", 'delete-account', 'offline');
  await setOffline(page, false);
  await submitDeletionForm(page, shop.owner.password);
  await captureWithText(page, 'Cancel deletion', 'settings', 'deletion');
  await captureLargeText(page, 'settings', 'deletion-large-text');
  await goBack(page);
  await captureScreen(page, 'inbox', 'deletion');
});

test('settings on a narrow phone', async ({ shop, openApp }) => {
  const { firestore } = shop.context;
  await firestore.doc(getUserPath(shop.ben.id)).update({ displayName: LONG_NAME });
  await firestore.doc(getBusinessPath(shop.businessId)).update({
    name: 'The Old Harbourmaster’s Coffee House and Delicatessen',
    deletionRequestedAt: Timestamp.now(),
  });
  const page = await openApp(shop.ben, { viewport: NARROW_VIEWPORT });
  await openSettings(page);
  await captureWithText(page, 'Preferences', 'settings', 'narrow');
  for (const [rowName, text, screen] of [
    ['Profile', 'Business', 'profile'],
    [/^Notifications/, 'Team messages', 'notification-settings'],
    ['Delete account', 'Your password', 'delete-account'],
  ] as const) {
    await getButton(page, rowName).click();
    await captureWithText(page, text, screen, 'narrow');
    await goBack(page);
  }
});

for (const [status, state, buttonLabel] of [
  ['undetermined', 'content', 'Continue'],
  ['blocked', 'permission-denied', 'Enable in Settings'],
] as const) {
  test(`permissions that are ${status}`, async ({ shop, openApp }) => {
    const page = await openApp(shop.ben, {
      permissions: { camera: status, microphone: status, notifications: status },
    });
    await openTab(page, 'Pocket');
    await getButton(page, 'Scan').click();
    await captureWithText(page, buttonLabel, 'camera', state);
    await getButton(page, 'Not now').click();

    await openRecorder(page);
    await getButton(page, 'Start recording').click();
    await captureWithText(page, buttonLabel, 'microphone', state);
    if (status === 'blocked') {
      await captureLargeText(page, 'microphone');
      await captureNarrow(page, 'microphone');
    }
    await getButton(page, 'Not now').click();
    await goBack(page);

    await openSetting(page, /^Notifications/);
    if (status === 'blocked') {
      await captureWithText(page, 'Turn on', 'notification-settings', state);
    }
    await getButton(page, 'Turn on').click();
    await captureWithText(page, buttonLabel, 'notifications', state);
  });
}
