import { seedAccount } from '../../dev/seed/account';
import { createCakePhoto, createVoiceNote } from '../../dev/seed/data/teamAttachments';
import { seedNotices } from '../../dev/seed/notices';
import { seedChat, seedTeam } from '../../dev/seed/team';
import { setFaults } from '../../dev/simulator/client';
import { NO_FAULTS } from '../../dev/simulator/models';
import { getUsers } from '../../functions/src/account/collections';
import { captureScreen } from '../support/captureScreen';
import { getButton, getVisibleText, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { expireListeners, NARROW_VIEWPORT, setOffline, stallBackend } from '../support/states';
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
  await getButton(page, 'New direct chat').click();
  await captureScreen(page, 'new-chat', 'content');
  await getButton(page, 'Back').click();

  await getButton(page, /Whole shop/).click();
  await expect(getVisibleText(page, 'New messages')).toBeVisible();
  await getButton(page, 'Open photo').waitFor();
  await captureScreen(page, 'team-thread', 'content');
  await sendText(page, 'Thanks Ben');
  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  await holdRecordButton(page);
  await captureScreen(page, 'team-thread', 'recording');
  await page.mouse.up();
  await expect(getButton(page, 'Play voice note')).toHaveCount(2);
  await expect(getVisibleText(page, 'Pending')).toBeHidden();

  await setOffline(page);
  await sendText(page, "I'll scan the note when I'm up from the cellar");
  await captureScreen(page, 'team-thread', 'offline');
  await getButton(page, 'Back').click();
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
  await getButton(page, 'Back').click();

  await getButton(page, 'New direct chat').click();
  await page.getByPlaceholder('Search colleagues').fill('zoe');
  await captureScreen(page, 'new-chat', 'empty');
  await page.getByPlaceholder('Search colleagues').fill('pri');
  await stallBackend(page);
  await getButton(page, /Priya Shah/).click();
  await captureScreen(page, 'team-thread', 'loading');
  await expireListeners(page);
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(page, 'team-thread', 'error');
});

test('team list and thread on a narrow phone', async ({ shop, openApp }) => {
  const displayName = 'Alexandra Featherstonehaugh-Montgomery';
  await getUsers(shop.context).doc(shop.priya.id).update({ displayName });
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
