import {
  captureContent,
  captureLargeText,
  captureLoadStates,
  captureOffline,
  captureScreen,
  captureWithText,
} from '../support/captureScreen';
import { getButton, getTextbox, getVisibleText, goBack, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureNotificationTarget } from '../support/notifications';
import { NARROW_VIEWPORT, setOffline } from '../support/states';
import { openNotices } from '../support/team';

test('notices of a staff member', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.ben);
  await captureWithText(page, 'Turn on notifications', 'inbox', 'notification-prompt');
  await openTab(page, 'Team');
  await captureWithText(page, '4/7 got it', 'team', 'staff');
  await captureLargeText(page, 'team', 'staff-large-text');
  await getButton(page, 'See all').click();
  await captureOffline(page, 'notices');
  await page.getByRole('radio', { name: 'History' }).click();
  await captureWithText(page, 'New allergen sheet', 'notices', 'history');
  await captureLargeText(page, 'notices');
  await page.getByRole('radio', { name: /^Active/ }).click();
  await getButton(page, /Card reader/).click();
  await captureOffline(page, 'notice');
});

test('notices of a manager', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.manager);
  await openNotices(page);
  await captureWithText(page, 'Active · 1', 'notices', 'content');
  await getButton(page, /Card reader/).click();
  await captureContent(page, 'Waiting for · 3', 'notice');
});

test('notices without data', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await openNotices(page);
  await captureWithText(page, 'Nothing on the tills', 'notices', 'empty');
  const collectionId = 'notices';
  await captureNotificationTarget(page, shop.manager, {
    type: 'notice',
    screen: 'notice',
    collectionId,
  });
  await goBack(page);
  await captureLoadStates(page, { screen: 'notices', collectionId }, () =>
    page.getByRole('radio', { name: 'History' }).click(),
  );
});

test('new notice', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await openTab(page, 'Team');
  await getButton(page, 'New notice').click();
  await captureWithText(page, 'For 3 staff members.', 'new-notice', 'empty');
  await getButton(page, 'Post notice').click();
  await captureWithText(page, 'Enter a title.', 'new-notice', 'invalid');
  await getTextbox(page, 'Title').fill('Fridge door');
  await getTextbox(page, 'Details').fill('The seal is loose, so push it shut until Friday.');
  await captureScreen(page, 'new-notice', 'content');
  await captureLargeText(page, 'new-notice');
  await setOffline(page);
  await getButton(page, 'Post notice').click();
  await captureWithText(page, "You're offline", 'new-notice', 'offline');
});

test('notices on a narrow phone', async ({ shop, openApp }) => {
  const title = 'The walk-in refrigerator thermostat is being replaced on Wednesday afternoon';
  const page = await openApp(shop.manager, { viewport: NARROW_VIEWPORT });
  await openNotices(page);
  await getButton(page, 'New notice').click();
  await getTextbox(page, 'Title').fill(title);
  await getTextbox(page, 'Details').fill('Move the milk upstairs. '.repeat(12));
  await captureScreen(page, 'new-notice', 'narrow');
  await getButton(page, 'Post notice').click();
  await expect(getVisibleText(page, 'Notice posted')).toBeVisible();

  const staffPage = await openApp(shop.ben, { viewport: NARROW_VIEWPORT });
  await openTab(staffPage, 'Team');
  await captureWithText(staffPage, '0/3 got it', 'team', 'notice-narrow');
  await getButton(staffPage, 'See all').click();
  await captureWithText(staffPage, 'Active · 1', 'notices', 'narrow');
  await getButton(staffPage, /thermostat/).click();
  await captureWithText(staffPage, 'On the tills', 'notice', 'narrow');
});
