import { renderText, type SampleDocument } from '../../dev/samples/renderDocument';
import { seedPocket } from '../../dev/seed/pocket';
import { getDocuments } from '../../functions/src/pocket/collections';
import {
  captureContent,
  captureLoadStates,
  captureNarrow,
  captureOffline,
  captureScreen,
  captureWithText,
} from '../support/captureScreen';
import { getButton, getTextbox, getVisibleText, goBack, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  scanHandwriting,
  OCR_TIMEOUT_MS,
  openSavedItem,
  pickPhoto,
  scanDocument,
  stubOcrOutput,
} from '../support/pocket';
import {
  failActions,
  NARROW_VIEWPORT,
  restoreBackend,
  setOffline,
  stallBackend,
} from '../support/states';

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

test('pocket with data', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await openTab(page, 'Pocket');
  await captureContent(page, 'Spring menu ideas', 'pocket');
  await captureOffline(page, 'pocket');

  await getButton(page, /^Spring menu ideas/).click();
  await captureContent(page, 'Share', 'document');
  await captureOffline(page, 'document');
  const documentRef = getDocuments(cafe.context).doc('spring-menu');
  await documentRef.update({
    title: 'Allergen changes for the Featherstonehaugh-Montgomery wedding',
  });
  await expect(getVisibleText(page, /^Allergen changes/)).toBeVisible();
  await captureNarrow(page, 'document');
  await documentRef.delete();
  await captureWithText(page, 'Document not found', 'document', 'empty');
  await goBack(page);

  await scanDocument(page, DELIVERY_NOTE);
  await getButton(page, /^Match Natural/).waitFor();
  await captureContent(page, 'Add to stock', 'intake-review');
  await getButton(page, /^Clotted cream/).click();
  await captureContent(page, 'Edit line', 'intake-line');
  await getTextbox(page, 'Quantity').fill('1,500');
  await getButton(page, 'Save line').click();
  await captureScreen(page, 'intake-line', 'error');
  await getTextbox(page, 'Quantity').fill('24');
  await getButton(page, 'Save line').click();
  await getButton(page, /^Match Natural/).click();
  const searchField = page.getByRole('searchbox', { name: 'Search by name or SKU' });
  await searchField.fill('saffron');
  await captureWithText(page, 'No item found', 'intake-match', 'empty');
  await page.route('**/handlePocketAction', () => {});
  await searchField.fill('cream');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'intake-match', 'loading');
  await failActions(page);
  await searchField.fill('milk');
  await captureWithText(page, "Couldn't load this", 'intake-match', 'error');
  await restoreBackend(page);
  await searchField.fill('vd');
  await captureContent(page, 'Greek yoghurt 2 kg', 'intake-match');
  await captureNarrow(page, 'intake-match');
  await getButton(page, /^Greek yoghurt 2 kg/).click();
  await getButton(page, 'Add to stock').click();
  await captureContent(page, /^Added to stock by/, 'intake');
  await captureOffline(page, 'intake');

  await goBack(page);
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
  await pickPhoto(page, 'Scan a saved photo', blankPhoto);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'intake-review', 'error');
  await goBack(page);
  await scanHandwriting(page, blankPhoto);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'handwriting', 'error');
  await stubOcrOutput(page, { text: MENU_LINES.join('\n'), uncertainWords: ['polenta', 'matcha'] });
  await getButton(page, 'Retry').click();
  await pickPhoto(page, 'Choose a photo', await renderText([...MENU_LINES, '', '', '', '', '']));
  await captureContent(page, /2 words to check/, 'handwriting');
  await captureNarrow(page, 'handwriting');
  await restoreBackend(page);
});

test('pocket without a backend', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await captureLoadStates(page, { screen: 'pocket', collectionId: 'stockIntakes' }, () =>
    openTab(page, 'Pocket'),
  );
});

test('photos that are being read', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openTab(page, 'Pocket');
  await stallBackend(page);
  await scanDocument(page, DELIVERY_NOTE);
  await expect(page.getByText('Reading the photo…')).toBeVisible();
  await captureScreen(page, 'intake-review', 'loading');
  await goBack(page);
  await scanHandwriting(page, await renderText(MENU_LINES));
  await expect(page.getByText('Reading the page…')).toBeVisible();
  await captureScreen(page, 'handwriting', 'loading');
  await goBack(page);

  await setOffline(page);
  await scanDocument(page, DELIVERY_NOTE);
  await expect(page.getByText("Couldn't read the photo")).toBeVisible();
  await captureScreen(page, 'intake-review', 'offline');
  await goBack(page);
  await scanHandwriting(page, await renderText(MENU_LINES));
  await captureWithText(page, "Couldn't read the page", 'handwriting', 'offline');
});

for (const [screen, collectionId, title] of [
  ['intake', 'stockIntakes', /^Valley Dairy/],
  ['document', 'documents', /^Spring menu/],
] as const) {
  test(`a saved ${screen} that does not load`, async ({ shop, openApp }) => {
    await seedPocket(shop);
    const page = await openApp(shop.owner);
    await openTab(page, 'Pocket');
    await expect(getButton(page, title)).toBeVisible();
    await captureLoadStates(page, { screen, collectionId }, () => openSavedItem(page, title));
  });
}

test('pocket on a narrow phone', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben, { viewport: NARROW_VIEWPORT });
  await stubOcrOutput(page, {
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
  await goBack(page);
  await captureScreen(page, 'pocket', 'narrow');
});
