import { enqueueJob, type Job } from '../jobs/job';
import { closeCall } from './closeCall';
import { getCallSessions } from './collections';
import { isCallOpen } from './guards';

/** Closes a call at `expiresAt`. While heartbeats extend that time, the job enqueues itself again. */
export const expireCallJob: Job<{ callId: string }> = {
  name: 'expireCall',
  run: ({ callId }, context) =>
    context.firestore.runTransaction(async transaction => {
      const call = (await transaction.get(getCallSessions(context).doc(callId))).data();
      if (!call) {
        return;
      }
      if (isCallOpen(context, call)) {
        return enqueueJob(context, transaction, expireCallJob, { callId }, call.expiresAt);
      }
      const endReason = call.state === 'ringing' ? 'no_answer' : 'connection_lost';
      await closeCall(context, transaction, call, endReason);
    }),
};
