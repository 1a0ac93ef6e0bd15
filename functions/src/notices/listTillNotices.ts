import { z } from 'zod';
import { idSchema } from '../../../contracts/ids';
import { getBusinesses } from '../account/collections';
import { listData, requireData } from '../database/documents';
import { PlatformError } from '../platform/platformError';
import { definePlatformRoute } from '../platform/platformRoute';
import { getActiveNoticesQuery } from './collections';

export interface TillNotice {
  noticeId: string;
  title: string;
  body: string;
  createdAt: string;
  acknowledgedCount: number;
  recipientCount: number;
}

export const listTillNoticesRoute = definePlatformRoute({
  schema: z.object({ tillId: idSchema }),
  isQuery: true,
  async handle({ tillId }, context): Promise<{ notices: TillNotice[] }> {
    const [business, notices] = await Promise.all([
      getBusinesses(context).doc(context.businessId).get(),
      getActiveNoticesQuery(context).orderBy('createdAt', 'desc').get(),
    ]);
    if (!requireData(business).tillIds.includes(tillId)) {
      throw new PlatformError(404, 'unknown_till', `The business has no till with id "${tillId}"`);
    }
    return {
      notices: listData(notices).map(notice => ({
        noticeId: notice.id,
        title: notice.title,
        body: notice.body,
        createdAt: notice.createdAt.toDate().toISOString(),
        acknowledgedCount: notice.ackUserIds.length,
        recipientCount: notice.recipientIds.length,
      })),
    };
  },
});
