import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { appearanceSlice } from './appearanceSlice';
import { callSlice } from './calls/callSlice';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { mediaCacheSlice } from './media/mediaCacheSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { meetingsSlice } from './pocket/minutes/meetingsSlice';
import { serverApi } from './serverApi';
import { sessionSlice, signedOut } from './session/sessionSlice';
import { shopSlice } from './shopSlice';
import { outboxSlice } from './team/outboxSlice';
import { unsyncedReadMarkersSlice } from './team/readMarkersSlice';

const combinedReducer = combineSlices(
  appearanceSlice,
  callSlice,
  connectionSlice,
  draftsSlice,
  meetingsSlice,
  mediaCacheSlice,
  notificationsSlice,
  outboxSlice,
  serverApi,
  sessionSlice,
  unsyncedReadMarkersSlice,
  shopSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Sign-out resets every slice except those that describe the phone. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && signedOut.match(action)) {
    const { appearance, connection, [serverApi.reducerPath]: server } = state;
    // serverApi has its own reset action, which also ends its listeners.
    return combinedReducer({ appearance, connection, server }, action);
  }
  return combinedReducer(state, action);
}
