import { z } from 'zod';
import { idSchema } from '../../../../contracts/ids';
import { createMoneyFormatter } from '../../../../contracts/money';
import { APPROVAL_LIFETIME_MS } from '../../../../contracts/shop/approvals';
import { assertTillExists } from '../../account/assertTillExists';
import { readBusiness } from '../../account/collections';
import { requireMember } from '../../account/requireMember';
import { getTimestamp } from '../../database/documents';
import { enqueueJob } from '../../jobs/job';
import { notifyUsers } from '../../notifications/notifyUsers';
import { definePlatformRoute } from '../../platform/platformRoute';
import { amountSchema } from '../schemas';
import { getTillApprovals, toApprovalStatus, type StoredApproval } from './approvals';
import { expireTillApprovalJob } from './expireTillApproval';

const requestSchema = z.object({
  approvalId: idSchema,
  tillId: idSchema,
  tillName: z.string().trim().min(1).max(80),
  requestedBy: idSchema,
  reason: z.string().trim().max(500).default(''),
});

function getNotificationTitle({ amountMinor, currency }: StoredApproval, locale: string): string {
  if (amountMinor === null) {
    return 'Open the cash drawer?';
  }
  const formatMoney = createMoneyFormatter(locale, currency);
  return `Refund ${formatMoney(amountMinor)}?`;
}

export const createTillApprovalRoute = definePlatformRoute({
  schema: z.discriminatedUnion('type', [
    requestSchema.extend({ type: z.literal('refund'), amountMinor: amountSchema.positive() }),
    requestSchema.extend({ type: z.literal('drawer_open') }),
  ]),

  async handle({ approvalId, ...request }, context) {
    const [business, requester] = await Promise.all([
      readBusiness(context),
      requireMember(context, request.requestedBy),
    ]);
    assertTillExists(business, request.tillId);

    return context.firestore.runTransaction(async transaction => {
      const approvalRef = getTillApprovals(context).doc(approvalId);
      const existing = (await transaction.get(approvalRef)).data();
      if (existing) {
        return toApprovalStatus(context, existing);
      }
      const approval: StoredApproval = {
        id: approvalId,
        amountMinor: null,
        ...request,
        currency: business.currency,
        state: 'pending',
        createdAt: getTimestamp(context.clock),
        expiresAt: getTimestamp(context.clock, APPROVAL_LIFETIME_MS),
        decidedBy: null,
        decidedAt: null,
      };
      transaction.create(approvalRef, approval);
      enqueueJob(context, transaction, expireTillApprovalJob, { approvalId }, approval.expiresAt);
      notifyUsers(context, transaction, 'managers', {
        id: `till_request.${approvalId}`,
        kind: 'till_request',
        title: getNotificationTitle(approval, business.locale),
        body: [requester.displayName, request.tillName, request.reason].filter(Boolean).join(' · '),
        target: { type: 'tillApproval', id: approvalId },
        authorId: requester.id,
      });
      return toApprovalStatus(context, approval);
    });
  },
});
