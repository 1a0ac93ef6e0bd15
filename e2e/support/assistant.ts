import type { Page } from '@playwright/test';

export async function askAssistant(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Ask about flights' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}
