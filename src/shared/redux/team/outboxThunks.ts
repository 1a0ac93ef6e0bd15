import { AppError } from '../../../../contracts/errors';
import type { NewTeamMessage } from '../../../../contracts/team/models';
import { getMediaPath } from '../media/mediaCache';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import {
  outboxEntryChanged,
  outboxEntryRemoved,
  selectOutboxEntries,
  type OutboxEntry,
} from './outboxSlice';
import { deleteOutboxEntry, readOutboxEntries, writeOutboxEntry } from './outboxStorage';
import { getTeamMedia } from './teamMedia';

/**
 * Stores `message` at the end of the outbox, and only then shows it. Queueing a message again moves
 * its entry. An attachment must already be at its media path. Rejects with `message_not_stored`.
 */
export function queueMessage(message: NewTeamMessage): AppThunk {
  return async (dispatch, getState, { backend, device }) => {
    // Until the stored entries are restored, the state does not know where the outbox ends.
    const entries = getState().outbox.isRestored
      ? selectOutboxEntries(getState())
      : await readOutboxEntries(device.storage, message.authorId);
    const queuedAtMs = entries.reduce(
      (timeMs, entry) => Math.max(timeMs, entry.queuedAtMs + 1),
      backend.getServerTimeMs(),
    );
    const entry: OutboxEntry = { message, queuedAtMs, state: 'pending' };
    await writeOutboxEntry(device.storage, entry).catch(() => {
      throw new AppError({ code: 'message_not_stored' });
    });
    if (selectUserId(getState()) === message.authorId) {
      dispatch(outboxEntryChanged(entry));
    }
  };
}

/** Deletes a failed entry and its attachment from the phone. */
export function discardMessage(entry: OutboxEntry): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const { message } = entry;
    await deleteOutboxEntry(device.storage, entry);
    dispatch(outboxEntryRemoved(message.id));
    if (message.kind !== 'text') {
      await device.files.removeFile(getMediaPath(message.authorId, getTeamMedia(message)));
    }
  };
}
