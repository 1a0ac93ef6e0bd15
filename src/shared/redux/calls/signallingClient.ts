import type { CallDescription, IceServer } from '../../../../contracts/calls/models';
import type { Backend } from '../../../services/backend/backend';

export type SignallingClient = ReturnType<typeof createSignallingClient>;

/** The requests of one answered call, and the state that they share. */
export function createSignallingClient(backend: Backend, ids: { callId: string; peerId: string }) {
  let iceServers: IceServer[] | undefined;
  let answerRequest: Promise<{ iceServers: IceServer[] }> | undefined;
  let revision = 0;

  return {
    /** Until one request has succeeded, this answers the call on the server. */
    async getIceServers(): Promise<IceServer[]> {
      if (!iceServers) {
        answerRequest = backend.callAction('answerCall', ids);
        iceServers = (await answerRequest).iceServers;
      }
      return iceServers;
    },
    createRevision: () => (revision += 1),
    /** Resolves to the platform's answer if the server has it already. */
    async sendOffer(offer: CallDescription): Promise<CallDescription | null> {
      return (await backend.callAction('sendCallOffer', { ...ids, offer })).answer;
    },
    async sendHeartbeat(): Promise<void> {
      ({ iceServers } = await backend.callAction('sendCallHeartbeat', { ...ids, revision }));
    },
    async endCall(reason: 'staff_hung_up' | 'connection_lost'): Promise<void> {
      // The server accepts this only from the answerer, so it must not overtake the answer.
      await Promise.allSettled([answerRequest]);
      await backend.callAction('endCall', { ...ids, reason });
    },
  };
}
