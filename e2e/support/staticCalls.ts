import type { Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import { RECONNECT_TIMEOUT_MS } from '../../contracts/calls/models';
import { HOUR_MS } from '../../contracts/durations';
import { getCallSessions, type StoredCall } from '../../functions/src/calls/collections';
import { OUTCOME_DISPLAY_MS } from '../../src/shared/redux/calls/callOutcome';
import type { TestShop } from './testShop';

/** Keeps "Reconnecting…" and a call's outcome on screen indefinitely. */
export function suspendCallTimeouts(page: Page): Promise<void> {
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

/** Writes a call directly, so that it rings for an hour. */
export async function putRingingCall(shop: TestShop, id: string, fields: Partial<StoredCall> = {}) {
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
