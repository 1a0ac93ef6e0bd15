import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { idSchema } from '../ids';
import { ALL_ROLES } from '../roles';
import type { CallDescription, IceServer } from './models';

const MAX_SDP_LENGTH = 32_000;

const revisionSchema = z.int().positive();

export const callDescriptionSchema = z.object({
  revision: revisionSchema,
  sdp: z.string().min(1).max(MAX_SDP_LENGTH),
});

const callInput = z.object({ callId: idSchema });
const peerInput = callInput.extend({ peerId: idSchema });
const iceServersOutput = z.custom<{ iceServers: IceServer[] }>();

export const callsActions = {
  answerCall: { roles: ALL_ROLES, input: peerInput, output: iceServersOutput },
  declineCall: { roles: ALL_ROLES, input: callInput },
  sendCallOffer: {
    roles: ALL_ROLES,
    input: peerInput.extend({ offer: callDescriptionSchema }),
    output: z.custom<{ answer: CallDescription | null }>(),
  },
  /** `revision` is that of the offer whose audio the phone is receiving. */
  sendCallHeartbeat: {
    roles: ALL_ROLES,
    input: peerInput.extend({ revision: revisionSchema }),
    output: iceServersOutput,
  },
  endCall: {
    roles: ALL_ROLES,
    input: peerInput.extend({ reason: z.enum(['staff_hung_up', 'connection_lost']) }),
  },
} satisfies ActionTable;
