import { HOUR_MS } from '../../../contracts/durations';
import { createAppStore } from '../../../src/shared/redux/store';
import { readOutboxEntries, writeOutboxEntry } from '../../../src/shared/redux/team/outboxStorage';
import { queueMessage } from '../../../src/shared/redux/team/outboxThunks';
import { createFakeBackend } from '../../support/app/backend';
import { createFakeDevice } from '../../support/app/device';
import { staff } from '../../support/app/members';

function createText(id: string) {
  return { id, channelId: 'shop', authorId: staff.id, kind: 'text', text: id } as const;
}

it('queues after an unrestored entry whose queuedAtMs is in the future', async () => {
  const device = createFakeDevice();
  const queuedAtMs = Date.now() + HOUR_MS;
  await writeOutboxEntry(device.storage, {
    message: createText('first'),
    queuedAtMs,
    state: 'pending',
  });

  const store = createAppStore({ backend: createFakeBackend(), device });
  await store.dispatch(queueMessage(createText('second')));

  const entries = await readOutboxEntries(device.storage, staff.id);
  expect(entries.find(({ message }) => message.id === 'second')?.queuedAtMs).toBeGreaterThan(
    queuedAtMs,
  );
});
