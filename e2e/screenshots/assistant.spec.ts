import type { Page } from '@playwright/test';
import { askAssistant } from '../support/assistant';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { expireListeners, NARROW_VIEWPORT, setOffline, stallBackend } from '../support/states';

function openTab(page: Page) {
  return page.getByRole('tab', { name: /^Assistant/ }).click();
}

function openTasks(page: Page) {
  return page.getByRole('button', { name: /Task approvals/ }).click();
}

test('assistant with content', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await openTab(page);
  await expect(page.getByText('Cheapest')).toBeVisible();
  await captureScreen(page, 'assistant', 'content');

  for (const [state, text, expectedText] of [
    ['question', 'Leeds to Portland tomorrow', 'Portland, Maine'],
    ['no-results', 'Maine', 'No flights'],
    ['source-failure', 'to Reykjavik', 'Search failed'],
  ] as const) {
    await askAssistant(page, text);
    await expect(page.getByText(expectedText)).toBeInViewport();
    await captureScreen(page, 'assistant', state);
  }

  await openTasks(page);
  await expect(page.getByText('Tidy the Downloads folder')).toBeVisible();
  await captureScreen(page, 'assistant-tasks', 'content');
  await page.getByRole('button', { name: 'Reject' }).last().click();
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
  await captureScreen(page, 'assistant-tasks', 'history');
  await setOffline(page);
  await captureScreen(page, 'assistant-tasks', 'offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'assistant', 'offline');
});

test('assistant without content', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openTab(page);
  await expect(page.getByText('Where to?')).toBeVisible();
  await captureScreen(page, 'assistant', 'empty');
  await openTasks(page);
  await expect(page.getByRole('heading', { name: 'Nothing waiting' })).toBeVisible();
  await captureScreen(page, 'assistant-tasks', 'empty');
});

test('assistant without a backend', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await stallBackend(page);
  await openTab(page);
  await captureScreen(page, 'assistant', 'loading');
  await expireListeners(page);
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(page, 'assistant', 'error');
  await openTasks(page);
  await page.getByRole('radio', { name: 'History' }).click();
  await captureScreen(page, 'assistant-tasks', 'loading');
  await expireListeners(page);
  await expect(page.getByRole('heading', { name: "Couldn't load this" })).toBeVisible();
  await captureScreen(page, 'assistant-tasks', 'error');
});

test('assistant on a narrow phone', async ({ shop, openApp }) => {
  await shop.callPlatform('assistant_task.propose', {
    memberId: shop.ben.id,
    taskId: 'long',
    computerName: "Maximiliana Featherstonehaugh's upstairs office desktop",
    description: 'Archive the supplier statements of the last financial year',
    action: `Move 1,284 files to Documents/${'supplier-statements-'.repeat(3)}archive`,
  });
  const page = await openApp(shop.ben, { viewport: NARROW_VIEWPORT });
  await openTab(page);
  await expect(page.getByText('Where to?')).toBeVisible();
  await captureScreen(page, 'assistant', 'narrow-empty');
  await askAssistant(page, 'Heathrow to Sydney in two weeks');
  await page.getByText('£12,486.00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant', 'narrow');
  await openTasks(page);
  await captureScreen(page, 'assistant-tasks', 'narrow');
});

test("the simulator's computer", async ({ cafe, openSimulator }) => {
  const page = await openSimulator(cafe);
  await page.getByRole('tab', { name: 'Computer' }).click();
  await expect(page.getByText('Tidy the Downloads folder')).toBeVisible();
  await captureScreen(page, 'simulator', 'computer');
});
