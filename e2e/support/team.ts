import type { Page } from '@playwright/test';
import { getButton, getTextbox, openTab } from './controls';

export async function openChat(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Team');
  await getButton(page, name).click();
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getTextbox(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

export async function attachFile(
  page: Page,
  option: 'Choose a photo' | 'Choose a file',
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, option).click();
  await (await fileChooser).setFiles(file);
}

/** Presses the record button until the timer shows one second. The caller releases the mouse. */
export async function holdRecordButton(page: Page): Promise<void> {
  await getButton(page, 'Record a voice note').hover();
  await page.mouse.down();
  await page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
}

export async function openNotices(page: Page): Promise<void> {
  await openTab(page, 'Team');
  await getButton(page, 'See all').click();
}
