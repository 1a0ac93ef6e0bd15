import { getNoticesPath, type Notice } from '../../../contracts/notices/models';
import type { QuerySource } from './backend';

/** The server refuses more than MAX_ACTIVE_NOTICE_COUNT, so this needs no limit. */
export function getActiveNoticesSource(businessId: string): QuerySource<Notice> {
  return {
    path: getNoticesPath(businessId),
    where: [['state', '==', 'active']],
    orderBy: [['createdAt', 'desc']],
  };
}

export function getFinishedNoticesSource(businessId: string): QuerySource<Notice> {
  return {
    path: getNoticesPath(businessId),
    where: [['state', 'in', ['completed', 'withdrawn']]],
    orderBy: [['createdAt', 'desc']],
  };
}
