import { callDescriptionSchema } from '../../../contracts/calls/actions';
import { idSchema } from '../../../contracts/ids';
import { definePlatformRoute } from '../platform/platformRoute';
import { getCallSessions, runCallTransaction } from './collections';

/** Stores the SDP answer of the customer's peer. An answer to any offer but the latest is ignored. */
export const acceptCallOfferRoute = definePlatformRoute({
  schema: callDescriptionSchema.extend({ callId: idSchema }),
  handle: ({ callId, ...answer }, context) =>
    runCallTransaction(context, callId, (call, transaction) => {
      if (answer.revision === call.offer?.revision && call.answer === null) {
        transaction.update(getCallSessions(context).doc(callId), { answer });
      }
      return { state: call.state };
    }),
});
