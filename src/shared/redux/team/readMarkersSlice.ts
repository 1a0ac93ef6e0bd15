import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReadMarker } from '../../../../contracts/team/models';

/** `ReadMarker.readUntilMs` by channel id. */
export type ReadMarkers = Record<string, number>;

/** The read markers that the server has not confirmed, so that reading offline clears a badge too. */
export const unsyncedReadMarkersSlice = createSlice({
  name: 'unsyncedReadMarkers',
  initialState: {} as ReadMarkers,
  reducers: {
    readMarkersRestored: (state, { payload }: PayloadAction<ReadMarkers>) => ({
      ...payload,
      ...state,
    }),
    channelRead(state, { payload }: PayloadAction<ReadMarker>) {
      state[payload.id] = payload.readUntilMs;
    },
    readMarkerSynced(state, { payload }: PayloadAction<ReadMarker>) {
      if (state[payload.id] === payload.readUntilMs) {
        delete state[payload.id];
      }
    },
  },
  selectors: { selectUnsyncedReadMarkers: state => state },
});

export const { readMarkersRestored, channelRead, readMarkerSynced } =
  unsyncedReadMarkersSlice.actions;
export const { selectUnsyncedReadMarkers } = unsyncedReadMarkersSlice.selectors;
