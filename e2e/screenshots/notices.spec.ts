import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { expireListeners, NARROW_VIEWPORT, setOffline, stallBackend } from '../support/states';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

async function openNotices(page: Page) {
  await page.getByRole('tab', { name: /^Team/ }).click();
  await pressButton(page, 'See all');
}

test('notices of a staff member', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.ben);
  await expect(page.getByText('Turn on notifications')).toBeVisible();
  await captureScreen(page, 'inbox', 'notification-prompt');
  await page.getByRole('tab', { name: /^Team/ }).click();
  await expect(page.getByText('4/7 got it')).toBeVisible();
  await captureScreen(page, 'notices-section', 'staff');
  await pressButton(page, 'See all');
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText('New allergen sheet')).toBeVisible();
  await captureScreen(page, 'notices', 'history');
  await page.getByRole('radio', { name: /^Active/ }).click();
  await setOffline(page);
  await captureScreen(page, 'notices', 'offline');
  await pressButton(page, /Card reader/);
  await captureScreen(page, 'notice', 'offline');
});

test('notices of a manager', async ({ cafe, openApp, openSimulator }) => {
  const page = await openApp(cafe.manager);
  await openNotices(page);
  await expect(page.getByRole('radio', { name: 'Active · 1' })).toBeVisible();
  await captureScreen(page, 'notices', 'content');
  await pressButton(page, /Card reader/);
  await expect(page.getByText('Waiting for · 3')).toBeVisible();
  await captureScreen(page, 'notice', 'content');

  const simulator = await openSimulator(cafe);
  await simulator.getByRole('tab', { name: 'Till notices' }).click();
  await expect(simulator.getByText('4/7 got it')).toHaveCount(2);
  await captureScreen(simulator, 'simulator', 'till-notices');
});

test('notices without content', async ({ shop, openApp }) => {
  const page = await openApp(shop.manager);
  await openNotices(page);
  await expect(page.getByText('Nothing on the tills')).toBeVisible();
  await captureScreen(page, 'notices', 'empty');
  await pressButton(page, 'New notice');
  await captureScreen(page, 'new-notice', 'empty');
  await pressButton(page, 'Post notice');
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await captureScreen(page, 'new-notice', 'invalid');
  await pressButton(page, 'Back');

  await stallBackend(page);
  await page.getByRole('radio', { name: 'History' }).click();
  await captureScreen(page, 'notices', 'loading');
  await expireListeners(page);
  await expect(page.getByRole('heading', { name: "Couldn't load this" })).toBeVisible();
  await captureScreen(page, 'notices', 'error');
});

test('notices on a narrow phone', async ({ shop, openApp }) => {
  const title = 'The walk-in refrigerator thermostat is being replaced on Wednesday afternoon';
  const page = await openApp(shop.manager, { viewport: NARROW_VIEWPORT });
  await captureScreen(page, 'inbox', 'narrow-off-duty');
  await openNotices(page);
  await pressButton(page, 'New notice');
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Details', { exact: true }).fill('Move the milk upstairs. '.repeat(12));
  await captureScreen(page, 'new-notice', 'narrow');
  await pressButton(page, 'Post notice');
  await pressButton(page, title);
  await captureScreen(page, 'notice', 'narrow');

  const staffPage = await openApp(shop.ben, { viewport: NARROW_VIEWPORT });
  await staffPage.getByRole('tab', { name: /^Team/ }).click();
  await expect(staffPage.getByText('0/3 got it')).toBeVisible();
  await captureScreen(staffPage, 'notices-section', 'narrow');
});
