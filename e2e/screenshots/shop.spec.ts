import {
  captureContent,
  captureLargeText,
  captureLoadStates,
  captureOffline,
  captureScreen,
  captureWithText,
} from '../support/captureScreen';
import { getButton, getTextbox, getVisibleText, goBack, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { restartWithoutMirror } from '../support/mirror';
import { captureNotificationTarget } from '../support/notifications';
import {
  answerBiometricPrompt,
  createBooking,
  getCafeDate,
  openShopSection,
  pickValue,
  requestRefund,
} from '../support/shopTab';
import {
  denyActions,
  denyReads,
  failActions,
  LONG_NAME,
  NARROW_VIEWPORT,
  stallBackend,
} from '../support/states';

test('takings', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await openTab(page, 'Shop');
  await captureContent(page, '#10486', 'shop-today');
  await captureOffline(page, 'shop-today');
  await getButton(page, /#10486/).click();
  await captureContent(page, 'Total', 'shop-receipt');
  await captureOffline(page, 'shop-receipt');
  await goBack(page);

  // Only a receipt beyond the list's first page has to load.
  const olderReceipt = getButton(page, /#104[0-4]\d/).first();
  await getVisibleText(page, 'Receipts').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(olderReceipt).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureLoadStates(page, { screen: 'shop-receipt', collectionId: 'receipts' }, () =>
    olderReceipt.click(),
  );
});

test('stock', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await openShopSection(page, 'Stock');
  await captureContent(page, 'Almond croissant', 'shop-stock');
  await captureOffline(page, 'shop-stock');
  await page.getByRole('searchbox', { name: 'Search by name or SKU' }).fill('saffron');
  await captureWithText(page, 'No item found', 'shop-stock', 'no-match');
});

test('bookings', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await openShopSection(page, 'Bookings');
  await captureContent(page, 'Lucy Chen', 'shop-bookings');
  await captureOffline(page, 'shop-bookings');
  await getButton(page, 'New booking').click();
  await captureWithText(page, 'Party size', 'shop-booking', 'empty');
  await goBack(page);
  await getButton(page, /Nina Rossi/).click();
  await captureWithText(page, 'Party size', 'shop-booking', 'cancelled');
  await goBack(page);
  await getButton(page, /Lucy Chen/).click();
  await captureContent(page, 'Party size', 'shop-booking');
  await captureOffline(page, 'shop-booking');

  await getTextbox(page, 'Party size').fill('51');
  await pickValue(page, /^Date/, getCafeDate(-1));
  await getButton(page, 'Save booking').click();
  await captureWithText(page, 'A party has 1 to 50 people.', 'shop-booking', 'invalid');
  await getTextbox(page, 'Party size').fill('6');
  await pickValue(page, /^Date/, getCafeDate(1));
  await pickValue(page, /^Start time/, '12:30');
  await getButton(page, 'Save booking').click();
  await captureWithText(page, 'That time is taken', 'shop-booking', 'clash');
  await captureLargeText(page, 'shop-booking', 'clash-large-text');
  await getButton(page, 'Choose another time').click();
  await denyReads(page, 'bookings');
  await captureWithText(page, 'No access', 'shop-booking', 'permission-denied');
});

test('approvals', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await openShopSection(page, 'Approvals');
  await captureContent(page, 'History', 'shop-approvals');
  await captureOffline(page, 'shop-approvals');
  await getButton(page, /Refund · £12.00/).click();
  await captureContent(page, 'Asked by', 'shop-approval');
  await captureOffline(page, 'shop-approval');
  await getButton(page, 'Approve').click();
  await answerBiometricPrompt(page, 'No match');
  await captureWithText(page, /couldn't confirm/, 'shop-approval', 'biometric-failed');
  await captureLargeText(page, 'shop-approval', 'biometric-failed-large-text');
  await getButton(page, 'Approve').click();
  await answerBiometricPrompt(page, 'Match');
  await captureWithText(page, 'You approved this request', 'shop-approval', 'approved');
  await getButton(page, 'Done').click();
  await getButton(page, /Expired/).click();
  await captureWithText(page, 'No longer pending', 'shop-approval', 'expired');
});

