import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { listRingingUserIds, type CallSession } from '../../../../contracts/calls/models';
import type { Unsubscribe } from '../../../services/backend/backend';
import { getRecentCallsSource } from '../../../services/backend/calls';
import type { NotificationPress } from '../../../services/device/notifier';
import { getNotificationTarget } from '../notifications/notificationData';
import { notificationPressed } from '../notifications/notificationsSlice';
import { sessionUpdated } from '../session/sessionSlice';
import type { SessionContext } from '../session/sessionTask';
import { getNextPhase } from './callMachine';
import { getCallOutcome } from './callOutcome';
import {
  callDismissed,
  callEnded,
  callSessionUpdated,
  minimizedChanged,
  pastCallOpened,
  ringStarted,
  selectCall,
  selectIsInCall,
} from './callSlice';
import { answerCall, declineCall } from './callThunks';
import { selectIsOnDuty } from './runDutyService';
import { createWaitingCallNotifier } from './waitingCallNotifications';

/** Turns the server's call sessions, the duty state and notification presses into call events. */
export function watchCallSessions(context: SessionContext, peerId: string): Unsubscribe {
  const { backend, businessId, store, userId } = context;
  const getCall = () => selectCall(store.getState());
  const notifyWaitingCalls = createWaitingCallNotifier(context);
  /** A call rings once, even if the server has not received this phone's decline. */
  const rungCallIds = new Set<string>();
  let sessions: CallSession[] = [];
  /** At a cold start, a press arrives before the session that it concerns. */
  let pendingPress: { callId: string; action: NotificationPress['action'] } | undefined;

  function updateCurrentCall() {
    const session = sessions.find(({ id }) => id === getCall().session?.id);
    if (!session) {
      return;
    }
    store.dispatch(callSessionUpdated(session));
    const outcome = getCallOutcome(session, { userId, peerId });
    const isOnDuty = selectIsOnDuty(store.getState());
    if (!isOnDuty && selectIsInCall(store.getState())) {
      store.dispatch(callEnded('went_off_duty'));
    } else if (getCall().phase === 'ringing' && (!isOnDuty || isDeclined(session))) {
      store.dispatch(callDismissed());
    } else if (outcome) {
      store.dispatch(callEnded(outcome));
    }
  }

  function isDeclined(session: CallSession) {
    return session.declinedUserIds.includes(userId);
  }

  /** Lists the calls that are due to ring on this phone, newest first. */
  function listWaitingCalls(): CallSession[] {
    return (selectIsOnDuty(store.getState()) ? sessions : [])
      .filter(({ id, expiresAt }) => !rungCallIds.has(id) && expiresAt > backend.getServerTimeMs())
      .filter(session => listRingingUserIds(session).includes(userId));
  }

  function ringOldestCall() {
    const session = listWaitingCalls().pop();
    if (session && getNextPhase(getCall().phase, 'ring')) {
      rungCallIds.add(session.id);
      store.dispatch(ringStarted(session));
    }
    notifyWaitingCalls(listWaitingCalls());
  }

  function applyPendingPress() {
    const session = sessions.find(({ id }) => id === pendingPress?.callId);
    if (!session || !pendingPress) {
      return;
    }
    const { action } = pendingPress;
    pendingPress = undefined;
    const outcome = getCallOutcome(session, { userId, peerId });

    if (session.id !== getCall().session?.id) {
      if (outcome && action !== 'decline') {
        store.dispatch(pastCallOpened({ session, outcome }));
      }
    } else if (action === 'open') {
      store.dispatch(minimizedChanged(false));
    } else {
      void store.dispatch(action === 'answer' ? answerCall() : declineCall());
    }
  }

  function synchronizeCall() {
    updateCurrentCall();
    ringOldestCall();
    applyPendingPress();
  }

  const unsubscribers = [
    backend.watchQuery(getRecentCallsSource(businessId, userId), {
      onValue(value) {
        sessions = value;
        synchronizeCall();
      },
    }),
    store.dispatch(addListener({ actionCreator: sessionUpdated, effect: synchronizeCall })),
    store.dispatch(
      addListener({ matcher: isAnyOf(callEnded, callDismissed), effect: ringOldestCall }),
    ),
    store.dispatch(
      addListener({
        actionCreator: notificationPressed,
        effect({ payload: { action, data } }) {
          const target = getNotificationTarget(data);
          if (target?.type === 'call') {
            pendingPress = { callId: target.id, action };
            applyPendingPress();
          }
        },
      }),
    ),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    notifyWaitingCalls([]);
  };
}
