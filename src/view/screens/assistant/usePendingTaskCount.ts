import { MAX_DISPLAYED_COUNT } from '../../../design-system';
import { useLiveQuery } from '../../../hooks/data/useLiveQuery';
import { getPendingTasksSource } from '../../../services/backend/assistant';
import { useSession } from '../../../shared/context/SessionContext';

/** Counts up to MAX_DISPLAYED_COUNT + 1. Returns undefined until the tasks have loaded. */
export function usePendingTaskCount(): number | undefined {
  const source = getPendingTasksSource(useSession().user.id);
  return useLiveQuery({ ...source, limit: MAX_DISPLAYED_COUNT + 1 }).data?.length;
}
