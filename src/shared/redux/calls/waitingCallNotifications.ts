import type { CallSession } from '../../../../contracts/calls/models';
import { isNotificationEnabled } from '../../../../contracts/notifications/models';
import { createNotificationData } from '../notifications/notificationData';
import { selectSession } from '../session/sessionSlice';
import type { SessionContext } from '../session/sessionTask';

/** Differs from the id of the call's ringing notification, which a late cancel must not remove. */
function getNotificationId(callId: string): string {
  return `waitingCall.${callId}`;
}

/**
 * Returns a function that keeps one silent notification for each of `waitingCalls`: the calls that
 * cannot ring because another call occupies the phone.
 */
export function createWaitingCallNotifier({
  device,
  store,
  userId,
}: SessionContext): (waitingCalls: CallSession[]) => void {
  const displaysByCallId = new Map<string, Promise<void>>();

  function displayNotification({ id, customerName, summary }: CallSession): Promise<void> {
    return device.notifier
      .display({
        id: getNotificationId(id),
        title: `${customerName} is also calling`,
        body: summary,
        data: createNotificationData(userId, { type: 'call', id }),
        isSilent: true,
      })
      .catch(error => console.warn(`The notification of call "${id}" was not displayed`, error));
  }

  return waitingCalls => {
    for (const [callId, display] of displaysByCallId) {
      if (!waitingCalls.some(({ id }) => id === callId)) {
        displaysByCallId.delete(callId);
        void display.then(() => device.notifier.cancel(getNotificationId(callId)));
      }
    }
    const preferences = selectSession(store.getState())?.user.notificationPreferences ?? {};
    if (isNotificationEnabled(preferences, 'call')) {
      waitingCalls
        .filter(({ id }) => !displaysByCallId.has(id))
        .forEach(session => displaysByCallId.set(session.id, displayNotification(session)));
    }
  };
}
