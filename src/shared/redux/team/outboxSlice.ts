import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorDetails } from '../../../../contracts/errors';
import type { NewTeamMessage } from '../../../../contracts/team/models';

/** A sent entry stays in memory for a while, so that its bubble lasts until a listener has it. */
const MAX_SENT_ENTRY_COUNT = 10;

export type OutboxEntry = {
  message: NewTeamMessage;
  /** Strictly increasing, so it is also the order of sending. */
  queuedAtMs: number;
} & (
  | { state: 'pending' }
  | { state: 'failed'; error: ErrorDetails }
  | { state: 'sent'; sentAtMs: number }
);

interface OutboxState {
  /** Nothing is sent before the stored entries are loaded, because they come first. */
  isRestored: boolean;
  /** In the order of `queuedAtMs`. */
  entries: OutboxEntry[];
  uploadProgressById: Record<string, number>;
}

const initialState: OutboxState = { isRestored: false, entries: [], uploadProgressById: {} };

/** Adds `updates` to `entries`, replacing each entry with the same message id. */
function mergeEntries(entries: OutboxEntry[], updates: OutboxEntry[]): OutboxEntry[] {
  const entriesById = new Map([...entries, ...updates].map(entry => [entry.message.id, entry]));
  const merged = [...entriesById.values()].sort((a, b) => a.queuedAtMs - b.queuedAtMs);
  const expired = merged.filter(({ state }) => state === 'sent').slice(0, -MAX_SENT_ENTRY_COUNT);
  return merged.filter(entry => !expired.includes(entry));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRestored(state, { payload }: PayloadAction<OutboxEntry[]>) {
      state.isRestored = true;
      state.entries = mergeEntries(payload, state.entries);
    },
    outboxEntryChanged(state, { payload }: PayloadAction<OutboxEntry>) {
      state.entries = mergeEntries(state.entries, [payload]);
      delete state.uploadProgressById[payload.message.id];
    },
    outboxEntryRemoved(state, { payload: messageId }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ message }) => message.id !== messageId);
    },
    uploadProgressed(state, { payload }: PayloadAction<{ messageId: string; fraction: number }>) {
      state.uploadProgressById[payload.messageId] = payload.fraction;
    },
  },
  selectors: {
    selectOutboxEntries: state => state.entries,
    selectUnsentMessageCount: state => state.entries.filter(entry => entry.state !== 'sent').length,
    selectUploadProgress: (state, messageId: string): number | undefined =>
      state.uploadProgressById[messageId],
  },
});

export const { outboxRestored, outboxEntryChanged, outboxEntryRemoved, uploadProgressed } =
  outboxSlice.actions;
export const { selectOutboxEntries, selectUnsentMessageCount, selectUploadProgress } =
  outboxSlice.selectors;
