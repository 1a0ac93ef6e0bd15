import type { AssistantTask } from '../../../../contracts/assistant/models';
import { usePagedQuery, type PagedLoadable } from '../../../hooks/data/useLiveQuery';
import { getPendingTasksSource } from '../../../services/backend/assistant';
import { useSession } from '../../../shared/context/SessionContext';

export function usePendingTasks(): PagedLoadable<AssistantTask> {
  return usePagedQuery(getPendingTasksSource(useSession().user.id));
}
