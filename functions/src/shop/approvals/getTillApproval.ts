import { z } from 'zod';
import { idSchema } from '../../../../contracts/ids';
import { requireData } from '../../database/documents';
import { definePlatformRoute } from '../../platform/platformRoute';
import { getTillApprovals, toApprovalStatus } from './approvals';

export const getTillApprovalRoute = definePlatformRoute({
  isQuery: true,
  schema: z.object({ approvalId: idSchema }),
  handle: async ({ approvalId }, context) =>
    toApprovalStatus(context, requireData(await getTillApprovals(context).doc(approvalId).get())),
});
