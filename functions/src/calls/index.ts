import type { callsActions } from '../../../contracts/calls/actions';
import type { ActionHandlers } from '../actions/actionHandler';
import { acceptCallOfferRoute } from './acceptCallOffer';
import { answerCall } from './answerCall';
import { declineCall } from './declineCall';
import { endCall } from './endCall';
import { escalateCallRoute } from './escalateCall';
import { expireCallJob } from './expireCall';
import { hangUpCallRoute } from './hangUpCall';
import { releaseCallsJob } from './releaseCalls';
import { sendCallHeartbeat } from './sendCallHeartbeat';
import { sendCallOffer } from './sendCallOffer';

export const callsHandlers: ActionHandlers<typeof callsActions> = {
  answerCall,
  declineCall,
  endCall,
  sendCallHeartbeat,
  sendCallOffer,
};

export const callsRoutes = {
  'call.escalate': escalateCallRoute,
  'call.accept_offer': acceptCallOfferRoute,
  'call.hang_up': hangUpCallRoute,
};

export const callsJobs = [expireCallJob, releaseCallsJob];
