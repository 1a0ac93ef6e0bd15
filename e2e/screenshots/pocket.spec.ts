import type { Page } from '@playwright/test';
import { renderText, type SampleDocument } from '../../dev/samples/renderDocument';
import { captureScreen } from '../support/captureScreen';
import { getButton, getTextbox, getVisibleText, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureHandwriting, OCR_TIMEOUT_MS, pickPhoto, scanDocument } from '../support/pocket';
import {
  expireListeners,
  NARROW_VIEWPORT,
  restoreBackend,
  setOffline,
  stallBackend,
} from '../support/states';

const OCR_URL = '**/handleOcrAction';
const MENU_LINES = ['Spring menu ideas', 'Lemon and polenta cake', 'Iced matcha with oat milk'];

test.use({ actionTimeout: OCR_TIMEOUT_MS });

const DELIVERY_NOTE: SampleDocument = {
  kind: 'deliveryNote',
  supplierName: 'Valley Dairy',
  lines: [
    { sku: 'VD-110', name: 'Clotted cream 450 g', quantity: 24, unitCost: '3.80' },
    { sku: 'VD-208', name: 'Natural yoghurt 1 kg', quantity: 3, unitCost: '5.40' },
    { sku: 'VD-315', name: 'Halloumi 250 g', quantity: 6, unitCost: '2.45' },
    { sku: 'VD-322', name: 'Mascarpone 500 g', quantity: 10, unitCost: '3.15' },
  ],
};

/** Answers in place of the engine, which finds nothing uncertain in a rendered page. */
async function answerOcr(page: Page, output: object): Promise<void> {
  await page.route(OCR_URL, route =>
    route.fulfill({
      json: { result: { output, serverTimeMs: Date.now() } },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
}

test('pocket with data', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await openTab(page, 'Pocket');
  await expect(getButton(page, /^Spring menu ideas/)).toBeVisible();
  await captureScreen(page, 'pocket', 'content');
  await setOffline(page);
  await captureScreen(page, 'pocket', 'offline');
  await setOffline(page, false);

  await getButton(page, /^Spring menu ideas/).click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await captureScreen(page, 'document', 'content');
  await getButton(page, 'Back').click();

  await scanDocument(page, DELIVERY_NOTE);
  await getButton(page, /^Match Natural/).waitFor();
  await captureScreen(page, 'intake-review', 'content');
  await getButton(page, /^Clotted cream/).click();
  await getTextbox(page, 'Quantity').fill('1,500');
  await getButton(page, 'Save line').click();
  await captureScreen(page, 'intake-line', 'error');
  await getTextbox(page, 'Quantity').fill('24');
  await getButton(page, 'Save line').click();
  await getButton(page, /^Match Natural/).click();
  await page.getByRole('searchbox', { name: 'Search by name or SKU' }).fill('vd');
  await expect(getButton(page, /^Greek yoghurt 2 kg/)).toBeVisible();
  await captureScreen(page, 'intake-match', 'content');
  await getButton(page, /^Greek yoghurt 2 kg/).click();
  await getButton(page, 'Add to stock').click();
  await expect(getVisibleText(page, /^Added to stock by/)).toBeVisible();
  await captureScreen(page, 'intake', 'content');

  await getButton(page, 'Back').click();
  await scanDocument(page, DELIVERY_NOTE);
  await getButton(page, 'Add to stock').click();
  await expect(page.getByText('Already added?')).toBeVisible();
  await captureScreen(page, 'intake-review', 'duplicate');
});

test('pocket without data', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openTab(page, 'Pocket');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'pocket', 'empty');

  const blankPhoto = await renderText([]);
  await captureHandwriting(page, blankPhoto);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'handwriting', 'error');
  await answerOcr(page, { text: MENU_LINES.join('\n'), uncertainWords: ['polenta', 'matcha'] });
  await getButton(page, 'Retry').click();
  await pickPhoto(page, 'Choose a photo', await renderText([...MENU_LINES, '', '', '', '', '']));
  await expect(page.getByText(/2 words to check/)).toBeVisible();
  await captureScreen(page, 'handwriting', 'content');
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, 'handwriting', 'narrow');
  await restoreBackend(page);
});

test('pocket while loading', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await stallBackend(page);
  await openTab(page, 'Pocket');
  await captureScreen(page, 'pocket', 'loading');
  await expireListeners(page);
  await expect(getVisibleText(page, "Couldn't load this")).toBeVisible();
  await captureScreen(page, 'pocket', 'error');

  await scanDocument(page, DELIVERY_NOTE);
  await expect(page.getByText('Reading the photo…')).toBeVisible();
  await captureScreen(page, 'intake-review', 'loading');
  await getButton(page, 'Back').click();
  await captureHandwriting(page, await renderText(MENU_LINES));
  await expect(page.getByText('Reading the page…')).toBeVisible();
  await captureScreen(page, 'handwriting', 'loading');
  await getButton(page, 'Back').click();

  await setOffline(page);
  await scanDocument(page, DELIVERY_NOTE);
  await expect(page.getByText("Couldn't read the photo")).toBeVisible();
  await captureScreen(page, 'intake-review', 'offline');
});

test('pocket on a narrow phone', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben, { viewport: NARROW_VIEWPORT });
  await answerOcr(page, {
    supplierName: 'Featherstonehaugh-Montgomery Wholesale Provisions',
    totalMinor: 123_456_789,
    lines: [
      {
        name: 'Compostable double-walled takeaway cups with lids 12 oz',
        sku: 'CUP-12OZ-DW-COMPOST',
        quantityMilli: 12_500_000,
        unitCostMinor: 129_999,
        uncertainFields: ['quantity', 'unitCost'],
      },
    ],
  });
  await openTab(page, 'Pocket');
  await scanDocument(page, DELIVERY_NOTE);
  await expect(getButton(page, /^Add as new/)).toBeVisible();
  await captureScreen(page, 'intake-review', 'narrow');
  await getButton(page, /^Compostable/).click();
  await captureScreen(page, 'intake-line', 'narrow');
  await getButton(page, 'Save line').click();
  await getButton(page, /^Add as new/).click();
  await getButton(page, 'Add to stock').click();
  await expect(getVisibleText(page, /^Added to stock by/)).toBeVisible();
  await captureScreen(page, 'intake', 'narrow');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'pocket', 'narrow');
});
