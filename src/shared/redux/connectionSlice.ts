import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  isOnline: boolean;
  isForeground: boolean;
  /** When the current outage began. Listeners were up to date until then. */
  offlineSinceMs: number | null;
  /** Increases whenever the phone has reason to retry: back online, a new network, or foreground. */
  resumeCount: number;
}

const initialState: ConnectionState = {
  isOnline: true,
  isForeground: true,
  offlineSinceMs: null,
  resumeCount: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<{ isOnline: boolean; timeMs: number }>) {
      state.isOnline = payload.isOnline;
      state.offlineSinceMs = payload.isOnline ? null : (state.offlineSinceMs ?? payload.timeMs);
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    connectionResumed(state) {
      state.resumeCount += 1;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectResumeCount: state => state.resumeCount,
  },
});

export const { onlineChanged, foregroundChanged, connectionResumed } = connectionSlice.actions;
export const { selectIsOnline, selectIsForeground, selectResumeCount } = connectionSlice.selectors;
