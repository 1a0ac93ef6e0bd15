import { answerCall, openOnDutyPhone, placeCall } from '../support/calls';
import {
  captureContent,
  captureLargeText,
  captureNarrow,
  captureScreen,
  captureWithText,
} from '../support/captureScreen';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { failActions, NARROW_VIEWPORT, setOffline } from '../support/states';
import { putRingingCall, suspendCallTimeouts } from '../support/staticCalls';

test('incoming call', async ({ shop, openApp }) => {
  const phone = await openOnDutyPhone(openApp, shop.ben, {
    permissions: { microphone: 'blocked', notifications: 'granted' },
  });
  await suspendCallTimeouts(phone);
  const firstCall = await putRingingCall(shop, 'first');
  await captureContent(phone, 'So far', 'incoming-call');

  await getButton(phone, 'Answer').click();
  await captureWithText(phone, 'Enable in Settings', 'incoming-call', 'permission-denied');
  await captureNarrow(phone, 'incoming-call', 'narrow-permission-denied');
  await getButton(phone, 'Enable in Settings').click();

  await firstCall.update({ state: 'active', answeredBy: shop.priya.id, peerId: 'other' });
  await captureWithText(phone, 'Priya Shah took the call.', 'call-ended', 'answered-by-colleague');
  await captureLargeText(phone, 'call-ended');

  const secondCall = await putRingingCall(shop, 'second');
  await secondCall.update({ summary: '' });
  await expect(getButton(phone, 'Answer')).toBeVisible();
  await secondCall.update({ state: 'missed', endReason: 'no_answer' });
  await captureWithText(phone, 'Missed call', 'call-ended', 'missed');

  await putRingingCall(shop, 'third');
  await expect(getButton(phone, 'Answer')).toBeVisible();
  await setOffline(phone);
  await getButton(phone, 'Answer').click();
  await captureWithText(phone, "You're offline", 'incoming-call', 'offline');
});

test('narrow call', async ({ shop, openApp }) => {
  const phone = await openOnDutyPhone(openApp, shop.ben, { viewport: NARROW_VIEWPORT });
  await suspendCallTimeouts(phone);
  await putRingingCall(shop, 'narrow', {
    channel: 'messaging',
    customerName: 'Alexandria Montgomery-Featherstonehaugh de la Cruz',
    summary:
      'Ordered a three-tier wedding cake for Saturday and paid £1,284.50. Needs to move the delivery to Friday evening and asks whether the top tier can be made without nuts.',
  });
  await captureWithText(phone, 'So far', 'incoming-call', 'narrow');

  await failActions(phone);
  await getButton(phone, 'Answer').click();
  await captureWithText(phone, 'Connecting…', 'call', 'narrow');
  await getButton(phone, 'Minimise call').click();
  await captureWithText(phone, 'Connecting…', 'call-bar', 'narrow');
});

test('call', async ({ shop, openApp, openSimulator }) => {
  const [phone, customer] = await Promise.all([
    openOnDutyPhone(openApp, shop.ben),
    openSimulator(shop),
  ]);
  await suspendCallTimeouts(phone);
  await placeCall(customer);
  await answerCall(phone);
  await captureContent(phone, 'So far', 'call');
  await captureScreen(customer, 'simulator', 'call');

  await getButton(phone, 'Open conversation').click();
  await captureContent(phone, /answered · /, 'call-bar');
  await getButton(phone, /^Return to call/).click();

  await phone.getByRole('switch', { name: 'Mute' }).click();
  await setOffline(phone);
  await captureWithText(phone, 'Reconnecting…', 'call', 'reconnecting');

  await getButton(phone, 'Hang up').click();
  await captureWithText(phone, 'Call ended', 'call-ended', 'content');
  await captureNarrow(phone, 'call-ended');
});
