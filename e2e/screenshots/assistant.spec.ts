import { askAssistant, openTaskApprovals } from '../support/assistant';
import {
  captureContent,
  captureLargeText,
  captureLoadStates,
  captureOffline,
  captureScreen,
} from '../support/captureScreen';
import { openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { NARROW_VIEWPORT } from '../support/states';

test('assistant with content', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await openTab(page, 'Assistant');
  await captureContent(page, 'Cheapest', 'assistant');
  await captureOffline(page, 'assistant');

  for (const [state, text, expectedText] of [
    ['question', 'Leeds to Portland tomorrow', 'Portland, Maine'],
    ['no-results', 'Maine', 'No flights'],
    ['source-failure', 'to Reykjavik', 'Search failed'],
  ] as const) {
    await askAssistant(page, text);
    await expect(page.getByText(expectedText)).toBeInViewport();
    await captureScreen(page, 'assistant', state);
  }

  await openTaskApprovals(page);
  await captureContent(page, 'Tidy the Downloads folder', 'assistant-tasks');
  await captureOffline(page, 'assistant-tasks');
  await page.getByRole('button', { name: 'Reject' }).last().click();
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
  await captureScreen(page, 'assistant-tasks', 'history');
});

test('assistant without content', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openTab(page, 'Assistant');
  await expect(page.getByText('Where to?')).toBeVisible();
  await captureScreen(page, 'assistant', 'empty');
  await captureLargeText(page, 'assistant', 'empty-large-text');
  await openTaskApprovals(page);
  await expect(page.getByRole('heading', { name: 'Nothing waiting' })).toBeVisible();
  await captureScreen(page, 'assistant-tasks', 'empty');
});

test('assistant without a backend', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await captureLoadStates(page, { screen: 'assistant', collectionId: 'assistantMessages' }, () =>
    openTab(page, 'Assistant'),
  );
  await openTaskApprovals(page);
  await captureLoadStates(page, { screen: 'assistant-tasks', collectionId: 'assistantTasks' }, () =>
    page.getByRole('radio', { name: 'History' }).click(),
  );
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
  await openTab(page, 'Assistant');
  await expect(page.getByText('Where to?')).toBeVisible();
  await captureScreen(page, 'assistant', 'narrow-empty');
  await askAssistant(page, 'Heathrow to Sydney in two weeks');
  await page.getByText('£12,486.00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant', 'narrow');
  await openTaskApprovals(page);
  await captureScreen(page, 'assistant-tasks', 'narrow');
});

test("the simulator's computer", async ({ cafe, openSimulator }) => {
  const page = await openSimulator(cafe);
  await page.getByRole('tab', { name: 'Computer' }).click();
  await expect(page.getByText('Tidy the Downloads folder')).toBeVisible();
  await captureScreen(page, 'simulator', 'computer');
});
