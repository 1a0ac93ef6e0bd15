import type { AssistantTaskState } from '../../../../../contracts/assistant/models';
import { callPlatform, type RouteInput } from '../../../client';
import type { TrafficRecord } from '../../../models';
import { findMemberName, selectRequests, selectWebhooks } from '../../../traffic';
import { ErrorMessage } from '../../components/ErrorMessage';
import { useAction } from '../../useAction';
import type { Panel, PanelProps } from '../panel';
import { ProposalForm } from './ProposalForm';

const STATE_LABELS: Record<AssistantTaskState, string> = {
  pending: 'Waiting',
  approved: 'Approved',
  rejected: 'Rejected',
  done: 'Done',
};

function getTaskState(traffic: TrafficRecord[], taskId: string): AssistantTaskState {
  const completions = selectRequests(traffic, 'assistant_task.complete');
  const decisions = selectWebhooks<{ taskId: string; state: AssistantTaskState }>(
    traffic,
    'assistant_task.decided',
  );
  return completions.some(({ data }) => data.taskId === taskId)
    ? 'done'
    : (decisions.find(({ data }) => data.taskId === taskId)?.data.state ?? 'pending');
}

interface TaskItemProps extends PanelProps {
  task: RouteInput<'assistant_task.propose'>;
}

function TaskItem({ businessId, traffic, task }: TaskItemProps) {
  const { runAction, isPending, errorMessage } = useAction();
  const { memberId, taskId } = task;
  const state = getTaskState(traffic, taskId);
  const completeTask = () =>
    callPlatform('assistant_task.complete', businessId, { memberId, taskId });

  return (
    <li className="stack">
      <div>
        <strong>{task.description}</strong> <span className="badge">{STATE_LABELS[state]}</span>
        <p className="hint">
          {findMemberName(traffic, memberId)} · {task.action}
        </p>
      </div>
      <ErrorMessage message={errorMessage} />
      {state === 'approved' && (
        <button
          className="button secondary"
          disabled={isPending}
          onClick={() => runAction(completeTask)}
        >
          Report done
        </button>
      )}
    </li>
  );
}

function ComputerPanel(props: PanelProps) {
  const proposals = selectRequests(props.traffic, 'assistant_task.propose').reverse();
  return (
    <div className="columns">
      <ProposalForm {...props} />
      <section className="card stack" aria-label="Tasks">
        <h2>Tasks</h2>
        {proposals.length === 0 && <p className="hint">No tasks yet</p>}
        <ul className="rows">
          {proposals.map(({ id, data }) => (
            <TaskItem key={id} task={data} {...props} />
          ))}
        </ul>
      </section>
    </div>
  );
}

export const computerPanel: Panel = {
  title: 'Computer',
  description: "Propose a task as a user's computer, and report it done once it is approved.",
  Component: ComputerPanel,
};
