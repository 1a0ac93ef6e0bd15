import type { Transaction } from 'firebase-admin/firestore';
import type { BusinessContext } from '../dependencies';
import { enqueueJob, type Job } from '../jobs/job';
import type { OutgoingEvent } from '../ports/platformGateway';

type BusinessEvent = Omit<OutgoingEvent, 'businessId'>;

export const sendPlatformEventJob: Job<BusinessEvent> = {
  name: 'sendPlatformEvent',
  run: (event, { businessId, platformGateway }) =>
    platformGateway.sendEvent({ ...event, businessId }),
};

/** Once `transaction` commits, sends `event` to the platform until the platform accepts it. */
export function sendPlatformEvent(
  context: BusinessContext,
  transaction: Transaction,
  event: BusinessEvent,
): void {
  enqueueJob(context, transaction, sendPlatformEventJob, event);
}
