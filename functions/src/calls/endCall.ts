import { AppError } from '../../../contracts/errors';
import type { ActionHandler } from '../actions/actionHandler';
import { closeCall } from './closeCall';
import { runCallTransaction } from './collections';
import { isAnswerer } from './guards';

export const endCall: ActionHandler<'endCall'> = ({ callId, peerId, reason }, context) =>
  runCallTransaction(context, callId, (call, transaction) => {
    if (!isAnswerer(context, call, peerId)) {
      throw new AppError({ code: 'forbidden' });
    }
    return closeCall(context, transaction, call, reason);
  });
