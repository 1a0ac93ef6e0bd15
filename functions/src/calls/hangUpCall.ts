import { z } from 'zod';
import { idSchema } from '../../../contracts/ids';
import { definePlatformRoute } from '../platform/platformRoute';
import { closeCall } from './closeCall';
import { runCallTransaction } from './collections';

export const hangUpCallRoute = definePlatformRoute({
  schema: z.object({ callId: idSchema }),
  handle: ({ callId }, context) =>
    runCallTransaction(context, callId, (call, transaction) =>
      closeCall(context, transaction, call, 'customer_hung_up'),
    ),
});
