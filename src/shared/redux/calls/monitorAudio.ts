import { HEARTBEAT_INTERVAL_MS } from '../../../../contracts/calls/models';
import type { Unsubscribe } from '../../../services/backend/backend';
import type { CallContext } from './callContext';
import { audioLost } from './callSlice';
import { pollAudio, watchNetworkChange } from './watchMedia';

/** WebRTC reports a lost path after about 7 s. These notice it after 2 to 3 s. */
const AUDIO_POLL_INTERVAL_MS = 1000;
const MAX_EMPTY_POLL_COUNT = 2;

/** Sends heartbeats while audio flows, and reports a network change or a lost path. */
export function monitorAudio(context: CallContext): Unsubscribe {
  const { handleError, signalling, store } = context;
  const reportLoss = () => store.dispatch(audioLost());
  const sendHeartbeat = () => signalling.sendHeartbeat().catch(handleError);
  let emptyPollCount = 0;

  const stopPolling = pollAudio(context, AUDIO_POLL_INTERVAL_MS, hasAudio => {
    emptyPollCount = hasAudio ? 0 : emptyPollCount + 1;
    if (emptyPollCount >= MAX_EMPTY_POLL_COUNT) {
      reportLoss();
    }
  });
  const stopWatchingNetwork = watchNetworkChange(context, reportLoss);
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  void sendHeartbeat();

  return () => {
    clearInterval(heartbeatTimer);
    stopWatchingNetwork();
    stopPolling();
  };
}
