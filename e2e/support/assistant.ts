import type { Page } from '@playwright/test';
import { getButton, openTab } from './controls';

export async function askAssistant(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Ask about flights' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

export async function openTaskApprovals(page: Page): Promise<void> {
  await openTab(page, 'Assistant');
  await getButton(page, /^Task approvals/).click();
}
