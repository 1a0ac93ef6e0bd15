import type { CallSession } from '../../../../contracts/calls/models';
import type { Unsubscribe } from '../../../services/backend/backend';
import { selectIsForeground } from '../connectionSlice';
import { createNotificationData } from '../notifications/notificationData';
import type { SessionContext } from '../session/sessionTask';
import { watchState } from '../watchState';
import { callEnded, selectIsInCall } from './callSlice';

export function getCallNotificationId(callId: string): string {
  return `call.${callId}`;
}

/**
 * Rings until it is stopped or the call expires. Once the app has been in the background, a
 * notification is displayed for the rest of the ring: Android needs it to show over the lock screen.
 */
export function ringPhone(context: SessionContext, session: CallSession): Unsubscribe {
  const { backend, device, store, userId } = context;
  const notificationId = getCallNotificationId(session.id);
  const getRemainingMs = () => Math.max(1, session.expiresAt - backend.getServerTimeMs());
  let notificationDisplay: Promise<void> | undefined;

  function displayNotification() {
    // On Android the notification plays the ringtone and vibrates.
    if (device.appInfo.platform === 'android') {
      device.callAudio.stopRinging();
    }
    notificationDisplay ??= device.notifier
      .displayIncomingCall({
        id: notificationId,
        title: `${session.customerName} is calling`,
        body: session.summary,
        data: createNotificationData(userId, { type: 'call', id: session.id }),
        timeoutMs: getRemainingMs(),
      })
      .catch(error => console.warn(`Notification "${notificationId}" was not displayed`, error));
  }

  if (selectIsForeground(store.getState())) {
    device.callAudio.startRinging();
  } else {
    displayNotification();
  }
  const stopWatchingForeground = watchState(store, selectIsForeground, displayNotification);
  // A phone that has lost its connection never receives the missed state.
  const timer = setTimeout(() => store.dispatch(callEnded('missed')), getRemainingMs());

  return () => {
    clearTimeout(timer);
    stopWatchingForeground();
    device.callAudio.stopRinging();
    // After Answer, connectCall cancels it once the foreground service has the microphone type.
    if (!selectIsInCall(store.getState())) {
      void notificationDisplay?.then(() => device.notifier.cancel(notificationId));
    }
  };
}
