import { isAwaitingUser } from '../../../../contracts/notices/models';
import { useSession } from '../../../shared/context/SessionContext';
import { useActiveNotices } from './useActiveNotices';

export function useUnacknowledgedNoticeCount(): number {
  const { user } = useSession();
  const { data: notices = [] } = useActiveNotices();
  return notices.filter(notice => isAwaitingUser(notice, user.id)).length;
}
