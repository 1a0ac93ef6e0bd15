import {
  getCallSessionsPath,
  RING_TIMEOUT_MS,
  type CallSession,
} from '../../../contracts/calls/models';
import type { FakeBackend } from './backend';
import { business, colleague, staff } from './members';

export const CALL_ID = 'call-1';

export type FakeCallServer = ReturnType<typeof createFakeCallServer>;

/** Simulates the server and the customer: `staff` wins every answer, and each offer is answered at once. */
export function createFakeCallServer(backend: FakeBackend) {
  const sessionsById = new Map<string, CallSession>();

  function putCall(session: CallSession) {
    sessionsById.set(session.id, session);
    backend.putDocuments(getCallSessionsPath(business.id), session);
  }

  function updateCall(fields: Partial<CallSession>, callId = CALL_ID) {
    const session = sessionsById.get(callId);
    if (!session) {
      throw new Error(`No call has id "${callId}"`);
    }
    putCall({ ...session, ...fields });
  }

  backend.handleAction('answerCall', ({ callId, peerId }) => {
    updateCall({ state: 'active', answeredBy: staff.id, peerId }, callId);
    return { iceServers: [] };
  });
  backend.handleAction('sendCallOffer', ({ callId, offer }) => {
    updateCall({ offer, answer: { revision: offer.revision, sdp: 'answer' } }, callId);
    return { answer: null };
  });
  backend.handleAction('sendCallHeartbeat', () => ({ iceServers: [] }));

  return {
    updateCall,
    /** Rings `staff` and `colleague`, if they are on duty. */
    placeCall(fields: Partial<CallSession> = {}) {
      putCall({
        id: CALL_ID,
        conversationId: 'omar',
        roomName: CALL_ID,
        channel: 'web',
        customerName: 'Omar Diallo',
        summary: 'Was charged twice.',
        state: 'ringing',
        recipientIds: [staff.id, colleague.id],
        declinedUserIds: [],
        answeredBy: null,
        peerId: null,
        offer: null,
        answer: null,
        startedAt: Date.now(),
        expiresAt: Date.now() + RING_TIMEOUT_MS,
        endedAt: null,
        endReason: null,
        ...fields,
      });
    },
  };
}
