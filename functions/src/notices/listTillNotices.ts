import { z } from 'zod';
import { idSchema } from '../../../contracts/ids';
import { assertTillExists } from '../account/assertTillExists';
import { readBusiness } from '../account/collections';
import { listData } from '../database/documents';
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
      readBusiness(context),
      getActiveNoticesQuery(context).orderBy('createdAt', 'desc').get(),
    ]);
    assertTillExists(business, tillId);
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
