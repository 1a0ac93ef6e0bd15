import type { Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import { RECONNECT_TIMEOUT_MS } from '../../contracts/calls/models';
import { HOUR_MS } from '../../contracts/durations';
import { getCallSessions, type StoredCall } from '../../functions/src/calls/collections';
import { OUTCOME_DISPLAY_MS } from '../../src/shared/redux/calls/callOutcome';
import { answerCall, openOnDutyPhone, placeCall } from '../support/calls';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { failActions, NARROW_VIEWPORT, setOffline } from '../support/states';
import type { TestShop } from '../support/testShop';

/** Keeps "Reconnecting…" and a call's outcome on screen for as long as a capture takes. */
function suspendCallTimeouts(page: Page): Promise<void> {
  return page.evaluate(
    suspendedDelaysMs => {
      const startTimer = window.setTimeout.bind(window);
      Object.assign(window, {
        setTimeout: (handler: TimerHandler, delayMs = 0, ...rest: unknown[]) =>
          suspendedDelaysMs.includes(delayMs) ? 0 : startTimer(handler, delayMs, ...rest),
      });
    },
    [OUTCOME_DISPLAY_MS, RECONNECT_TIMEOUT_MS],
  );
}

/** Writes a call directly, so that it rings for as long as a capture takes. */
async function putRingingCall(shop: TestShop, id: string, fields: Partial<StoredCall> = {}) {
  const callRef = getCallSessions(shop.context).doc(id);
  await callRef.set({
    id,
    conversationId: id,
    roomName: id,
    channel: 'web',
    customerName: 'Omar Diallo',
    summary: 'Says his card was charged twice yesterday, for £18.40. Wants one payment back.',
    state: 'ringing',
    recipientIds: shop.staff.map(member => member.id),
    declinedUserIds: [],
    answeredBy: null,
    peerId: null,
    offer: null,
    answer: null,
    startedAt: Timestamp.now(),
    expiresAt: Timestamp.fromMillis(Date.now() + HOUR_MS),
    endedAt: null,
    endReason: null,
    ...fields,
  });
  return callRef;
}

test('incoming call', async ({ shop, openApp }) => {
  const phone = await openOnDutyPhone(openApp, shop.ben, {
    permissions: { microphone: 'blocked', notifications: 'granted' },
  });
  await suspendCallTimeouts(phone);
  const firstCall = await putRingingCall(shop, 'first');
  await captureWithText(phone, 'So far', 'incoming-call', 'content');

  await getButton(phone, 'Answer').click();
  await captureWithText(phone, 'Enable in Settings', 'incoming-call', 'permission-denied');
  await getButton(phone, 'Enable in Settings').click();

  await firstCall.update({ state: 'active', answeredBy: shop.priya.id, peerId: 'other' });
  await captureWithText(phone, 'Priya Shah took the call.', 'call-ended', 'answered-by-colleague');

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
  await captureScreen(phone, 'call', 'content');
  await captureScreen(customer, 'simulator', 'call');

  await getButton(phone, 'Open conversation').click();
  await captureWithText(phone, /answered · /, 'call-bar', 'content');
  await getButton(phone, /^Return to call/).click();

  await phone.getByRole('switch', { name: 'Mute' }).click();
  await setOffline(phone);
  await captureWithText(phone, 'Reconnecting…', 'call', 'reconnecting');

  await getButton(phone, 'Hang up').click();
  await captureWithText(phone, 'Call ended', 'call-ended', 'content');
});
