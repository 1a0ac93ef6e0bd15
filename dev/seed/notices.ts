import { DAY_MS, MINUTE_MS } from '../../contracts/durations';
import type { NoticeState } from '../../contracts/notices/models';
import { getTimestamp } from '../../functions/src/database/documents';
import { getNotices } from '../../functions/src/notices/collections';
import type { Shop } from './account';
import { createAdminContext } from './admin';

interface SeedNotice {
  id: string;
  title: string;
  body: string;
  state: NoticeState;
  ageMs: number;
  /** The first members of `shop.staff`, this many, have not acknowledged. */
  outstandingCount: number;
}

const NOTICES: SeedNotice[] = [
  {
    id: 'card-reader',
    title: 'Card reader 2 is out of order',
    body: 'Use till 1 for card payments until the engineer has been.',
    state: 'active',
    ageMs: 95 * MINUTE_MS,
    outstandingCount: 3,
  },
  {
    id: 'allergen-sheet',
    title: 'New allergen sheet',
    body: 'The banana bread now has walnuts in it. The new sheet is in the red folder under the counter.',
    state: 'completed',
    ageMs: 2 * DAY_MS,
    outstandingCount: 0,
  },
  {
    id: 'early-close',
    title: 'Closing at 3 on Thursday',
    body: 'The water will be off along Harbour Lane. Last orders at 2:30.',
    state: 'withdrawn',
    ageMs: 6 * DAY_MS,
    outstandingCount: 5,
  },
];

export async function seedNotices(shop: Shop): Promise<void> {
  const context = createAdminContext(shop.businessId);
  const recipientIds = shop.staff.map(member => member.id);
  for (const { ageMs, outstandingCount, ...notice } of NOTICES) {
    await getNotices(context)
      .doc(notice.id)
      .set({
        ...notice,
        authorId: shop.owner.id,
        recipientIds,
        ackUserIds: recipientIds.slice(outstandingCount),
        createdAt: getTimestamp(context.clock, -ageMs),
        finishedAt: notice.state === 'active' ? null : getTimestamp(context.clock, DAY_MS - ageMs),
      });
  }
}
