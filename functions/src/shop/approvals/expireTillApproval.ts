import type { Job } from '../../jobs/job';
import { getTillApprovals, saveOutcome } from './approvals';

export const expireTillApprovalJob: Job<{ approvalId: string }> = {
  name: 'expireTillApproval',
  run: ({ approvalId }, context) =>
    context.firestore.runTransaction(async transaction => {
      const approval = (await transaction.get(getTillApprovals(context).doc(approvalId))).data();
      if (approval?.state === 'pending') {
        saveOutcome(context, transaction, { ...approval, state: 'expired' });
      }
    }),
};
