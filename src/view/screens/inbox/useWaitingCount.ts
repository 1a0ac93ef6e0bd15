import { PAGE_SIZE, useLiveQuery } from '../../../hooks/data/useLiveQuery';
import { getWaitingConversationsSource } from '../../../services/backend/inbox';
import { useSession } from '../../../shared/context/SessionContext';

/** Counts conversations that need a person, up to PAGE_SIZE. It shares the listener of that filter's list. */
export function useWaitingCount(): number {
  const { business } = useSession();
  return (
    useLiveQuery({ ...getWaitingConversationsSource(business.id), limit: PAGE_SIZE }).data
      ?.length ?? 0
  );
}
