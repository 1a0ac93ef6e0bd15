import { useState } from 'react';
import { ChipGroup, type EmptyStateProps } from '../../../design-system';
import { usePagedQuery } from '../../../hooks/data/useLiveQuery';
import { getDecidedTasksSource, getPendingTasksSource } from '../../../services/backend/assistant';
import { useSession } from '../../../shared/context/SessionContext';
import { GroupedList } from '../../elements/GroupedList';
import { LoadableView } from '../../elements/LoadableView';
import { StackScreen } from '../../elements/StackScreen';
import { TaskSummary } from './TaskSummary';
import { usePendingTaskCount } from './usePendingTaskCount';

type TaskFilter = 'waiting' | 'history';

const EMPTY_STATES: Record<TaskFilter, EmptyStateProps> = {
  waiting: {
    illustration: 'tasks',
    title: 'Nothing waiting',
    text: 'When your computer wants to do something for you, it asks here first.',
  },
  history: {
    illustration: 'tasks',
    title: 'No decisions yet',
    text: 'Tasks that you approve or reject are kept here.',
  },
};

export function AssistantTasksScreen() {
  const { user } = useSession();
  const [filter, setFilter] = useState<TaskFilter>('waiting');
  const getSource = filter === 'waiting' ? getPendingTasksSource : getDecidedTasksSource;
  const tasks = usePagedQuery(getSource(user.id));
  const pendingCount = usePendingTaskCount();

  return (
    <StackScreen title="Task approvals">
      <ChipGroup
        label="Filter"
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'waiting', label: 'Waiting', count: pendingCount },
          { value: 'history', label: 'History' },
        ]}
      />
      <LoadableView loadable={tasks} empty={EMPTY_STATES[filter]}>
        {items => (
          <GroupedList
            key={filter}
            items={items}
            hasMore={tasks.hasMore}
            onLoadMore={tasks.loadMore}
            renderRow={task => <TaskSummary task={task} />}
          />
        )}
      </LoadableView>
    </StackScreen>
  );
}
