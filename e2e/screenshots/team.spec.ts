import { seedAccount } from '../../dev/seed/account';
import { createCakePhoto, createVoiceNote } from '../../dev/seed/data/teamAttachments';
import { seedNotices } from '../../dev/seed/notices';
import { seedChat, seedTeam } from '../../dev/seed/team';
import { setFaults } from '../../dev/simulator/client';
import { NO_FAULTS } from '../../dev/simulator/models';
import { getUsers } from '../../functions/src/account/collections';
import {
  captureLargeText,
  captureLoadStates,
  captureOffline,
  captureScreen,
  captureWithText,
} from '../support/captureScreen';
import { getButton, getVisibleText, goBack, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { restartWithoutMirror } from '../support/mirror';
import { getNotificationButton, notifyOfMissingDocument } from '../support/notifications';
import {
  expireListeners,
  LONG_NAME,
  NARROW_VIEWPORT,
  setOffline,
  stallBackend,
} from '../support/states';
import { attachFile, holdRecordButton, openChat, sendText } from '../support/team';

const largeFile = {
  name: 'Allergen matrix for the spring and summer menu (final version).pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(2_600_000),
};

test('team list and thread with data', async ({ shop, openApp }) => {
  for (const seedFeature of [seedAccount, seedNotices, seedTeam]) {
    await seedFeature(shop);
  }
  const page = await openApp(shop.owner, { permissions: { microphone: 'granted' } });
  await openTab(page, 'Team');
  await expect(getButton(page, /Jo Kowalski/)).toBeVisible();
  await captureScreen(page, 'team', 'content');
  await captureLargeText(page, 'team');
  await getButton(page, 'New direct chat').click();
  await captureScreen(page, 'new-chat', 'content');
  await captureLargeText(page, 'new-chat');
  await captureOffline(page, 'new-chat');
  await goBack(page);

  await getButton(page, /Whole shop/).click();
  await expect(getVisibleText(page, 'New messages')).toBeVisible();
  await getButton(page, 'Open photo').waitFor();
  await captureScreen(page, 'team-thread', 'content');
  await captureLargeText(page, 'team-thread');
  await getButton(page, 'Open photo').click();
  await captureScreen(page, 'photo', 'content');
  await getButton(page, 'Close photo').click();
  await sendText(page, 'Thanks Ben');
  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  await holdRecordButton(page);
  await captureScreen(page, 'team-thread', 'recording');
  await captureLargeText(page, 'team-thread', 'recording-large-text');
  await page.mouse.up();
  await expect(getButton(page, 'Play voice note')).toHaveCount(2);
  await expect(getVisibleText(page, 'Pending')).toBeHidden();

  await setOffline(page);
  await sendText(page, "I'll scan the note when I'm up from the cellar");
  await captureScreen(page, 'team-thread', 'offline');
  await goBack(page);
  await captureScreen(page, 'team', 'offline');
});

test('team list and thread without data', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openTab(page, 'Team');
  await expect(getButton(page, /Whole shop/)).toBeVisible();
  await captureScreen(page, 'team', 'empty');
  await getButton(page, /Whole shop/).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'team-thread', 'empty');
  await getButton(page, 'Attach').click();
  await captureScreen(page, 'team-thread', 'attach');
  await getButton(page, 'Dismiss').last().click();
  await goBack(page);
  await notifyOfMissingDocument(page, shop.ben, 'teamChannel');
  await getNotificationButton(page).click();
  await captureWithText(page, 'Chat not found', 'team-thread', 'not-found');
  await goBack(page);

  await getButton(page, 'New direct chat').click();
  await page.getByPlaceholder('Search colleagues').fill('zoe');
  await captureScreen(page, 'new-chat', 'no-match');
  await page.getByPlaceholder('Search colleagues').fill('pri');
  const collectionId = 'teamChannels';
  await captureLoadStates(page, { screen: 'team-thread', collectionId }, () =>
    getButton(page, /Priya Shah/).click(),
  );

  async function restartAtTeamTab() {
    await restartWithoutMirror(page);
    await openTab(page, 'Team');
  }
  await captureLoadStates(page, { screen: 'team', collectionId }, restartAtTeamTab);
  // A user who may not list the members is signed out, so this screen has no denied state.
  await stallBackend(page);
  await restartAtTeamTab();
  await getButton(page, 'New direct chat').click();
  await captureScreen(page, 'new-chat', 'loading');
  await expireListeners(page);
  await captureWithText(page, "Couldn't load this", 'new-chat', 'error');
});

test('team of one member', async ({ shop, openApp }) => {
  for (const { id } of [shop.manager, ...shop.staff]) {
    await shop.callPlatform('member.remove', { memberId: id });
  }
  const page = await openApp(shop.owner);
  await openTab(page, 'Team');
  await getButton(page, 'New direct chat').click();
  await captureWithText(page, 'No colleagues yet', 'new-chat', 'empty');
  await goBack(page);
  await getButton(page, 'New notice').click();
  await captureWithText(page, /this shop has none yet/, 'new-notice', 'no-staff');
});

test('team list and thread on a narrow phone', async ({ shop, openApp }) => {
  await getUsers(shop.context).doc(shop.priya.id).update({ displayName: LONG_NAME });
  await seedChat(shop, {
    pair: ['ben', 'priya'],
    unreadCount: 1,
    messages: [{ author: 'priya', minutesAgo: 3, createAttachment: createVoiceNote }],
  });
  const page = await openApp(shop.ben, {
    viewport: NARROW_VIEWPORT,
    permissions: { microphone: 'granted' },
  });
  await openTab(page, 'Team');
  await expect(getButton(page, /Alexandra/)).toBeVisible();
  await captureScreen(page, 'team', 'narrow');
  await getButton(page, 'New direct chat').click();
  await captureWithText(page, 'Daniel Reyes', 'new-chat', 'narrow');
  await goBack(page);

  await openChat(page, /Alexandra/);
  await setFaults({ ...NO_FAULTS, media: 'refuse' });
  await attachFile(page, 'Choose a file', largeFile);
  await expect(getButton(page, 'Remove file')).toBeVisible();
  await captureScreen(page, 'team-thread', 'narrow');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await getButton(page, 'Record a voice note').click();
  await captureScreen(page, 'team-thread', 'failed');
  await getButton(page, 'Cancel recording').click();

  await setFaults(NO_FAULTS);
  const { content: buffer } = await createCakePhoto();
  await attachFile(page, 'Choose a photo', { name: 'cake.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Send').click();
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await shop.callPlatform('member.remove', { memberId: shop.priya.id });
  await expect(getVisibleText(page, /has left the shop/)).toBeVisible();
  await captureScreen(page, 'team-thread', 'former-colleague');
});
