import { selectIsOnline } from '../connectionSlice';
import type { AppThunk } from '../types';
import { answerFailed, answerStarted, callDismissed, selectCall } from './callSlice';

/** A phone that cannot take the call keeps ringing and leaves the call open to colleagues. */
export function answerCall(): AppThunk {
  return async (dispatch, getState, { device: { permissions } }) => {
    const callId = selectCall(getState()).session?.id;
    const isGranted =
      (await permissions.getStatus('microphone')) === 'granted' ||
      (await permissions.request('microphone')) === 'granted';
    const { phase, session } = selectCall(getState());
    if (phase !== 'ringing' || session?.id !== callId) {
      return;
    }
    if (!isGranted) {
      dispatch(answerFailed('microphone_denied'));
    } else {
      dispatch(selectIsOnline(getState()) ? answerStarted() : answerFailed('offline'));
    }
  };
}

/** Stops the ring at once. If the request fails, the server's ring timeout has the same effect. */
export function declineCall(): AppThunk {
  return async (dispatch, getState, { backend }) => {
    const { phase, session } = selectCall(getState());
    if (phase === 'ringing' && session) {
      dispatch(callDismissed());
      await backend
        .callAction('declineCall', { callId: session.id })
        .catch(error => console.warn(`declineCall failed for call "${session.id}"`, error));
    }
  };
}
