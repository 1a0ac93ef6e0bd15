import { AppError, type ErrorDetails } from '../../../../contracts/errors';
import type { Unsubscribe } from '../../../services/backend/backend';
import type { SessionContext } from '../session/sessionTask';
import { watchState } from '../watchState';
import type { CallContext } from './callContext';
import type { CallOutcome } from './callOutcome';
import { answerFailed, callEnded, selectCall } from './callSlice';
import { monitorAudio } from './monitorAudio';
import { negotiateAudio } from './negotiateAudio';
import { getCallNotificationId } from './ringPhone';
import { runInPhases } from './runInPhases';
import { createSignallingClient } from './signallingClient';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorDetails['code'], CallOutcome>> = {
  call_taken: 'answered_by_colleague',
  call_missed: 'missed',
  call_ended: 'ended',
  forbidden: 'ended',
};

/** Runs the media of a call. The returned function releases the microphone and the audio route. */
function runMedia(context: CallContext): Unsubscribe {
  const { device, peer, store } = context;
  device.callAudio.startCall();
  const { isMuted, isSpeakerOn } = selectCall(store.getState());
  peer.setMuted(isMuted);
  device.callAudio.setSpeakerOn(isSpeakerOn);

  const cleanupFunctions = [
    watchState(store, state => selectCall(state).isMuted, peer.setMuted),
    watchState(store, state => selectCall(state).isSpeakerOn, device.callAudio.setSpeakerOn),
    runInPhases(store, ['connecting', 'reconnecting'], () => negotiateAudio(context)),
    runInPhases(store, ['active'], () => monitorAudio(context)),
    peer.close,
    device.callAudio.stopCall,
  ];
  return () => cleanupFunctions.forEach(cleanUp => cleanUp());
}

/** Answers the call and keeps it connected. Every way in which a call ends runs the returned function. */
export function connectCall(
  context: SessionContext,
  ids: { callId: string; peerId: string },
): Unsubscribe {
  const { backend, device, store } = context;
  const signalling = createSignallingClient(backend, ids);
  let isStopped = false;
  let stopMedia: Unsubscribe | undefined;

  function handleError(error: unknown) {
    const outcome = error instanceof AppError && OUTCOMES_BY_ERROR_CODE[error.details.code];
    if (!outcome) {
      console.warn(`A step of call "${ids.callId}" failed`, error);
    } else if (!isStopped) {
      store.dispatch(callEnded(outcome));
    }
  }

  async function startMedia() {
    // Android grants the microphone type only while the app is visible, which over the lock screen
    // is only while the notification exists.
    await device.foregroundService.setReason('inCall', true).catch(handleError);
    device.notifier.cancel(getCallNotificationId(ids.callId)).catch(handleError);
    const peer = await device.webRtc.createAudioPeer();
    if (isStopped) {
      peer.close();
    } else {
      stopMedia = runMedia({ ...context, peer, signalling, handleError });
    }
  }

  startMedia().catch(error => {
    handleError(error);
    if (!isStopped) {
      store.dispatch(answerFailed('microphone_unavailable'));
    }
  });

  return () => {
    isStopped = true;
    stopMedia?.();
    device.foregroundService.setReason('inCall', false).catch(handleError);
    // If this request fails, the server ends the call when the heartbeats stop.
    const { outcome } = selectCall(store.getState());
    if (outcome === 'hung_up' || outcome === 'dropped') {
      signalling
        .endCall(outcome === 'hung_up' ? 'staff_hung_up' : 'connection_lost')
        .catch(handleError);
    }
  };
}
