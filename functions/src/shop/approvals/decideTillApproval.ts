import { AppError } from '../../../../contracts/errors';
import type { ActionHandler } from '../../actions/actionHandler';
import { getTimestamp, requireData } from '../../database/documents';
import { getCurrentState, getTillApprovals, saveOutcome } from './approvals';

/** The first transaction to commit decides. Every later one is refused. */
export const decideTillApproval: ActionHandler<'decideTillApproval'> = (
  { approvalId, decision },
  context,
) =>
  context.firestore.runTransaction(async transaction => {
    const approval = requireData(await transaction.get(getTillApprovals(context).doc(approvalId)));
    if (getCurrentState(context, approval) !== 'pending') {
      throw new AppError({ code: 'approval_not_pending' });
    }
    saveOutcome(context, transaction, {
      ...approval,
      state: decision,
      decidedBy: context.user.id,
      decidedAt: getTimestamp(context.clock),
    });
  });
