import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getBusinessPath } from '../contracts/paths';
import { renderText, type SampleDocument } from '../dev/samples/renderDocument';
import { getDocuments } from '../functions/src/pocket/collections';
import { readDocxParagraphs } from '../test/support/readDocx';
import { getButton, getTextbox, getVisibleText, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { scanHandwriting, OCR_TIMEOUT_MS, readQuantities, scanDocument } from './support/pocket';
import { openShopSection } from './support/shopTab';

test.use({ actionTimeout: OCR_TIMEOUT_MS });

const DELIVERY_NOTE: SampleDocument = {
  kind: 'deliveryNote',
  supplierName: 'Valley Dairy',
  lines: [
    { sku: 'MLK-200', name: 'Whole milk', quantity: 24, unitCost: '1.15' },
    { sku: 'BUT-250', name: 'Salted butter', quantity: 10, unitCost: '2.05' },
  ],
};

const RECEIPT: SampleDocument = {
  kind: 'receipt',
  supplierName: 'Market Stores',
  lines: [
    { name: 'Caster sugar', quantity: 3, unitCost: '1.20' },
    { name: 'Paper napkins', quantity: 2, unitCost: '2.75' },
  ],
};

/** Lets the server handle the next postIntake, and then drops its response. */
async function dropNextPostResponse(page: Page): Promise<void> {
  let isDropped = false;
  await page.route('**/handlePocketAction', async route => {
    if (isDropped || !route.request().postData()?.includes('"postIntake"')) {
      return route.continue();
    }
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}

async function openEditor(page: Page): Promise<void> {
  await openTab(page, 'Pocket');
  await scanHandwriting(page, await renderText(['Spring menu', 'Lemon cake on Fridays']));
  await expect(getTextbox(page, 'Text')).toHaveValue('Lemon cake on Fridays', {
    timeout: OCR_TIMEOUT_MS,
  });
}

test('acceptance check 6: a scanned note with 2 lines adds both as new items, once', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(shop.manager);
  await openTab(page, 'Pocket');
  await scanDocument(page, DELIVERY_NOTE);
  await getButton(page, 'Add as new: Whole milk').click();
  await getButton(page, 'Add as new: Salted butter').click();

  await dropNextPostResponse(page);
  await getButton(page, 'Add to stock').click();
  await expect(page.getByText(/can't be reached/)).toBeVisible();
  await getButton(page, 'Add to stock').click();
  await expect(page.getByText(/Nothing new was added/)).toBeVisible();

  await getButton(page, 'Back').click();
  await openShopSection(page, 'Stock');
  for (const { name, quantity } of DELIVERY_NOTE.lines) {
    await page.getByRole('searchbox', { name: 'Search by name or SKU' }).fill(name);
    await expect(getVisibleText(page, /^(Whole milk|Salted butter)$/)).toHaveText([name]);
    await expect(getVisibleText(page, String(quantity))).toBeVisible();
  }
  await expect.poll(() => shop.listEvents('stock_intake.posted')).toHaveLength(1);
});

test('a scanned receipt adds its items to stock', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openTab(page, 'Pocket');
  await scanDocument(page, RECEIPT);
  await getButton(page, 'Add all as new').click();
  await getButton(page, 'Add to stock').click();

  await expect(page.getByText('Added to stock by Ben Okafor')).toBeVisible();
  expect(await readQuantities(shop)).toEqual({ 'Caster sugar': 3000, 'Paper napkins': 2000 });
});

test('a second scan of a note is matched and asks "Already added?"', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openTab(page, 'Pocket');
  await scanDocument(page, DELIVERY_NOTE);
  await getButton(page, 'Add all as new').click();
  await getButton(page, 'Add to stock').click();
  await expect(page.getByText('Added to stock by Ben Okafor')).toBeVisible();
  await getButton(page, 'Back').click();

  await scanDocument(page, DELIVERY_NOTE);
  await getButton(page, 'Add to stock').click();
  await expect(page.getByText('Already added?')).toBeVisible();
  await getButton(page, "Don't add").click();
  expect(await readQuantities(shop)).toEqual({ 'Whole milk': 24_000, 'Salted butter': 10_000 });
});

test('acceptance check 8: backing out of edited handwriting stores nothing', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(shop.ben);
  await openEditor(page);
  await getTextbox(page, 'Text').fill('Lemon cake every day');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  expect((await getDocuments(shop.context).get()).size).toBe(0);
  expect(await shop.context.mediaStore.listKeys(getBusinessPath(shop.businessId))).toEqual([]);
});

test('saved handwriting is shared as a .docx', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openEditor(page);
  await getButton(page, 'Save as document').click();
  await getButton(page, /^Spring menu/).click();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  const docx = await readFile(await (await downloadEvent).path());
  expect(readDocxParagraphs(docx)).toEqual(['Spring menu', 'Lemon cake on Fridays']);
});
