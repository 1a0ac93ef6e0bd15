import type { AudioPeer } from '../../../services/device/webRtc';
import type { SessionContext } from '../session/sessionTask';
import type { SignallingClient } from './signallingClient';

export interface CallContext extends SessionContext {
  peer: AudioPeer;
  signalling: SignallingClient;
  /** Ends the call if `error` is a refusal by the server. The caller retries after any other error. */
  handleError(error: unknown): void;
}
