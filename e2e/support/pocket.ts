import type { Page } from '@playwright/test';
import { renderDocument, type SampleDocument } from '../../dev/samples/renderDocument';
import { listData } from '../../functions/src/database/documents';
import { getStockItems } from '../../functions/src/shop/stock/stockItems';
import { getButton, openTab } from './controls';
import type { TestShop } from './testShop';

/** The OCR function's own timeout. Its first call also loads the engine. */
export const OCR_TIMEOUT_MS = 60_000;

const OCR_URL = '**/handleOcrAction';

/** Opens the row of Pocket's Recent list whose title matches `title`. */
export async function openSavedItem(page: Page, title: RegExp): Promise<void> {
  await openTab(page, 'Pocket');
  await getButton(page, title).click();
}

/** Makes the OCR actions return `output` without running the engine. */
export async function stubOcrOutput(page: Page, output: object): Promise<void> {
  await page.route(OCR_URL, route =>
    route.fulfill({
      json: { result: { output, serverTimeMs: Date.now() } },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
}

/** Taps the button that opens the picker, and picks the JPEG `buffer`. */
export async function pickPhoto(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer });
}

export async function scanDocument(page: Page, sample: SampleDocument): Promise<void> {
  await pickPhoto(page, 'Scan a saved photo', await renderDocument(sample));
}

export async function scanHandwriting(page: Page, buffer: Buffer): Promise<void> {
  await getButton(page, /^Handwriting/).click();
  await pickPhoto(page, 'Choose a photo', buffer);
}

/** Returns the thousandths on hand, by item name. */
export async function readQuantities({ context }: TestShop): Promise<Record<string, number>> {
  const items = listData(await getStockItems(context).get());
  return Object.fromEntries(items.map(item => [item.name, item.quantityMilli]));
}
