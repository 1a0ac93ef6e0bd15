import { listOutstandingIds } from '../../../contracts/notices/models';
import { getTimestamp } from '../database/documents';
import type { Clock } from '../ports/clock';
import type { StoredNotice } from './collections';

/** Returns the update that completes a notice if no recipient is outstanding, else no fields. */
export function getCompletionFields(
  clock: Clock,
  acknowledgements: Pick<StoredNotice, 'recipientIds' | 'ackUserIds'>,
): Partial<Pick<StoredNotice, 'state' | 'finishedAt'>> {
  return listOutstandingIds(acknowledgements).length === 0
    ? { state: 'completed', finishedAt: getTimestamp(clock) }
    : {};
}
