import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { NARROW_VIEWPORT } from '../support/states';

test('settings and deletion', async ({ shop, openApp }) => {
  const page = await openApp(shop.owner);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings', 'content');
  for (const [row, screen] of [
    ['Profile', 'profile'],
    [/^Notifications/, 'notification-settings'],
  ] as const) {
    await getButton(page, row).click();
    await captureScreen(page, screen, 'content');
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out', 'content');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account', 'content');
  await page.getByLabel('Your password', { exact: true }).fill(shop.owner.password);
  await getButton(page, 'Delete everything').click();
  await expect(getButton(page, 'Cancel deletion')).toBeVisible();
  await captureScreen(page, 'settings', 'deletion');
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, 'settings', 'narrow');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'inbox', 'deletion');
});
