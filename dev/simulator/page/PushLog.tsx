import type { TrafficRecord } from '../models';
import { findMemberName, selectWebhooks, type Push } from '../traffic';
import { formatTime } from './formatTime';

export function PushLog({ traffic }: { traffic: TrafficRecord[] }) {
  const pushes = selectWebhooks<Push>(traffic, 'push.send').reverse();
  return (
    <section className="card stack push-log" aria-label="Push log" tabIndex={0}>
      <h2>Push log</h2>
      {pushes.length === 0 && (
        <p className="hint">No pushes yet. Ask for a person in the customer chat to cause one.</p>
      )}
      <ul className="rows">
        {pushes.map(({ id, data, recordedAtMs }) => (
          <li key={id}>
            <p className="hint">
              To {findMemberName(traffic, data.userId)} · {formatTime(recordedAtMs)}
            </p>
            <strong>{data.title}</strong>
            <p>{data.body}</p>
          </li>
        ))}
      </ul>
    </section>
  );
}