test('shop without data', async ({ shop, openApp }) => {
  const page = await openApp(shop.owner);
  await openTab(page, 'Shop');
  await captureWithText(page, 'No sales yet today', 'shop-today', 'empty');
  await openShopSection(page, 'Stock');
  await captureWithText(page, 'No stock yet', 'shop-stock', 'empty');
  await openShopSection(page, 'Approvals');
  await captureWithText(page, 'No till requests yet', 'shop-approvals', 'empty');
  await openShopSection(page, 'Bookings');
  await captureWithText(page, 'No bookings on this day', 'shop-bookings', 'empty');

  await captureNotificationTarget(page, shop.owner, {
    type: 'tillApproval',
    screen: 'shop-approval',
    collectionId: 'tillApprovals',
  });
  const collectionIdsBySection = {
    Approvals: 'tillApprovals',
    Bookings: 'bookings',
    Stock: 'stockItems',
  };
  for (const [section, collectionId] of Object.entries(collectionIdsBySection)) {
    await captureLoadStates(
      page,
      { screen: `shop-${section.toLowerCase()}`, collectionId },
      async () => {
        await restartWithoutMirror(page);
        await openShopSection(page, section);
      },
    );
  }

  await stallBackend(page);
  await openShopSection(page, 'Today');
  await getButton(page, 'Previous day').click();
  await captureScreen(page, 'shop-today', 'loading');
  await failActions(page);
  await getButton(page, 'Previous day').click();
  await captureWithText(page, "Couldn't load this", 'shop-today', 'error');
  await denyActions(page);
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'No access', 'shop-today', 'permission-denied');
});

test('shop on a narrow phone', async ({ shop, openApp }) => {
  const name = 'Three-tier wedding cake with sugar flowers and delivery';
  const receipts = (['card', 'cash', 'other'] as const).map((paymentType, index) => ({
    receiptId: paymentType,
    number: `2027-00012345${index}`,
    totalMinor: 123_456_789,
    currency: 'GBP',
    paymentType,
    createdAt: new Date().toISOString(),
    lines: [{ name, quantity: 1.125, priceMinor: 123_456_789 }],
  }));
  await shop.callPlatform('receipts.create', { receipts });
  const item = {
    itemId: 'cake',
    sku: 'CAKE-WEDDING-3T-000142',
    name,
    quantity: 123456.789,
    unit: 'kg',
  };
  await shop.callPlatform('stock_items.upsert', { items: [item] });
  const booking = await createBooking(shop, LONG_NAME, name);
  await requestRefund(shop, 123_456_789, name);

  const page = await openApp(shop.owner, { viewport: NARROW_VIEWPORT });
  await openTab(page, 'Shop');
  await captureWithText(page, '£3,703,703.67', 'shop-today', 'narrow');
  await getButton(page, /#2027/).first().click();
  await captureWithText(page, 'Sale', 'shop-receipt', 'narrow');
  await goBack(page);
  await openShopSection(page, 'Stock');
  await captureWithText(page, name, 'shop-stock', 'narrow');
  await openShopSection(page, 'Approvals');
  await captureWithText(page, 'Waiting', 'shop-approvals', 'narrow');
  await getButton(page, /Refund · /).click();
  await captureWithText(page, 'Asked by', 'shop-approval', 'narrow');
  await goBack(page);
  await openShopSection(page, 'Bookings');
  await pickValue(page, 'Choose a day', getCafeDate(1));
  await captureWithText(page, LONG_NAME, 'shop-bookings', 'narrow');
  await getButton(page, /Alexandra/).click();
  await captureWithText(page, 'Party size', 'shop-booking', 'narrow');
  await getTextbox(page, 'Party size').fill('8');
  await shop.callPlatform('booking.upsert', { ...booking, version: 1, durationMin: 90 });
  await getButton(page, 'Save booking').click();
  await captureWithText(page, 'This booking has changed', 'shop-booking', 'changed');
});
