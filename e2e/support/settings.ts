import type { Page } from '@playwright/test';
import { getButton } from './controls';

export async function openSettings(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
}

/** Opens Settings and taps the row `rowName`. */
export async function openSetting(page: Page, rowName: string | RegExp): Promise<void> {
  await openSettings(page);
  await getButton(page, rowName).click();
}

export async function submitDeletionForm(page: Page, password: string): Promise<void> {
  await page.getByLabel('Your password', { exact: true }).fill(password);
  await getButton(page, /^Delete (everything|my account)$/).click();
}
