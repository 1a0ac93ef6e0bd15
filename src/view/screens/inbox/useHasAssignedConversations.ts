import { useLiveQuery } from '../../../hooks/data/useLiveQuery';
import { getAssignedConversationsSource } from '../../../services/backend/inbox';
import { useSession } from '../../../shared/context/SessionContext';

export function useHasAssignedConversations(): boolean {
  const { business, user } = useSession();
  const source = getAssignedConversationsSource(business.id, user.id);
  return Boolean(useLiveQuery({ ...source, limit: 1 }, { isMirrored: false }).data?.length);
}
