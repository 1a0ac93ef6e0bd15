import { RECONNECT_TIMEOUT_MS, type CallDescription } from '../../../../contracts/calls/models';
import type { Unsubscribe } from '../../../services/backend/backend';
import { watchState } from '../watchState';
import type { CallContext } from './callContext';
import { audioReceived, callEnded, selectCall } from './callSlice';
import { pollAudio, watchNetworkChange } from './watchMedia';

const RETRY_DELAY_MS = 3000;
const AUDIO_POLL_INTERVAL_MS = 50;

/**
 * Makes one offer and reports the audio that follows its answer. An unanswered offer is sent again,
 * not replaced, so that slow signalling still completes. `onFailure` asks for a new offer.
 */
function startAttempt(context: CallContext, onFailure: () => void): Unsubscribe {
  const { backend, handleError, peer, signalling, store } = context;
  const revision = signalling.createRevision();
  let step: 'creating_offer' | 'awaiting_answer' | 'awaiting_audio' | 'stopped' = 'creating_offer';
  let retryTimer = setTimeout(onFailure, RETRY_DELAY_MS);
  let stopPolling: Unsubscribe | undefined;

  function scheduleRetry(retry: () => void) {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(retry, RETRY_DELAY_MS);
  }

  async function createOffer() {
    const iceServers = await signalling.getIceServers();
    if (step !== 'creating_offer') {
      return;
    }
    const sdp = await peer.createOffer(iceServers);
    if (step === 'creating_offer') {
      step = 'awaiting_answer';
      sendOffer({ revision, sdp });
    }
  }

  function sendOffer(offer: CallDescription) {
    scheduleRetry(() => sendOffer(offer));
    signalling.sendOffer(offer).then(applyAnswer, handleError);
  }

  function applyAnswer(answer?: CallDescription | null) {
    if (step !== 'awaiting_answer' || answer?.revision !== revision) {
      return;
    }
    step = 'awaiting_audio';
    scheduleRetry(onFailure);
    peer.applyAnswer(answer.sdp).catch(handleError);
    // connectionState stays "connected" for seconds on a dead path, so only audio proves a new one.
    stopPolling = pollAudio(context, AUDIO_POLL_INTERVAL_MS, hasAudio => {
      if (hasAudio) {
        store.dispatch(audioReceived({ timeMs: backend.getServerTimeMs() }));
      }
    });
  }

  const stopWatching = watchState(store, state => selectCall(state).session?.answer, applyAnswer);
  createOffer().catch(handleError);
  return () => {
    step = 'stopped';
    clearTimeout(retryTimer);
    stopPolling?.();
    stopWatching();
  };
}

/** Restarts ICE until audio arrives, and drops the call after RECONNECT_TIMEOUT_MS. */
export function negotiateAudio(context: CallContext): Unsubscribe {
  let stopAttempt = startAttempt(context, restartAttempt);

  function restartAttempt() {
    stopAttempt();
    stopAttempt = startAttempt(context, restartAttempt);
  }

  const stopWatchingNetwork = watchNetworkChange(context, restartAttempt);
  const timer = setTimeout(
    () => context.store.dispatch(callEnded('dropped')),
    RECONNECT_TIMEOUT_MS,
  );
  return () => {
    clearTimeout(timer);
    stopWatchingNetwork();
    stopAttempt();
  };
}
