import { useState, type FormEvent } from 'react';
import type { Channel } from '../../../../../contracts/inbox/models';
import type { Customer } from '../../../../../functions/src/inbox/thread';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CHANNEL_LABELS } from './chats';

/** Returns an address or a phone number from the ranges that are reserved for examples. */
function createHandle(channel: Channel): string {
  const digits = String(Math.floor(Math.random() * 1000)).padStart(3, '0');
  return channel === 'web' ? `visitor${digits}@example.com` : `+44 7700 900${digits}`;
}

export function NewCustomerForm({ onCreate }: { onCreate(customer: Customer): void }) {
  const [name, setName] = useState('');
  const [channel, setChannel] = useState<Channel>('web');

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onCreate({
      conversationId: crypto.randomUUID(),
      channel,
      customerName: name.trim(),
      customerHandle: createHandle(channel),
    });
    setName('');
  }

  return (
    <form className="card stack" onSubmit={handleSubmit}>
      <label className="field">
        Customer name
        <input value={name} maxLength={120} onChange={event => setName(event.target.value)} />
      </label>
      <SegmentedControl
        label="Channel"
        labelsByValue={CHANNEL_LABELS}
        value={channel}
        onChange={setChannel}
      />
      <button className="button secondary" disabled={name.trim() === ''}>
        Start chat
      </button>
    </form>
  );
}
