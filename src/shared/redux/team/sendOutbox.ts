import type { ErrorDetails } from '../../../../contracts/errors';
import { toErrorDetails } from '../../errors/toErrorDetails';
import { selectIsOnline, selectResumeCount } from '../connectionSlice';
import { addToMediaCache } from '../media/mediaCache';
import type { SessionTask } from '../session/sessionTask';
import { watchState } from '../watchState';
import { createMessage, uploadAttachment } from './deliverMessage';
import {
  outboxEntryChanged,
  outboxRestored,
  selectOutboxEntries,
  uploadProgressed,
  type OutboxEntry,
} from './outboxSlice';
import { deleteOutboxEntry, readOutboxEntries, writeOutboxEntry } from './outboxStorage';
import { getRetryDelayMs } from './retryPolicy';
import { getTeamMedia } from './teamMedia';

/**
 * Sends the outbox. Each channel has one message in flight, which keeps its order, and channels are
 * independent, so a slow upload blocks only its own channel.
 */
export const sendOutbox: SessionTask = context => {
  const { backend, device, store, userId } = context;
  const sendingChannelIds = new Set<string>();
  const retryTimersByChannelId = new Map<string, ReturnType<typeof setTimeout>>();
  const errorsByMessageId = new Map<string, ErrorDetails[]>();
  const uploadedMessageIds = new Set<string>();
  let isStopped = false;

  async function deliverEntry({ message }: OutboxEntry): Promise<void> {
    if (message.kind !== 'text' && !uploadedMessageIds.has(message.id)) {
      await uploadAttachment(context, message, fraction =>
        store.dispatch(uploadProgressed({ messageId: message.id, fraction })),
      );
      uploadedMessageIds.add(message.id);
    }
    if (!isStopped) {
      await createMessage(context, message);
    }
  }

  async function handleSuccess(entry: OutboxEntry): Promise<void> {
    const { message, queuedAtMs } = entry;
    const sentAtMs = backend.getServerTimeMs();
    store.dispatch(outboxEntryChanged({ message, queuedAtMs, state: 'sent', sentAtMs }));
    await deleteOutboxEntry(device.storage, entry);
    if (message.kind !== 'text') {
      await store.dispatch(addToMediaCache(userId, getTeamMedia(message)));
    }
  }

  async function handleFailure({ message, queuedAtMs }: OutboxEntry, error: ErrorDetails) {
    if (!selectIsOnline(store.getState())) {
      return;
    }
    const errors = [...(errorsByMessageId.get(message.id) ?? []), error];
    const retryDelayMs = getRetryDelayMs(errors);
    if (retryDelayMs === undefined) {
      errorsByMessageId.delete(message.id);
      const failedEntry: OutboxEntry = { message, queuedAtMs, state: 'failed', error };
      store.dispatch(outboxEntryChanged(failedEntry));
      await writeOutboxEntry(device.storage, failedEntry);
      return;
    }
    errorsByMessageId.set(message.id, errors);
    const timer = setTimeout(() => {
      retryTimersByChannelId.delete(message.channelId);
      sendPendingEntries();
    }, retryDelayMs);
    retryTimersByChannelId.set(message.channelId, timer);
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const { channelId } = entry.message;
    sendingChannelIds.add(channelId);
    const error = await deliverEntry(entry).then(() => undefined, toErrorDetails);
    if (isStopped) {
      return;
    }
    // If storage fails here, the entry is sent again after a restart, which is harmless.
    await (error ? handleFailure(entry, error) : handleSuccess(entry)).catch(storageError =>
      console.warn('Outbox update failed', storageError),
    );
    sendingChannelIds.delete(channelId);
    sendPendingEntries();
  }

  function sendPendingEntries(): void {
    const state = store.getState();
    if (isStopped || !state.outbox.isRestored || !selectIsOnline(state)) {
      return;
    }
    for (const entry of selectOutboxEntries(state)) {
      const { channelId } = entry.message;
      const isBusy = sendingChannelIds.has(channelId) || retryTimersByChannelId.has(channelId);
      if (entry.state === 'pending' && !isBusy) {
        void sendEntry(entry);
      }
    }
  }

  function clearRetryTimers(): void {
    retryTimersByChannelId.forEach(timer => clearTimeout(timer));
    retryTimersByChannelId.clear();
  }

  const stopWatchingEntries = watchState(store, selectOutboxEntries, sendPendingEntries);
  const stopWatchingConnection = watchState(store, selectResumeCount, () => {
    clearRetryTimers();
    sendPendingEntries();
  });
  void readOutboxEntries(device.storage, userId).then(
    entries => !isStopped && store.dispatch(outboxRestored(entries)),
  );

  return () => {
    isStopped = true;
    stopWatchingEntries();
    stopWatchingConnection();
    clearRetryTimers();
  };
};
