import type { Unsubscribe } from '../../../services/backend/backend';
import type { Connection } from '../../../services/device/connectivity';
import type { CallContext } from './callContext';

/** Reports every `intervalMs` whether audio has arrived since the previous report. */
export function pollAudio(
  { peer, handleError }: CallContext,
  intervalMs: number,
  listener: (hasAudio: boolean) => void,
): Unsubscribe {
  let previousByteCount: number | undefined;
  let isStopped = false;

  async function compareByteCount() {
    const byteCount = await peer.getReceivedByteCount();
    if (!isStopped && previousByteCount !== undefined) {
      listener(byteCount > previousByteCount);
    }
    previousByteCount = byteCount;
  }

  const pollByteCount = () => compareByteCount().catch(handleError);
  const timer = setInterval(pollByteCount, intervalMs);
  void pollByteCount();
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}

/** Calls `listener` when the phone changes or loses its network, and when it is online again. */
export function watchNetworkChange({ device }: CallContext, listener: () => void): Unsubscribe {
  let previous: Connection | undefined;
  return device.connectivity.watchConnection(connection => {
    const hasChanged =
      previous !== undefined &&
      (previous.networkId !== connection.networkId || (!previous.isOnline && connection.isOnline));
    previous = connection;
    if (hasChanged) {
      listener();
    }
  });
}
