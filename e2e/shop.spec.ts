import { getBookings } from '../functions/src/shop/bookings/changeBooking';
import { getButton, getTextbox, getVisibleText, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  answerBiometricPrompt,
  createBooking,
  getCafeDate,
  openShopSection,
  pickValue,
  requestRefund,
} from './support/shopTab';

test('acceptance check 1: a manager has the Shop tab until they are demoted', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(shop.manager);
  await openShopSection(page, 'Bookings');
  await getButton(page, 'New booking').click();
  await getTextbox(page, 'Customer').fill('Grace Miller');

  const { id, email, displayName } = shop.manager;
  await shop.callPlatform('member.upsert', { memberId: id, email, displayName, role: 'staff' });

  await expect(page.getByRole('heading', { name: 'Inbox', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Shop' })).toHaveCount(0);
  await expect(getButton(page, 'Save booking')).toHaveCount(0);
});

test('acceptance check 9: a refund stays pending until the biometric check succeeds', async ({
  shop,
  openApp,
}) => {
  const approvalId = await requestRefund(shop, 1200);
  const getStatus = () => shop.queryPlatform('till_approval.get', { approvalId });
  const page = await openApp(shop.manager);
  await openShopSection(page, 'Approvals');
  await getButton(page, /Refund · £12.00/).click();

  await getButton(page, 'Approve').click();
  await answerBiometricPrompt(page, 'No match');
  await expect(page.getByText(/couldn't confirm it's you/)).toBeVisible();
  expect(await getStatus()).toMatchObject({ state: 'pending' });

  await getButton(page, 'Approve').click();
  await answerBiometricPrompt(page, 'Match');
  await expect(page.getByText('You approved this request')).toBeVisible();
  await expect
    .poll(() => shop.listEvents('till_approval.resolved'))
    .toMatchObject([{ approvalId, state: 'approved', decidedBy: shop.manager.id }]);
});

test('acceptance check 10: a booking cannot be moved to yesterday', async ({ shop, openApp }) => {
  const { bookingId } = await createBooking(shop, 'Sam Patel');
  const page = await openApp(shop.manager);
  await openShopSection(page, 'Bookings');
  await pickValue(page, 'Choose a day', getCafeDate(1));
  await getButton(page, /Sam Patel/).click();

  await pickValue(page, /^Date/, getCafeDate(-1));
  await getButton(page, 'Save booking').click();

  await expect(getVisibleText(page, "The start time can't be in the past.")).toBeVisible();
  const stored = await getBookings(shop.context).doc(bookingId).get();
  expect(stored.data()).toMatchObject({ date: getCafeDate(1), version: 1 });
});

test('a new booking reaches the platform', async ({ shop, openApp }) => {
  const page = await openApp(shop.owner);
  await openShopSection(page, 'Bookings');
  await getButton(page, 'New booking').click();
  await getTextbox(page, 'Customer').fill('Grace Miller');
  await pickValue(page, /^Date/, getCafeDate(9));
  await pickValue(page, /^Start time/, '10:30');
  await getButton(page, 'Save booking').click();

  await expect(getButton(page, /10:30, Grace Miller/)).toBeVisible();
  await expect
    .poll(() => shop.listEvents('booking.changed'))
    .toMatchObject([{ customerName: 'Grace Miller', version: 1 }]);
});

test('a sale on the till updates the takings on screen', async ({
  shop,
  openApp,
  openSimulator,
}) => {
  const page = await openApp(shop.owner);
  await openTab(page, 'Shop');
  await expect(getVisibleText(page, 'No sales yet today')).toBeVisible();

  const simulator = await openSimulator(shop);
  await simulator.getByRole('tab', { name: 'Till', exact: true }).click();
  await getButton(simulator, 'Flat white').click();
  await getButton(simulator, 'Charge £3.60').click();

  await expect(getVisibleText(page, 'Takings today · 1 receipt')).toBeVisible();
  await getButton(page, /#10501/).click();
  await expect(getVisibleText(page, '1 × Flat white')).toBeVisible();
});
