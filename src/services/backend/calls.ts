import { getCallSessionsPath, type CallSession } from '../../../contracts/calls/models';
import type { QuerySource } from './backend';

/** A user in a call is no recipient of later calls, so their call stays within this limit. */
const RECENT_CALL_COUNT = 10;

/** The calls that rang for the user, newest first. Closed calls are included for their outcome. */
export function getRecentCallsSource(businessId: string, userId: string): QuerySource<CallSession> {
  return {
    path: getCallSessionsPath(businessId),
    where: [['recipientIds', 'array-contains', userId]],
    orderBy: [['startedAt', 'desc']],
    limit: RECENT_CALL_COUNT,
  };
}
