import { useState, type FormEvent } from 'react';
import { COMPUTER_NAME, SAMPLE_TASKS } from '../../../../seed/data/assistantTasks';
import { callPlatform } from '../../../client';
import { selectMembers } from '../../../traffic';
import { ErrorMessage } from '../../components/ErrorMessage';
import { useAction } from '../../useAction';
import type { PanelProps } from '../panel';

export function ProposalForm({ businessId, traffic }: PanelProps) {
  const members = selectMembers(traffic);
  const [selectedId, setSelectedId] = useState<string>();
  const [task, setTask] = useState<{ description: string; action: string }>(SAMPLE_TASKS[2]);
  const { runAction, isPending, errorMessage } = useAction();
  const memberId = selectedId ?? members[0]?.memberId ?? '';

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    const proposal = {
      memberId,
      taskId: crypto.randomUUID(),
      computerName: COMPUTER_NAME,
      ...task,
    };
    void runAction(() => callPlatform('assistant_task.propose', businessId, proposal));
  }

  return (
    <form className="card stack" onSubmit={handleSubmit}>
      <h2>{COMPUTER_NAME}</h2>
      <label className="field">
        User
        <select value={memberId} onChange={event => setSelectedId(event.target.value)}>
          {members.map(member => (
            <option key={member.memberId} value={member.memberId}>
              {member.displayName}
            </option>
          ))}
        </select>
      </label>
      <label className="field">
        Description
        <input
          value={task.description}
          onChange={event => setTask({ ...task, description: event.target.value })}
        />
      </label>
      <label className="field">
        Exact action
        <textarea
          rows={3}
          value={task.action}
          onChange={event => setTask({ ...task, action: event.target.value })}
        />
      </label>
      <ErrorMessage message={errorMessage} />
      <button className="button" disabled={isPending}>
        Propose task
      </button>
    </form>
  );
}
